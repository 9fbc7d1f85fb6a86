import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text/Text';

/** The label at the left, the value at the right. */
export function LabelledValue({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-4">
      <Text variant="quiet">{label}</Text>
      <Text variant="row" className="shrink grow text-right font-semibold">
        {value}
      </Text>
    </View>
  );
}
