import { art, colors } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';
import { Figure } from '@/components/atoms/Mascot/Figure';
import { Waves } from '@/components/atoms/Waves/Waves';

export const stubWidth = (isSlim: boolean): number => (isSlim ? 28 : 76);

/** Like banknotes, values differ in colour and portrait, so that the right one is found at a glance. */
function designOf(yen: number): { ground: string; line: string; stage: number; viewBox: string } {
  if (yen >= 1000) return { ground: art.gold, line: art.shine, stage: 5, viewBox: '-86 0 180 196' };
  if (yen >= 500) return { ground: art.lilac, line: colors.surface, stage: 4, viewBox: '-78 0 168 196' };
  if (yen >= 200) return { ground: art.rose, line: colors.surface, stage: 3, viewBox: '-68 18 150 178' };
  return { ground: art.sky, line: colors.surface, stage: 2, viewBox: '-62 44 130 152' };
}

export function Stub({
  yen,
  isSpent,
  isSlim,
}: {
  yen: number;
  isSpent: boolean;
  isSlim: boolean;
}): ReactNode {
  const { ground, line, stage, viewBox } = designOf(yen);
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: stubWidth(isSlim) }}>
      {isSpent ? (
        <Waves ground={colors.border} line={colors.surface} />
      ) : (
        <Waves ground={ground} line={line} />
      )}
      {!isSlim && (
        <View>
          <Svg width={68} height={84} viewBox={viewBox}>
            <G opacity={isSpent ? 0.45 : 1}>
              <Figure stage={stage} mood={isSpent ? 'sleep' : 'smile'} />
            </G>
          </Svg>
        </View>
      )}
      <View className="absolute inset-y-0 right-0">
        <Svg width={3} height="100%">
          <Line
            x1={3}
            x2={3}
            y2="100%"
            stroke={colors.surface}
            strokeWidth={5}
            strokeDasharray="0.1 9"
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}
