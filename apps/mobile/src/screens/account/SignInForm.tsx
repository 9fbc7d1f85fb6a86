import { signInMember } from '@loyalty/contract/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Mascot } from '@/components/atoms/Mascot/Mascot';
import { FormCard } from '@/components/templates/FormCard/FormCard';
import { Button } from '@/components/ui/Button/Button';
import { Text } from '@/components/ui/Text/Text';
import { signIn } from '@/src/hooks/account';
import { useIsMember } from '@/src/state/session';
import { EmailField, PasswordField, SubmitButton } from './fields';
import { LeaveGuard } from './LeaveGuard';
import type { ModeProps } from './modes';
import { useCheckedForm } from './useCheckedForm';

export function SignInForm({ typed, notice, onSwitch }: ModeProps): ReactNode {
  const { t } = useTranslation();
  const form = useCheckedForm(signInMember.body, typed);
  const submit = (): void =>
    form.submit(signIn, { BAD_CREDENTIALS: ['password', 'account.credentialsWrong'] });
  return (
    <FormCard title={t('account.signInTitle')} art={<Mascot stage={3} size={80} />}>
      <LeaveGuard isDone={useIsMember()} />
      {notice}
      <EmailField form={form} name="email" onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField form={form} name="password" label={t('account.password')} onSubmitEditing={submit} />
      <Text variant="meta" className="leading-5">
        {t('account.mergesNothing')}
      </Text>
      <SubmitButton label={t('account.signIn')} busy={form.isSubmitting} onPress={submit} />
      <View className="-mb-3">
        <Button
          variant="link"
          label={t('account.forgot')}
          onPress={() => onSwitch('reset', form.getValues())}
        />
        <Button
          variant="link"
          label={t('account.toRegister')}
          onPress={() => onSwitch('register', form.getValues())}
        />
      </View>
    </FormCard>
  );
}
