import { colors } from '@loyalty/theme/tokens';
import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, Pattern, Rect } from 'react-native-svg';

// Back to front, so that each row of scales overlaps the one above.
const SCALES = [
  [24, 0],
  [0, 12],
  [48, 12],
  [24, 24],
  [0, 36],
  [48, 36],
];

/** The seigaiha wave pattern, filling its parent behind the content. */
export function Waves({
  ground = colors.accent.DEFAULT,
  line = colors.accent.mid,
}: {
  ground?: string;
  line?: string;
}): ReactNode {
  const id = useId().replace(/\W/g, '');
  return (
    <View aria-hidden className="absolute inset-0" style={{ backgroundColor: ground }}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={48} height={24} patternUnits="userSpaceOnUse">
            {SCALES.map(([x, y]) => (
              <G key={`${x} ${y}`} fill={ground} stroke={line} strokeOpacity={0.5} strokeWidth={1.2}>
                {[24, 17, 10].map((radius) => (
                  <Circle key={radius} cx={x} cy={y} r={radius} />
                ))}
              </G>
            ))}
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
