import { type ReactNode, useId } from 'react';
import { useCommonText } from '@/locales/common';

// 16 px text, because iOS zooms the page into any smaller field.
export const CONTROL_CLASS =
  'block min-h-touch w-full min-w-0 rounded-field border bg-field px-3 py-2 text-base placeholder:text-quiet focus-visible:outline-offset-0 aria-[invalid=true]:border-danger';

export interface FieldLook {
  label: string;
  hint?: string;
  /** Marks the label. In a form, an optional field left empty is sent as null. */
  optional?: boolean;
}

interface ControlProps {
  id: string;
  className: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

interface Props extends FieldLook {
  error?: string;
  children: (control: ControlProps) => ReactNode;
}

/** A label over any control, and a line kept free for its error so that nothing jumps. */
export function Field({ label, hint, optional, error, children }: Props): ReactNode {
  const t = useCommonText();
  const id = useId();
  return (
    <div className="min-w-0">
      <div className="mb-1.5 flex flex-wrap items-baseline justify-between gap-x-2">
        <label htmlFor={id} className="text-sm font-medium text-label">
          {label}
        </label>
        {optional && <span className="shrink-0 text-xs text-quiet">{t('optional')}</span>}
      </div>
      {children({
        id,
        className: CONTROL_CLASS,
        'aria-invalid': Boolean(error),
        'aria-describedby': `${id}-note`,
      })}
      <p
        id={`${id}-note`}
        aria-live="polite"
        className={`min-h-6 py-1 text-xs ${error ? 'text-danger' : 'text-quiet'}`}
      >
        {error ?? hint}
      </p>
    </div>
  );
}
