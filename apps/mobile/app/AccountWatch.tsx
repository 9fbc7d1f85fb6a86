import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog/ConfirmDialog';
import { usePush } from '@/src/hooks/usePush';
import { acknowledgeLapse, useSession } from '@/src/state/session';

/** What an account needs on every screen: its notifications, and a prompt when its session ends. */
export function AccountWatch(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lapse = useSession((session) => session.lapse);
  usePush();
  return (
    <ConfirmDialog
      isOpen={lapse !== null}
      title={t('account.expiredTitle')}
      message={t(lapse === 'revoked' ? 'account.revokedText' : 'account.expiredText')}
      confirmLabel={t('account.signIn')}
      onClose={acknowledgeLapse}
      onConfirm={() => {
        acknowledgeLapse();
        navigation.navigate('SignIn', { reason: 'expired' });
      }}
    />
  );
}
