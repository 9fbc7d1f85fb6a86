import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/atoms/Notice/Notice';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog/ConfirmDialog';
import { deleteAccount, signOut } from '@/src/hooks/account';
import { useHasUnsentFavorites } from '@/src/hooks/useFavorites';
import { notify, notifyFailure } from '@/src/state/toast';
import { RowGroup } from './RowGroup';
import { WhatStays } from './WhatStays';

export function AccountRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [asking, setAsking] = useState<'signOut' | 'delete' | null>(null);
  const close = (): void => setAsking(null);
  const hasUnsentFavorites = useHasUnsentFavorites();
  const leaving = useMutation({
    mutationFn: signOut,
    onSuccess: () => notify(t('myPage.signedOut')),
    onError: notifyFailure,
  });
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => notify(t('myPage.deleted')),
    onError: notifyFailure,
  });
  return (
    <>
      <RowGroup title={t('myPage.account')}>
        <ListRow
          icon="lock"
          title={t('account.changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow icon="log-out" title={t('myPage.signOut')} onPress={() => setAsking('signOut')} />
        <ListRow danger icon="trash-2" title={t('myPage.delete')} onPress={() => setAsking('delete')} />
      </RowGroup>
      <ConfirmDialog
        isOpen={asking === 'signOut'}
        title={t('myPage.signOutTitle')}
        message={t('myPage.signOutText')}
        confirmLabel={t('myPage.signOut')}
        busy={leaving.isPending}
        onClose={close}
        onConfirm={leaving.mutate}
      >
        {hasUnsentFavorites && <Notice tone="amber" icon="star" message={t('myPage.unsentFavorites')} />}
      </ConfirmDialog>
      <ConfirmDialog
        destructive
        isOpen={asking === 'delete'}
        title={t('myPage.deleteTitle')}
        message={t('myPage.whatGoes')}
        confirmLabel={t('myPage.deleteConfirm')}
        busy={deletion.isPending}
        onClose={close}
        onConfirm={deletion.mutate}
      >
        <WhatStays />
      </ConfirmDialog>
    </>
  );
}
