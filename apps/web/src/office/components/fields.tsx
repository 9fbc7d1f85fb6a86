import { jst } from '@loyalty/rules/jst';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useCommonText } from '@/locales/common';
import { Field } from '@/ui/Field';
import { type BoundProps, useBoundField } from '@/ui/TextField';

/** Null when empty. What is no number is kept as typed, for the schema to refuse. */
function readNumber(typed: string): number | string | null {
  const plain = typed
    .normalize('NFKC')
    .trim()
    .replace(/^[−ー]/, '-')
    .replace(/,(?=\d{3}(?!\d))/g, '');
  if (!plain) return null;
  return /^[-+]?\d+(\.\d+)?$/.test(plain) ? Number(plain) : typed;
}

/** A phone's number pads have no minus sign, so a field that needs one takes `keypad="text"`. */
export function NumberField<V extends FieldValues>(
  props: BoundProps<V> & { keypad?: 'numeric' | 'decimal' | 'text' },
): ReactNode {
  const { field, look } = useBoundField(props);
  const [typed, setTyped] = useState('');
  return (
    <Field {...look}>
      {(control) => (
        <input
          {...control}
          {...field}
          inputMode={props.keypad ?? 'numeric'}
          autoComplete="off"
          value={readNumber(typed) === field.value ? typed : (field.value ?? '')}
          onChange={({ target }) => {
            setTyped(target.value);
            field.onChange(readNumber(target.value));
          }}
        />
      )}
    </Field>
  );
}

export function SelectField<V extends FieldValues>(
  props: BoundProps<V> & { options: readonly { value: string | number | null; label: string }[] },
): ReactNode {
  const { field, look } = useBoundField(props, { isChoice: true });
  const { options } = props;
  const chosen = options.findIndex((option) => option.value === field.value);
  return (
    <Field {...look}>
      {(control) => (
        <select
          {...control}
          {...field}
          value={chosen}
          onChange={({ target }) => field.onChange(options[Number(target.value)]?.value ?? null)}
        >
          {chosen < 0 && <option value={-1} />}
          {options.map((option, index) => (
            <option key={option.value} value={index}>
              {option.label}
            </option>
          ))}
        </select>
      )}
    </Field>
  );
}

/** Typed in Japan's time whatever the computer's zone, and held as an ISO instant. */
export function DateTimeField<V extends FieldValues>(props: BoundProps<V>): ReactNode {
  const t = useCommonText();
  const { field, look } = useBoundField(props);
  return (
    <Field {...look} hint={look.hint ?? t('japanTime')}>
      {(control) => (
        <input
          {...control}
          {...field}
          type="datetime-local"
          max="2999-12-31T23:59"
          value={field.value ? jst(field.value).toISOString().slice(0, 16) : ''}
          onChange={({ target }) => field.onChange(target.value ? `${target.value}:00+09:00` : null)}
        />
      )}
    </Field>
  );
}

interface CheckboxProps {
  label: ReactNode;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, checked, onChange }: CheckboxProps): ReactNode {
  return (
    <label className="flex min-h-touch cursor-pointer items-center gap-3 text-sm text-label">
      <input
        type="checkbox"
        className="size-5 shrink-0 accent-accent"
        checked={checked}
        onChange={({ target }) => onChange(target.checked)}
      />
      {label}
    </label>
  );
}
