import { MAX_ONLINE_PARTY } from '@loyalty/rules/reservations/limits';
import { Users } from 'lucide-react';
import type { ReactNode } from 'react';
import { useBookingText } from '@/locales/booking';
import { useReservationText } from '@/locales/reservations';
import { Chip } from '@/ui/Chips';
import { Step } from './Step';

const SIZES = Array.from({ length: MAX_ONLINE_PARTY }, (_, index) => index + 1);

export function PartyPicker({
  value,
  onChange,
}: {
  value: number;
  onChange: (party: number) => void;
}): ReactNode {
  const t = useBookingText();
  const words = useReservationText();
  return (
    <Step title={words('party')} icon={Users}>
      <div className="grid grid-cols-5 gap-2">
        {SIZES.map((count) => (
          <Chip
            key={count}
            selected={count === value}
            aria-label={words('people', { count })}
            onClick={() => onChange(count)}
          >
            {count}
          </Chip>
        ))}
      </div>
      <p className="text-xs text-quiet">{t('largeParty', { count: MAX_ONLINE_PARTY + 1 })}</p>
    </Step>
  );
}
