import type { OfficeUser } from '@loyalty/contract/office/session';
import { addOfficeUser, removeOfficeUser, setOfficePassword } from '@loyalty/contract/office/users';
import type { ReactNode } from 'react';
import { useCallForm } from '@/lib/useCallForm';
import { useCommonText } from '@/locales/common';
import { useUsersText } from '@/locales/users';
import { TextField } from '@/ui/TextField';
import { ConfirmCall } from '../components/ConfirmCall';
import { FormDialog } from '../components/FormDialog';
import { BranchField } from '../stores/BranchField';

interface Props {
  user: OfficeUser;
  onClose: () => void;
}

export function AddUserDialog({ onClose }: Pick<Props, 'onClose'>): ReactNode {
  const t = useUsersText();
  const form = useCallForm(addOfficeUser, {
    defaults: { email: '', password: '' },
    refusalFields: { EMAIL_TAKEN: 'email' },
    done: t('added'),
    onDone: onClose,
  });
  return (
    <FormDialog title={t('add')} form={form} onClose={onClose}>
      <TextField form={form} name="email" label={t('email')} type="email" />
      <BranchField form={form} name="storeId" label={t('access')} whole={t('headOffice')} />
      <TextField
        form={form}
        name="password"
        label={t('password')}
        hint={t('passwordHint')}
        type="password"
        autoComplete="new-password"
      />
    </FormDialog>
  );
}

export function PasswordDialog({ user, onClose }: Props): ReactNode {
  const t = useUsersText();
  const done = useCommonText()('saved');
  const form = useCallForm(setOfficePassword, {
    params: user,
    defaults: { password: '' },
    done,
    onDone: onClose,
  });
  return (
    <FormDialog title={t('resetFor', { email: user.email })} form={form} onClose={onClose}>
      <TextField
        form={form}
        name="password"
        label={t('newPassword')}
        hint={t('resetHint')}
        type="password"
        autoComplete="new-password"
      />
    </FormDialog>
  );
}

export function RemoveUserDialog({ user, onClose }: Props): ReactNode {
  const t = useUsersText();
  return (
    <ConfirmCall
      call={removeOfficeUser}
      input={{ params: user }}
      title={t('removeTitle', { email: user.email })}
      confirmLabel={t('remove')}
      done={t('removed')}
      onClose={onClose}
    >
      {t('removeLead')}
    </ConfirmCall>
  );
}
