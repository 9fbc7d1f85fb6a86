import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text/Text';

/** Tiles share a `flex-row` equally. */
export function SummaryTile({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible className="flex-1 gap-0.5 rounded-button bg-tile px-3 py-2.5">
      <Text variant="meta">{label}</Text>
      <Text variant="value">{value}</Text>
    </View>
  );
}
