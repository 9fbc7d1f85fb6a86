import { KEPT_AFTER_DELETION } from '@loyalty/rules/deletion';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text/Text';

export function WhatStays(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2 rounded-button bg-tile p-3">
      <Text variant="label">{t('myPage.whatStays')}</Text>
      {KEPT_AFTER_DELETION.map((kept, index) => (
        <View key={kept} className="flex-row gap-2">
          <Text variant="quiet">{index + 1}.</Text>
          <Text variant="quiet" className="flex-1">
            {t(`myPage.${kept}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
