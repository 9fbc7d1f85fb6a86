import { SEGMENT_POINTS } from '@loyalty/rules/roulette';
import { SEGMENT_DEGREES, segmentMiddle } from '@loyalty/rules/wheel';
import { art, colors } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { isWeb } from '@/lib/env';

export const WHEEL_VIEW_BOX = '-160 -160 320 320';
const RADIUS = 136;

const LOOKS = [
  { fill: colors.surface, ink: colors.purple.ink },
  { fill: art.lilac, ink: colors.purple.ink },
  { fill: colors.teal.fill, ink: colors.teal.ink },
  { fill: art.mint, ink: colors.teal.ink },
  { fill: art.sky, ink: colors.blue.ink },
  { fill: colors.pink.fill, ink: colors.pink.ink },
  { fill: art.rose, ink: colors.pink.ink },
  { fill: art.gold, ink: colors.amber.ink },
];

// One slice, pointing up. Each segment is this shape turned to its place.
const halfAngle = (SEGMENT_DEGREES / 2) * (Math.PI / 180);
const [edgeX, edgeY] = [RADIUS * Math.sin(halfAngle), -RADIUS * Math.cos(halfAngle)];
const SLICE = `M0 0L${-edgeX} ${edgeY}A${RADIUS} ${RADIUS} 0 0 1 ${edgeX} ${edgeY}Z`;

// SVG text in a browser would otherwise be serif.
const fontFamily = isWeb ? '-apple-system, Roboto, Arial, sans-serif' : undefined;

/** The part that turns. With a `winner`, the other segments are dimmed. */
export function WheelFace({ size, winner }: { size: number; winner?: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox={WHEEL_VIEW_BOX}>
      {SEGMENT_POINTS.map((points, segment) => (
        <G key={segment} testID={`segment-${segment}`} transform={`rotate(${segmentMiddle(segment)})`}>
          <Path d={SLICE} fill={LOOKS[segment]?.fill} stroke={art.night} strokeWidth={1.5} />
          <G fill={LOOKS[segment]?.ink}>
            <Text y={-86} fontSize={36} fontWeight="800" fontFamily={fontFamily} textAnchor="middle">
              {points}
            </Text>
            <Text y={-69} fontSize={13} fontWeight="700" fontFamily={fontFamily} textAnchor="middle">
              pt
            </Text>
          </G>
          {winner !== undefined && winner !== segment && <Path d={SLICE} fill={art.night} opacity={0.6} />}
        </G>
      ))}
      {SEGMENT_POINTS.map((_, segment) => (
        <Circle
          key={segment}
          cy={7 - RADIUS}
          r={3.5}
          fill={art.gold}
          stroke={art.night}
          strokeWidth={1.5}
          transform={`rotate(${segment * SEGMENT_DEGREES})`}
        />
      ))}
    </Svg>
  );
}
