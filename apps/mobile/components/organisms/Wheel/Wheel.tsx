import { SEGMENT_POINTS } from '@loyalty/rules/roulette';
import { art, colors } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { cubicBezier } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Head } from '@/components/atoms/Mascot/Head';
import { WHEEL_VIEW_BOX, WheelFace } from './WheelFace';

const LAMPS = Array.from({ length: 24 }, (_, index) => index);

/** The cubic ease-out that `slowDown` counts on. */
const EASE_OUT = cubicBezier(1 / 3, 1, 2 / 3, 1);

/** The wheel turns from wherever it is to `to` degrees. */
export interface WheelMotion {
  to: number;
  durationMs: number;
  isSlowing?: boolean;
}

interface Props {
  size: number;
  motion: WheelMotion;
  winner?: number;
}

export function Wheel({ size, motion, winner }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t('roulette.wheel', { points: SEGMENT_POINTS.join(', ') })}
      style={{ width: size, height: size }}
    >
      {/* A transition runs off the JavaScript thread, so replies and renders cannot make it stutter. */}
      <Animated.View
        style={{
          transform: [{ rotate: `${motion.to}deg` }],
          transitionProperty: 'transform',
          transitionDuration: motion.durationMs,
          transitionTimingFunction: motion.isSlowing ? EASE_OUT : 'linear',
        }}
      >
        <WheelFace size={size} winner={winner} />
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
