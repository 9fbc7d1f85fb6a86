import { signInOffice } from '@loyalty/contract/office/session';
import type { ReactNode } from 'react';
import { useOfficeText } from '@/locales/office';
import { FormCard } from '@/ui/FormCard';
import { SignInForm } from '@/ui/SignInForm';
import { replaceToken } from './session';

export function SignIn(): ReactNode {
  const t = useOfficeText();
  return (
    <FormCard title={t('console')} lead={t('signInLead')}>
      <SignInForm call={signInOffice} submitLabel={t('signIn')} onDone={({ token }) => replaceToken(token)} />
    </FormCard>
  );
}
