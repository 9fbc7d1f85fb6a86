import { signInOffice } from '@loyalty/contract/office/session';
import type { ReactNode } from 'react';
import { useOfficeText } from '@/locales/office';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { FormCard } from '@/ui/FormCard';
import { SignInForm } from '@/ui/SignInForm';
import { signOut, startSession, useOfficeUser } from './session';

export function SignIn(): ReactNode {
  const t = useOfficeText();
  return (
    <FormCard title={t('console')} lead={t('signInLead')}>
      <SignInForm call={signInOffice} submitLabel={t('signIn')} onDone={startSession} />
    </FormCard>
  );
}

/** Hides the console without closing it, so an open form, or a list of new PINs, is still there afterwards. */
export function SignInAgain(): ReactNode {
  const t = useOfficeText();
  const { email } = useOfficeUser();
  return (
    <Dialog title={t('signInAgain')}>
      <p className="text-sm text-label">{t('signInAgainLead')}</p>
      <SignInForm call={signInOffice} email={email} submitLabel={t('signIn')} onDone={startSession}>
        <Button variant="plain" onClick={signOut}>
          {t('signOut')}
        </Button>
      </SignInForm>
    </Dialog>
  );
}
