import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text/Text';
import type { StatusWords } from './hoursWords';

const INKS: Record<StatusWords['tone'], string> = {
  open: 'text-teal-ink',
  ending: 'text-amber-ink',
  closed: 'text-red-ink',
  unknown: 'text-quiet',
};

export function StatusLine({ tone, state, detail }: StatusWords): ReactNode {
  return (
    <Text variant="row" className="text-label">
      <Text variant="row" className={`font-bold ${INKS[tone]}`}>
        {state}
      </Text>
      {detail}
    </Text>
  );
}
