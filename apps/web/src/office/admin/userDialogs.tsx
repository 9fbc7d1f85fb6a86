import type { OfficeUser } from '@loyalty/contract/office/session';
import { listOfficeStores } from '@loyalty/contract/office/stores';
import { addOfficeUser, removeOfficeUser, setOfficePassword } from '@loyalty/contract/office/users';
import type { ReactNode } from 'react';
import { useCall } from '@/api/hooks';
import { useCallForm } from '@/lib/useCallForm';
import { useCommonText } from '@/locales/common';
import { useUsersText } from '@/locales/users';
import { ErrorNotice } from '@/ui/Notice';
import { TextField } from '@/ui/TextField';
import { ConfirmCall } from '../components/ConfirmCall';
import { SelectField } from '../components/fields';
import { FormDialog } from '../components/FormDialog';

interface Props {
  user: OfficeUser;
  onClose: () => void;
}

export function AddUserDialog({ onClose }: Pick<Props, 'onClose'>): ReactNode {
  const t = useUsersText();
  const stores = useCall(listOfficeStores, {});
  const form = useCallForm(addOfficeUser, {
    defaults: { email: '', password: '' },
    refusalFields: { EMAIL_TAKEN: 'email' },
    done: t('added'),
    onDone: onClose,
  });
  const branches = (stores.data?.items ?? [])
    .filter(({ closedDown }) => !closedDown)
    .map(({ id, code, name }) => ({ value: id, label: `${code} ${name}` }));
  return (
    <FormDialog title={t('add')} form={form} onClose={onClose}>
      <TextField form={form} name="email" label={t('email')} type="email" />
      <SelectField
        form={form}
        name="storeId"
        label={t('access')}
        options={[{ value: null, label: t('headOffice') }, ...branches]}
      />
      <TextField
        form={form}
        name="password"
        label={t('password')}
        hint={t('passwordHint')}
        type="password"
        autoComplete="new-password"
      />
      <ErrorNotice error={stores.error} />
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
