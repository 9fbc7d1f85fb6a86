import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

const SIZE = 340;
const SWEEP = { from: { transform: [{ rotate: '0deg' }] }, to: { transform: [{ rotate: '60deg' }] } };

const rim = (degrees: number): string =>
  `${100 * Math.cos((degrees * Math.PI) / 180)} ${100 * Math.sin((degrees * Math.PI) / 180)}`;
const RAYS = Array.from({ length: 12 }, (_, ray) => `M0 0L${rim(ray * 30)}L${rim(ray * 30 + 15)}Z`).join('');

/** A sunburst, centred on its parent. */
export function Rays({ color, moving }: { color: string; moving: boolean }): ReactNode {
  return (
    <View
      aria-hidden
      className="absolute inset-0 items-center justify-center"
      style={{ pointerEvents: 'none' }}
    >
      <Animated.View
        style={
          moving && { animationName: SWEEP, animationDuration: 4500, animationTimingFunction: 'ease-out' }
        }
      >
        <Svg width={SIZE} height={SIZE} viewBox="-100 -100 200 200">
          <Defs>
            <RadialGradient id="rays" cx={0} cy={0} r={100} gradientUnits="userSpaceOnUse">
              <Stop offset={0.45} stopColor={color} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Path d={RAYS} fill="url(#rays)" />
        </Svg>
      </Animated.View>
    </View>
  );
}
