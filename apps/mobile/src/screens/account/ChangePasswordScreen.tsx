import { changePassword } from '@loyalty/contract/accounts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormCard } from '@/components/templates/FormCard/FormCard';
import { savePassword } from '@/src/hooks/account';
import { notify } from '@/src/state/toast';
import { PasswordField, SubmitButton } from './fields';
import { LeaveGuard } from './LeaveGuard';
import { MembersOnly } from './MembersOnly';
import { useCheckedForm } from './useCheckedForm';

function PasswordForm(): ReactNode {
  const { t } = useTranslation();
  const [isSaved, setIsSaved] = useState(false);
  const form = useCheckedForm(changePassword.body, { currentPassword: '', password: '' });
  const save = (): void =>
    form.submit(
      async (values) => {
        await savePassword(values);
        notify(t('account.passwordChanged'));
        setIsSaved(true);
      },
      { BAD_CREDENTIALS: ['currentPassword', 'account.passwordWrong'] },
    );
  return (
    <FormCard title={t('account.password')} lead={t('account.changePasswordLead')}>
      <LeaveGuard isDone={isSaved} hasText={form.isDirty} />
      <PasswordField
        form={form}
        name="currentPassword"
        label={t('account.currentPassword')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        isNew
        form={form}
        name="password"
        label={t('account.newPassword')}
        onSubmitEditing={save}
      />
      <SubmitButton label={t('account.save')} busy={form.isSubmitting} onPress={save} />
    </FormCard>
  );
}

export const ChangePasswordScreen = (): ReactNode => <MembersOnly>{() => <PasswordForm />}</MembersOnly>;
