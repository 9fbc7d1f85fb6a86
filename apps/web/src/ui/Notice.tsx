import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useErrorText } from '@/locales/refusals';
import { TONE_CLASSES } from './Badge';

const ICONS = { blue: Info, green: CircleCheck, amber: TriangleAlert, red: CircleAlert };

export function Notice({ tone, children }: { tone: keyof typeof ICONS; children: ReactNode }): ReactNode {
  const Icon = ICONS[tone];
  return (
    <div
      role={tone === 'red' ? 'alert' : 'status'}
      className={`flex gap-2 rounded-button p-3 text-sm ${TONE_CLASSES[tone]}`}
    >
      <Icon size={18} className="mt-px shrink-0" />
      <div className="min-w-0 flex-1">{children}</div>
    </div>
  );
}

/** Shows nothing until there is an error. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  const errorText = useErrorText();
  return error ? <Notice tone="red">{errorText(error)}</Notice> : null;
}
