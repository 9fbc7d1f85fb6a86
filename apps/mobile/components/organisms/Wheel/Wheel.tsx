import { SEGMENT_POINTS } from '@loyalty/rules/roulette';
import { art, colors } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Head } from '@/components/atoms/Mascot/Head';
import { WHEEL_VIEW_BOX, WheelFace } from './WheelFace';

const LAMPS = Array.from({ length: 24 }, (_, index) => index);

interface Props {
  size: number;
  rotation: SharedValue<number>;
  winner?: number;
}

export function Wheel({ size, rotation, winner }: Props): ReactNode {
  const { t } = useTranslation();
  const turned = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));
  return (
    <View
      accessible
      role="img"
      aria-label={t('roulette.wheel', { points: SEGMENT_POINTS.join(', ') })}
      style={{ width: size, height: size }}
    >
      <Animated.View style={turned}>
        {/* On a layer of its own, a browser draws the face once and then only turns it. */}
        <View className="web:will-change-transform">
          <WheelFace size={size} winner={winner} />
        </View>
      </Animated.View>
      <View className="absolute inset-0">
        <Svg width={size} height={size} viewBox={WHEEL_VIEW_BOX}>
          <Circle r={146} fill="none" stroke={art.gold} strokeWidth={23} />
          <Circle r={146} fill="none" stroke={art.vermilion} strokeWidth={17} />
          {LAMPS.map((lamp) => (
            <Circle
              key={lamp}
              cy={-146}
              r={lamp % 2 ? 3 : 4.5}
              fill={lamp % 2 ? art.gold : art.shine}
              transform={`rotate(${lamp * 15})`}
            />
          ))}
          <Circle r={41} fill={colors.surface} stroke={art.night} strokeWidth={1.5} />
          <Circle r={37} fill={art.shine} stroke={art.gold} strokeWidth={4} />
          <G stroke={art.line} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
            <G transform="scale(0.7)">
              <Head mood={winner === undefined ? 'smile' : 'joy'} />
            </G>
            <Path
              testID="pointer"
              d="M0-118L-13-139A14 14 0 1 1 13-139Z"
              fill={colors.surface}
              strokeWidth={2.5}
            />
            <Circle cy={-144} r={5} fill={art.vermilion} stroke="none" />
          </G>
        </Svg>
      </View>
    </View>
  );
}
