import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/atoms/EmptyState/EmptyState';
import { ScreenFrame } from '@/components/templates/ScreenFrame/ScreenFrame';

export function StoresScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <EmptyState message={t('common.tabStores')} />
    </ScreenFrame>
  );
}
