import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/atoms/Notice/Notice';
import { useMe } from '@/src/hooks/useMe';
import { useRefresh } from '@/src/hooks/useRefresh';

/** Says so when the balance on screen could not be fetched, and offers another try. */
export function StalePointsNotice(): ReactNode {
  const { t } = useTranslation();
  const { isError, fetchStatus } = useMe();
  const { onRefresh } = useRefresh();
  if (!isError || fetchStatus !== 'idle') return null;
  return (
    <Notice isWide tone="amber" icon="alert-circle" message={t('points.notUpdated')} onPress={onRefresh} />
  );
}
