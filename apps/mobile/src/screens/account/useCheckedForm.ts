import { zodResolver } from '@hookform/resolvers/zod';
import type { RefusalCode } from '@loyalty/contract/refusals';
import { t } from 'i18next';
import {
  useForm,
  useFormState,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { isRefusal } from '@/api/Refusal';
import type { StringKey } from '@/lib/i18n/i18n';
import { notify, notifyFailure } from '@/src/state/toast';

/** The type of a field's error when the server refused it. Its message is then a `StringKey`. */
export const REFUSED = 'refused';

type RefusalFields<Values> = Partial<Record<RefusalCode, [field: Path<Values>, message: StringKey]>>;

export interface CheckedForm<Values extends FieldValues> extends Pick<
  UseFormReturn<Values>,
  'control' | 'getValues' | 'setFocus' | 'reset'
> {
  isDirty: boolean;
  isSubmitting: boolean;
  refuse(field: Path<Values>, message: StringKey): void;
  /** Checks the fields, then does the work. A failure is shown, beside its field if it has one. */
  submit(work: (values: Values) => unknown, refusalFields?: RefusalFields<Values>): void;
}

export function notifyError(error: unknown): void {
  if (!isRefusal(error, 'RATE_LIMITED')) return notifyFailure();
  notify(t('account.tooManyTries', { minutes: error.minutesToWait }), 'error');
}

/** A form that is checked by one of the contract's own schemas. */
export function useCheckedForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): CheckedForm<Values> {
  const { control, getValues, setFocus, reset, setError, handleSubmit } = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const refuse: CheckedForm<Values>['refuse'] = (field, message) =>
    setError(field, { type: REFUSED, message }, { shouldFocus: true });

  const submit: CheckedForm<Values>['submit'] = (work, refusalFields = {}) => {
    if (isSubmitting) return;
    handleSubmit(async (values) => work(values))().catch((error: unknown) => {
      const place = isRefusal(error) && refusalFields[error.code];
      if (place) refuse(...place);
      else notifyError(error);
    });
  };

  return { control, getValues, setFocus, reset, isDirty, isSubmitting, refuse, submit };
}
