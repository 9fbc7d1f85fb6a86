import { zodResolver } from '@hookform/resolvers/zod';
import type { Call, CallReply } from '@loyalty/contract/call';
import type { RefusalCode } from '@loyalty/contract/refusals';
import { type BaseSyntheticEvent, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { type Extras, type Input, Refused, send } from '@/api/client';
import { reloadAll } from '@/api/hooks';
import { describeIssue, REFUSED } from '@/locales/validation';
import { toast } from '@/ui/Toast';

type CallWithBody = Call & { body: z.ZodType<unknown, FieldValues> };
type Values<C extends CallWithBody> = z.input<C['body']> & FieldValues;

type Options<C extends CallWithBody> = {
  defaults: DefaultValues<Values<C>>;
  /** The toast for success. */
  done?: string;
  onDone?: (reply: CallReply<C>) => void;
  onRefused?: (refusal: Refused) => void;
  /** Refusals that belong beside a field, such as `{ CODE_TAKEN: 'code' }`. */
  refusalFields?: Partial<Record<RefusalCode, Path<Values<C>>>>;
  extras?: (values: Values<C>) => Extras;
} & Omit<Input<C>, 'body' | keyof Extras>;

export type CallForm<V extends FieldValues> = UseFormReturn<V> & {
  submit: (event?: BaseSyntheticEvent) => Promise<void>;
  /** Why the last try failed, when no field says so. */
  failure: unknown;
};

/** A form whose fields are a call's body, checked by the contract's own schema. */
export function useCallForm<C extends CallWithBody>(
  call: C,
  { defaults, done, onDone, onRefused, refusalFields, extras, ...target }: Options<C>,
): CallForm<Values<C>> {
  const [failure, setFailure] = useState<unknown>(null);
  const form = useForm<Values<C>>({
    defaultValues: defaults,
    resolver: zodResolver(
      call.body as z.ZodType<Values<C>, Values<C>>,
      { error: describeIssue },
      { raw: true },
    ),
  });

  async function save(body: Values<C>): Promise<void> {
    setFailure(null);
    try {
      const reply = await send(call, { ...target, ...extras?.(body), body } as unknown as Input<C>);
      if (done) toast(done);
      onDone?.(reply);
    } catch (error) {
      const code = error instanceof Refused ? error.body.code : undefined;
      const field = code && refusalFields?.[code];
      if (field) form.setError(field, { type: REFUSED, message: code }, { shouldFocus: true });
      else setFailure(error);
      if (error instanceof Refused) onRefused?.(error);
    }
    void reloadAll();
  }

  return { ...form, submit: form.handleSubmit(save), failure };
}
