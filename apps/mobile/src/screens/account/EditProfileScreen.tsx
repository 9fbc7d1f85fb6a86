import { profileAt } from '@loyalty/contract/accounts';
import type { Member } from '@loyalty/contract/owner';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormCard } from '@/components/templates/FormCard/FormCard';
import { saveProfile } from '@/src/hooks/account';
import { serverNow } from '@/src/state/clock';
import { notify } from '@/src/state/toast';
import { SubmitButton } from './fields';
import { LeaveGuard } from './LeaveGuard';
import { MembersOnly } from './MembersOnly';
import { ProfileFields } from './ProfileFields';
import { useCheckedForm } from './useCheckedForm';

function ProfileForm({ nickname, birthMonth, birthYear }: Member): ReactNode {
  const { t } = useTranslation();
  const [isSaved, setIsSaved] = useState(false);
  const form = useCheckedForm(profileAt(serverNow()), { nickname, birthMonth, birthYear });
  const save = (): void =>
    form.submit(async (values) => {
      await saveProfile(values);
      notify(t('account.saved'));
      setIsSaved(true);
    });
  return (
    <FormCard title={t('account.profileTitle')}>
      <LeaveGuard isDone={isSaved} hasText={form.isDirty} />
      <ProfileFields form={form} />
      <SubmitButton label={t('account.save')} busy={form.isSubmitting} onPress={save} />
    </FormCard>
  );
}

export const EditProfileScreen = (): ReactNode => (
  <MembersOnly>{(member) => <ProfileForm {...member} />}</MembersOnly>
);
