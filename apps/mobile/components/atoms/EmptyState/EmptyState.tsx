import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text/Text';

interface Props {
  message: string;
  art?: ReactNode;
  /** What to do next, such as a button. */
  children?: ReactNode;
}

export function EmptyState({ message, art, children }: Props): ReactNode {
  return (
    <View className="items-center gap-4 px-4 py-10">
      {art && <View aria-hidden>{art}</View>}
      <Text variant="quiet" className="text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}
