import { art, colors } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Ball } from './Ball';
import { lookOf } from './tiers';

const TURN_MS = 450;
const DROP_MS = 650;
const PAUSE_MS = 350;

/** From the first turn until the ball has lain in the tray for a moment. */
export const drumShowMs = (tier: number): number => lookOf(tier).turns * TURN_MS + DROP_MS + PAUSE_MS;

const TURN = { from: { transform: [{ rotate: '0deg' }] }, to: { transform: [{ rotate: '360deg' }] } };
const FACES = [0, 1, 2, 3, 4, 5, 6, 7];
const LINE = { stroke: art.line, strokeWidth: 3, strokeLinejoin: 'round', strokeLinecap: 'round' } as const;

function dropOf(unit: number) {
  const at = (x: number, y: number) => ({ transform: [{ translateX: x * unit }, { translateY: y * unit }] });
  return {
    from: { opacity: 0, ...at(-40, -48) },
    '10%': { opacity: 1, ...at(-34, -42) },
    '45%': at(-16, 0),
    '65%': at(-9, -13),
    '85%': at(-3, 0),
    to: { opacity: 1, ...at(0, 0) },
  };
}

/** The hand-turned lottery drum of a shopping-street fair. With `tier`, it turns and drops that ball. */
export function Drum({ size, tier }: { size: number; tier?: number }): ReactNode {
  const unit = size / 200;
  const turns = tier ? lookOf(tier).turns : 0;
  const turning = {
    animationName: TURN,
    animationDuration: TURN_MS,
    animationIterationCount: turns,
    animationTimingFunction: 'linear',
  } as const;
  const square = { position: 'absolute', left: 6 * unit, top: 0 } as const;
  const canvas = { width: size, height: size, viewBox: '0 0 200 200' };
  const spinner = { width: 160 * unit, height: 160 * unit, viewBox: '-80 -80 160 160' };
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Animated.View style={[square, turns > 0 && turning]}>
        <Svg {...spinner}>
          <G {...LINE}>
            <Rect x={-9} y={-77} width={18} height={14} rx={3} fill={art.gold} transform="rotate(135)" />
            {FACES.map((face) => (
              <Path
                key={face}
                d="M0 0L-28-67H28Z"
                fill={face % 2 ? art.vermilion : art.shine}
                strokeWidth={1.5}
                transform={`rotate(${face * 45})`}
              />
            ))}
            <Path d="M-28-67H28L67-28V28L28 67H-28L-67 28V-28Z" fill="none" strokeWidth={9} />
            <Path
              d="M-28-67H28L67-28V28L28 67H-28L-67 28V-28Z"
              fill="none"
              stroke={art.gold}
              strokeWidth={4}
            />
          </G>
        </Svg>
      </Animated.View>
      <View className="absolute">
        <Svg {...canvas}>
          <G {...LINE}>
            <Path d="M79 80L50 180H66L86 112L106 180H122L93 80Z" fill={art.bamboo} />
            <Rect x={14} y={178} width={182} height={16} rx={6} fill={art.glaze} />
          </G>
        </Svg>
      </View>
      <Animated.View style={[square, turns > 0 && turning]}>
        <Svg {...spinner}>
          <G {...LINE}>
            <Rect x={-4} y={-46} width={8} height={46} rx={4} fill={art.gold} transform="rotate(-62)" />
            <Circle cy={-44} r={9} fill={colors.accent.mid} transform="rotate(-62)" />
            <Circle r={14} fill={art.gold} />
            <Circle r={4} fill={art.line} />
          </G>
        </Svg>
      </Animated.View>
      {tier && (
        <Animated.View
          style={{
            position: 'absolute',
            left: 150 * unit,
            top: 143 * unit,
            animationName: dropOf(unit),
            animationDuration: DROP_MS,
            animationDelay: turns * TURN_MS,
            animationTimingFunction: 'ease-in-out',
            animationFillMode: 'backwards',
          }}
        >
          <Ball tier={tier} size={28 * unit} />
        </Animated.View>
      )}
      <View className="absolute">
        <Svg {...canvas}>
          <Path {...LINE} d="M128 166H192L186 178H134Z" fill={art.mint} />
        </Svg>
      </View>
    </View>
  );
}
