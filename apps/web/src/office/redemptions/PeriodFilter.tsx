import type { Period } from '@loyalty/contract/office/redemptions';
import { addDays, businessDay } from '@loyalty/rules/jst';
import type { ReactNode } from 'react';
import { useRedemptionsText } from '@/locales/redemptions';
import { DateFilter } from '../components/filters';

/** Up to and including today's business day. */
export function lastDays(count: number): Period {
  const to = businessDay(Date.now());
  return { from: addDays(to, 1 - count), to };
}

/** Moving one end past the other takes the other along. */
export function PeriodFilter({
  period,
  onChange,
}: {
  period: Period;
  onChange: (period: Period) => void;
}): ReactNode {
  const t = useRedemptionsText();
  const { from, to } = period;
  return (
    <>
      <DateFilter
        label={t('from')}
        value={from}
        onChange={(day) => onChange({ from: day, to: day > to ? day : to })}
      />
      <DateFilter
        label={t('to')}
        value={to}
        onChange={(day) => onChange({ from: day < from ? day : from, to: day })}
      />
    </>
  );
}
