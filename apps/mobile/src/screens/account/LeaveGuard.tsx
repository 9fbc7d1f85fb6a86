import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog/ConfirmDialog';

interface Props {
  /** The form has done its job: the user returns to where they were. */
  isDone: boolean;
  /** Leaving asks first. */
  hasText?: boolean;
  /** Back goes to this earlier step instead of leaving. */
  onBack?: () => void;
}

export function LeaveGuard({ isDone, hasText = false, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(!isDone && (hasText || onBack !== undefined), ({ data }) =>
    onBack ? onBack() : setLeaving(data.action),
  );
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);
  return (
    <ConfirmDialog
      destructive
      isOpen={leaving !== null}
      title={t('account.discardTitle')}
      message={t('account.discardText')}
      confirmLabel={t('account.discard')}
      onClose={() => setLeaving(null)}
      onConfirm={() => leaving && navigation.dispatch(leaving)}
    />
  );
}
