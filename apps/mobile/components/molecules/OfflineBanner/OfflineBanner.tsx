import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/atoms/Notice/Notice';

export function OfflineBanner({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  return <Notice isWide tone="amber" icon="wifi-off" message={message ?? t('common.offline')} />;
}
