import { Motion } from '@legendapp/motion';
import { colors } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon/Icon';
import { Text } from '@/components/ui/Text/Text';
import { MOST_GROWTH } from '@/components/ui/Text/Text.styles';

const LOOKS = {
  success: { name: 'check-circle', color: colors.dot.on },
  error: { name: 'alert-circle', color: colors.danger },
  info: { name: 'info', color: colors.accent.DEFAULT },
} as const;

export function Toast({ message, kind }: { message: string; kind: keyof typeof LOOKS }): ReactNode {
  const top = useSafeAreaInsets().top + 8;
  return (
    <View className="absolute inset-x-4 z-[10000] items-center" style={{ top, pointerEvents: 'none' }}>
      <Motion.View
        initial={{ opacity: 0, y: -12 }}
        animate={{ opacity: 1, y: 0 }}
        style={{ maxWidth: '100%' }}
      >
        <View className="flex-row items-center gap-2.5 rounded-button border border-border bg-tile px-4 py-3 shadow-md shadow-shade/10">
          <Icon {...LOOKS[kind]} size={18} />
          <Text variant="label" maxFontSizeMultiplier={MOST_GROWTH.bar} className="shrink text-strong">
            {message}
          </Text>
        </View>
      </Motion.View>
    </View>
  );
}
