import { art, colors } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text } from '@/components/ui/Text/Text';
import { lookOf } from './tiers';

export function Ball({ tier, size }: { tier: number; size: number }): ReactNode {
  return (
    <View aria-hidden className="items-center justify-center">
      <Svg width={size} height={size} viewBox="-20 -20 40 40">
        <Circle r={18.5} fill={lookOf(tier).ball} />
        <Path d="M15.5-10A18.5 18.5 0 0 1-10 15.5A20 20 0 0 0 15.5-10Z" fill={art.line} opacity={0.14} />
        <Path
          d="M-13-6A14 14 0 0 1-6-13"
          stroke={colors.surface}
          strokeWidth={3}
          strokeLinecap="round"
          fill="none"
        />
        <Circle r={18.5} fill="none" stroke={art.line} strokeWidth={1.8} />
      </Svg>
      <Text
        allowFontScaling={false}
        className="absolute font-extrabold"
        style={{ color: art.line, fontSize: size * 0.48, lineHeight: size * 0.6 }}
      >
        {tier}
      </Text>
    </View>
  );
}
