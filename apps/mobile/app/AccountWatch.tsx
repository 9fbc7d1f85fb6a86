import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog/ConfirmDialog';
import { usePush } from '@/src/hooks/usePush';
import { acknowledgeExpiry, useSession } from '@/src/state/session';

/** What an account needs on every screen: its notifications, and a prompt when its session ends. */
export function AccountWatch(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasExpired = useSession((session) => session.hasExpired);
  usePush();
  return (
    <ConfirmDialog
      isOpen={hasExpired}
      title={t('account.expiredTitle')}
      message={t('account.expiredText')}
      confirmLabel={t('account.signIn')}
      onClose={acknowledgeExpiry}
      onConfirm={() => {
        acknowledgeExpiry();
        navigation.navigate('SignIn', { reason: 'expired' });
      }}
    />
  );
}
