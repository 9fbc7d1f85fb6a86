import { jst } from '@loyalty/rules/jst';
import { colors } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';

const GOLDEN_ANGLE = 2.39996;

// Where the ink missed the paper.
const SPECKS = Array.from({ length: 150 }, (_, index) => {
  const distance = 96 * Math.sqrt((index + 1) / 150) ** 0.6;
  const angle = index * GOLDEN_ANGLE + Math.sin(index * index);
  return { cx: distance * Math.cos(angle), cy: distance * Math.sin(angle), r: 0.35 + ((index * 7) % 5) / 6 };
});

const PRESS = {
  from: { opacity: 0, transform: [{ scale: 2.2 }] },
  '70%': { opacity: 1, transform: [{ scale: 0.94 }] },
  to: { opacity: 1, transform: [{ scale: 1 }] },
};
const TURN = { from: { transform: [{ rotate: '0deg' }] }, to: { transform: [{ rotate: '360deg' }] } };

const LETTERS = {
  textAnchor: 'middle',
  fontWeight: '800',
  fontFamily: Platform.select({ ios: 'Hiragino Mincho ProN', default: 'serif' }),
} as const;

interface Props {
  usedAt: string;
  size: number;
  ink: string;
  /** It is pressed onto the page, and a ring keeps turning round it. */
  isLive: boolean;
}

/** A shop's round date seal. It is a picture, so its words are the same in every language. */
export function Hanko({ usedAt, size, ink, isLive }: Props): ReactNode {
  const moves = !useReducedMotion() && isLive;
  const canvas = { width: size, height: size, viewBox: '-116 -116 232 232' };
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {isLive && (
        <Animated.View
          style={{
            position: 'absolute',
            ...(moves && {
              animationName: TURN,
              animationDuration: 16_000,
              animationIterationCount: 'infinite',
              animationTimingFunction: 'linear',
            }),
          }}
        >
          <Svg {...canvas}>
            <Circle
              r={111}
              fill="none"
              stroke={ink}
              strokeOpacity={0.4}
              strokeWidth={4}
              strokeLinecap="round"
              strokeDasharray="0.1 19.27"
            />
          </Svg>
        </Animated.View>
      )}
      <Animated.View
        style={moves && { animationName: PRESS, animationDuration: 340, animationTimingFunction: 'ease-in' }}
      >
        <Svg {...canvas}>
          <G transform="rotate(-9)">
            <G fill="none" stroke={ink}>
              <Circle r={95} strokeWidth={8} />
              <Circle r={86} strokeWidth={1.5} />
              <Path d="M-85 12H85M-72 47H72" strokeWidth={3} />
            </G>
            <G fill={ink}>
              <Text {...LETTERS} y={-7} fontSize={48}>
                使用済
              </Text>
              <Text {...LETTERS} y={38} fontSize={24}>
                {jst(usedAt).format('YYYY.MM.DD')}
              </Text>
              <Path d="M-40 63.5H42L48 65L42 66.5H-40Z" />
              {[-16, 3, 22].map((x) => (
                <Path key={x} d={`M${x - 3} 56h6q5 0 5 5v8q0 5-5 5h-6q-5 0-5-5v-8q0-5 5-5z`} />
              ))}
            </G>
            <G fill={colors.surface}>
              {SPECKS.map((speck, index) => (
                <Circle key={index} {...speck} />
              ))}
            </G>
          </G>
        </Svg>
      </Animated.View>
    </View>
  );
}
