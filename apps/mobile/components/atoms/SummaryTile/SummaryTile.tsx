import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text/Text';

/** Tiles share a wrapping `flex-row`. */
export function SummaryTile({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible className="min-w-[40%] grow gap-0.5 rounded-button bg-tile px-3 py-2.5">
      <Text variant="meta">{label}</Text>
      <Text variant="value">{value}</Text>
    </View>
  );
}
