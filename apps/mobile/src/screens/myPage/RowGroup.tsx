import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListFrame } from '@/components/molecules/ListFrame/ListFrame';
import { Text } from '@/components/ui/Text/Text';

export function RowGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-2 pt-1">
      <Text role="heading" variant="caption" className="px-1">
        {title}
      </Text>
      <ListFrame>{children}</ListFrame>
    </View>
  );
}
