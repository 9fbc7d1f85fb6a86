import type { signInMember } from '@loyalty/contract/accounts';
import type { CallReply } from '@loyalty/contract/call';
import type { signInOffice } from '@loyalty/contract/office/session';
import type { ReactNode } from 'react';
import { type CallForm, useCallForm } from '@/lib/useCallForm';
import { useCommonText } from '@/locales/common';
import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { TextField } from './TextField';

type SignInCall = typeof signInMember | typeof signInOffice;

interface Props<C extends SignInCall> {
  call: C;
  /** Only this address may sign in. */
  email?: string;
  submitLabel: string;
  onDone: (session: CallReply<C>) => void;
  /** Shown under the button. */
  children?: ReactNode;
}

export function SignInForm<C extends SignInCall>({
  call,
  email = '',
  submitLabel,
  onDone,
  children,
}: Props<C>): ReactNode {
  const t = useCommonText();
  const form: CallForm<{ email: string; password: string }> = useCallForm<SignInCall>(call, {
    defaults: { email, password: '' },
    refusalFields: { BAD_CREDENTIALS: 'password' },
    onDone: (session) => onDone(session as CallReply<C>),
  });
  return (
    <form noValidate onSubmit={form.submit} className="flex flex-col gap-1">
      <TextField
        form={form}
        name="email"
        label={t('email')}
        type="email"
        autoComplete="username"
        readOnly={Boolean(email)}
      />
      <TextField
        form={form}
        name="password"
        label={t('password')}
        type="password"
        autoComplete="current-password"
      />
      <ErrorNotice error={form.failure} />
      <Button type="submit" className="mt-2" busy={form.formState.isSubmitting}>
        {submitLabel}
      </Button>
      {children}
    </form>
  );
}
