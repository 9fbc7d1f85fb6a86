import { CODE_MINUTES, resetPassword } from '@loyalty/contract/accounts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/atoms/Notice/Notice';
import { FormCard } from '@/components/templates/FormCard/FormCard';
import { Button } from '@/components/ui/Button/Button';
import { useFormat } from '@/lib/format';
import { askForResetCode, signInByReset } from '@/src/hooks/account';
import { useMe } from '@/src/hooks/useMe';
import { useIsMember } from '@/src/state/session';
import { CodeField, EmailField, PasswordField, SubmitButton } from './fields';
import { LeaveGuard } from './LeaveGuard';
import type { ModeProps } from './modes';
import { ResendButton } from './ResendButton';
import { useCheckedForm } from './useCheckedForm';

const addressSchema = resetPassword.body.pick({ email: true });
const renewalSchema = resetPassword.body.omit({ email: true });

export function ResetSteps({ typed, onSwitch }: ModeProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const isMember = useIsMember();
  const chain = useMe().data?.chain;
  const [mailedTo, setMailedTo] = useState<string | null>(null);
  const address = useCheckedForm(addressSchema, { email: typed.email });
  const renewal = useCheckedForm(renewalSchema, { emailCode: '', password: '' });

  const toSignIn = (): void => onSwitch('signIn', address.getValues());
  const mailCode = (email: string): Promise<void> =>
    askForResetCode({ email, language }).then(() => setMailedTo(email));
  const ask = (): void =>
    address.submit(({ email }) => mailCode(email), {
      MAIL_UNAVAILABLE: ['email', 'account.emailUnreachable'],
    });
  const renew = (): void =>
    renewal.submit((values) => signInByReset({ ...address.getValues(), ...values }), {
      CODE_INCORRECT: ['emailCode', 'account.codeWrong'],
    });
  const isUnavailable = chain?.sendsMail === false;

  return (
    <>
      <LeaveGuard isDone={isMember} onBack={mailedTo ? () => setMailedTo(null) : toSignIn} />
      {mailedTo ? (
        <FormCard
          title={t('account.codeTitle')}
          lead={t('account.resetCodeLead', { email: mailedTo, minutes: CODE_MINUTES })}
        >
          <CodeField form={renewal} name="emailCode" onSubmitEditing={() => renewal.setFocus('password')} />
          <PasswordField
            isNew
            form={renewal}
            name="password"
            label={t('account.newPassword')}
            onSubmitEditing={renew}
          />
          <SubmitButton label={t('account.resetAndSignIn')} busy={renewal.isSubmitting} onPress={renew} />
          <ResendButton mailCode={() => mailCode(mailedTo)} />
        </FormCard>
      ) : (
        <FormCard title={t('account.resetTitle')} lead={isUnavailable ? undefined : t('account.resetLead')}>
          {isUnavailable ? (
            <Notice
              tone="amber"
              message={t('account.resetUnavailable', { chain: chain.contact || chain.name })}
            />
          ) : (
            <>
              <EmailField form={address} name="email" onSubmitEditing={ask} />
              <SubmitButton label={t('account.sendCode')} busy={address.isSubmitting} onPress={ask} />
            </>
          )}
          <Button variant="link" className="-mb-3" label={t('account.backToSignIn')} onPress={toSignIn} />
        </FormCard>
      )}
    </>
  );
}
