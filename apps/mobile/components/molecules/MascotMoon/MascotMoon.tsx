import { art } from '@loyalty/theme/tokens';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Mascot } from '@/components/atoms/Mascot/Mascot';

/** The mascot before a pale disc, `size` across. */
export function MascotMoon({ stage, size, mood }: ComponentProps<typeof Mascot>): ReactNode {
  return (
    <View
      className="items-center justify-end rounded-full"
      style={{ width: size, height: size, backgroundColor: art.shine }}
    >
      <View className="absolute bottom-[6px]">
        {/* The early stages stand low in their square, so they are drawn larger to fill the moon. */}
        <Mascot stage={stage} size={size * (1.36 - stage * 0.06)} mood={mood} />
      </View>
    </View>
  );
}
