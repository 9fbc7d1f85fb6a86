import type { Tone } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';

export const TONE_CLASSES: Record<Tone | 'grey', string> = {
  green: 'bg-green-fill text-green-ink',
  amber: 'bg-amber-fill text-amber-ink',
  red: 'bg-red-fill text-red-ink',
  blue: 'bg-blue-fill text-blue-ink',
  purple: 'bg-purple-fill text-purple-ink',
  teal: 'bg-teal-fill text-teal-ink',
  pink: 'bg-pink-fill text-pink-ink',
  grey: 'bg-tile text-label',
};

export function Badge({ tone, children }: { tone: Tone | 'grey'; children: ReactNode }): ReactNode {
  return (
    <span
      className={`inline-block w-max max-w-full rounded-pill px-2.5 py-1 text-xs font-medium ${TONE_CLASSES[tone]}`}
    >
      {children}
    </span>
  );
}
