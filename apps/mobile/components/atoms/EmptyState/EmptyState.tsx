import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text/Text';

/** `children` is what to do next, such as a button. */
export function EmptyState({ message, children }: { message: string; children?: ReactNode }): ReactNode {
  return (
    <View className="items-center gap-4 px-4 py-10">
      <Text variant="quiet" className="text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}
