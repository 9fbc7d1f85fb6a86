import { CODE_MINUTES, profileAt, register, resetPassword } from '@loyalty/contract/accounts';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isRefusal } from '@/api/Refusal';
import { Badge } from '@/components/atoms/Badge/Badge';
import { Mascot } from '@/components/atoms/Mascot/Mascot';
import { FormCard } from '@/components/templates/FormCard/FormCard';
import { Button } from '@/components/ui/Button/Button';
import { useFormat } from '@/lib/format';
import { registerGuest } from '@/src/hooks/account';
import { useMe } from '@/src/hooks/useMe';
import { serverNow } from '@/src/state/clock';
import { useIsMember } from '@/src/state/session';
import { CodeField, EmailField, PasswordField, SubmitButton } from './fields';
import { LeaveGuard } from './LeaveGuard';
import type { ModeProps } from './modes';
import { ProfileFields } from './ProfileFields';
import { ResendButton } from './ResendButton';
import { useCheckedForm } from './useCheckedForm';

const loginSchema = register.body.pick({ email: true, password: true });
const codeSchema = resetPassword.body.pick({ emailCode: true });

export function RegisterSteps({ typed, notice, onSwitch }: ModeProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language } = useFormat();
  const isMember = useIsMember();
  const sendsMail = useMe().data?.chain.sendsMail;
  const [step, setStep] = useState(1);
  const login = useCheckedForm(loginSchema, typed);
  const about = useCheckedForm(profileAt(serverNow()), { nickname: '', birthYear: null });
  const code = useCheckedForm(codeSchema, { emailCode: '' });

  /** With no code, a server that sends mail answers by mailing one. */
  function send(emailCode?: string): Promise<void> {
    return registerGuest({ ...login.getValues(), ...about.getValues(), emailCode, language }).catch(
      (error) => {
        if (!emailCode && isRefusal(error, 'EMAIL_UNCONFIRMED')) {
          code.reset();
          return setStep(3);
        }
        if (step === 3 || !isRefusal(error, 'EMAIL_TAKEN', 'MAIL_UNAVAILABLE')) throw error;
        setStep(1);
        login.refuse(
          'email',
          error.code === 'EMAIL_TAKEN' ? 'account.emailTaken' : 'account.emailUnreachable',
        );
      },
    );
  }
  const toProfile = (): void => login.submit(() => setStep(2));
  const sendProfile = (): void => about.submit(() => send());
  const sendCode = (): void =>
    code.submit(({ emailCode }) => send(emailCode), {
      EMAIL_UNCONFIRMED: ['emailCode', 'account.codeWrong'],
      EMAIL_TAKEN: ['emailCode', 'account.emailTaken'],
    });

  const progress = (
    <View>
      <Badge tone="purple" label={t('account.step', { step, steps: sendsMail || step === 3 ? 3 : 2 })} />
    </View>
  );
  return (
    <>
      <LeaveGuard
        isDone={isMember}
        hasText={login.isDirty || about.isDirty}
        onBack={step > 1 ? () => setStep(step - 1) : undefined}
      />
      {step === 1 && (
        <FormCard
          title={t('account.registerTitle')}
          lead={t('account.registerLead')}
          art={<Mascot stage={2} size={80} mood="joy" />}
        >
          {notice}
          <EmailField form={login} name="email" onSubmitEditing={() => login.setFocus('password')} />
          <PasswordField
            isNew
            form={login}
            name="password"
            label={t('account.password')}
            onSubmitEditing={toProfile}
          />
          <Button large label={t('account.next')} onPress={toProfile} />
          <Button
            variant="link"
            className="-mb-3"
            label={t('account.toSignIn')}
            onPress={() => onSwitch('signIn', login.getValues())}
          />
        </FormCard>
      )}
      {step === 2 && (
        <FormCard title={t('account.profileTitle')} art={progress}>
          <ProfileFields form={about} />
          <SubmitButton
            label={t(sendsMail ? 'account.sendCode' : 'account.finish')}
            busy={about.isSubmitting}
            onPress={sendProfile}
          />
          <Button
            variant="link"
            className="-mb-3"
            label={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </FormCard>
      )}
      {step === 3 && (
        <FormCard
          title={t('account.codeTitle')}
          lead={t('account.codeLead', { email: login.getValues('email'), minutes: CODE_MINUTES })}
          art={progress}
        >
          <CodeField form={code} name="emailCode" onSubmitEditing={sendCode} />
          <SubmitButton label={t('account.finish')} busy={code.isSubmitting} onPress={sendCode} />
          <ResendButton mailCode={() => send()} />
        </FormCard>
      )}
    </>
  );
}
