import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/atoms/Card/Card';
import { Text } from '@/components/ui/Text/Text';

/** `first` is a condition of this voucher's own, ahead of those that all share. */
export function VoucherConditions({ first }: { first?: string }): ReactNode {
  const { t } = useTranslation();
  const shared = [t('vouchers.onePerBill'), t('vouchers.noChange'), t('vouchers.membersOnly')];
  return (
    <Card icon="file-text" title={t('vouchers.conditions')}>
      <View role="list" className="gap-2">
        {(first ? [first, ...shared] : shared).map((condition) => (
          <View key={condition} role="listitem" className="flex-row gap-2.5">
            <View className="mt-2 size-1.5 rounded-pill bg-accent-disabled" />
            <Text variant="row" className="flex-1 text-label">
              {condition}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
