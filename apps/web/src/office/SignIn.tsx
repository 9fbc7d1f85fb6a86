import { signInOffice } from '@loyalty/contract/office/session';
import type { ReactNode } from 'react';
import { useCallForm } from '@/lib/useCallForm';
import { useOfficeText } from '@/locales/office';
import { Button } from '@/ui/Button';
import { FormCard } from '@/ui/FormCard';
import { TextField } from '@/ui/TextField';
import { replaceToken } from './session';
import { ErrorNotice } from '@/ui/Notice';

export function SignIn(): ReactNode {
  const t = useOfficeText();
  const form = useCallForm(signInOffice, {
    defaults: { email: '', password: '' },
    refusalFields: { BAD_CREDENTIALS: 'password' },
    onDone: ({ token }) => replaceToken(token),
  });
  return (
    <FormCard title={t('console')} lead={t('signInLead')}>
      <form noValidate onSubmit={form.submit} className="flex flex-col gap-1">
        <TextField form={form} name="email" label={t('email')} type="email" autoComplete="username" />
        <TextField
          form={form}
          name="password"
          label={t('password')}
          type="password"
          autoComplete="current-password"
        />
        <ErrorNotice error={form.failure} />
        <Button type="submit" className="mt-2" busy={form.formState.isSubmitting}>
          {t('signIn')}
        </Button>
      </form>
    </FormCard>
  );
}
