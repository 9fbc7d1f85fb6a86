import type { Period } from '@loyalty/contract/office/redemptions';
import { addDays, businessDay, jst } from '@loyalty/rules/jst';
import type { ReactNode } from 'react';
import { useRedemptionsText } from '@/locales/redemptions';
import { Chip } from '@/ui/Chips';
import { DateFilter } from '../components/filters';

/** Up to and including today's business day. */
export function lastDays(count: number): Period {
  const to = businessDay(Date.now());
  return { from: addDays(to, 1 - count), to };
}

function monthsAgo(count: number): Period {
  const month = jst(businessDay(Date.now())).subtract(count, 'month');
  return { from: month.startOf('month').format('YYYY-MM-DD'), to: month.endOf('month').format('YYYY-MM-DD') };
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
      <div className="flex flex-wrap gap-2">
        {(['thisMonth', 'lastMonth'] as const).map((name, count) => {
          const month = monthsAgo(count);
          return (
            <Chip
              key={name}
              className="px-4"
              selected={from === month.from && to === month.to}
              onClick={() => onChange(month)}
            >
              {t(name)}
            </Chip>
          );
        })}
      </div>
    </>
  );
}
