import type { ComponentProps, ReactNode } from 'react';
import {
  type Control,
  type ControllerRenderProps,
  type FieldValues,
  type Path,
  useController,
} from 'react-hook-form';
import { useFieldErrorText } from '@/locales/validation';
import { Field, type FieldLook } from './Field';

export interface BoundProps<V extends FieldValues> extends FieldLook {
  form: { control: Control<V> };
  name: Path<V>;
  /** What to say when one of the contract's own rules for this field fails. */
  invalid?: string;
}

export function useBoundField<V extends FieldValues>(
  props: BoundProps<V>,
  { isChoice = false } = {},
): {
  field: ControllerRenderProps<V>;
  look: FieldLook & { error?: string };
} {
  const { form, name, invalid, label, hint, optional } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  const error = useFieldErrorText()(fieldState.error, invalid, isChoice);
  return { field, look: { label, hint, optional, error } };
}

type Props<V extends FieldValues> = BoundProps<V> &
  Pick<ComponentProps<'input'>, 'type' | 'inputMode' | 'autoComplete' | 'readOnly'> & {
    /** Makes it a box of this many lines. */
    rows?: number;
  };

export function TextField<V extends FieldValues>(props: Props<V>): ReactNode {
  const { type, inputMode, autoComplete = 'off', readOnly, rows, optional } = props;
  const { field, look } = useBoundField(props);
  const Input = rows ? 'textarea' : 'input';
  return (
    <Field {...look}>
      {(control) => (
        <Input
          {...control}
          {...field}
          {...{ type, inputMode, autoComplete, readOnly, rows }}
          value={field.value ?? ''}
          onChange={({ target }) => field.onChange(optional && !target.value ? null : target.value)}
        />
      )}
    </Field>
  );
}
