import { art } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';

const PAPERS = [art.gold, art.vermilion, art.mint, art.rose, art.sky, art.flame];

/** Evenly scattered numbers from 0 to 1, the same on every render. */
const scatter = (index: number, stride: number): number => (index * stride) % 1;

/** One fall of paper over its parent. */
export function Confetti({ pieces }: { pieces: number }): ReactNode {
  const { height } = useWindowDimensions();
  const falls = [-1, 1].map((side) => ({
    from: { transform: [{ translateY: 0 }, { translateX: 0 }, { rotate: '0deg' }] },
    to: {
      transform: [{ translateY: height + 40 }, { translateX: side * 40 }, { rotate: `${side * 600}deg` }],
    },
  }));
  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden" style={{ pointerEvents: 'none' }}>
      {Array.from({ length: pieces }, (_, index) => (
        <Animated.View
          key={index}
          style={{
            position: 'absolute',
            top: -20,
            left: `${scatter(index + 1, 0.618) * 100}%`,
            width: 7,
            height: 13,
            borderRadius: 2,
            backgroundColor: PAPERS[index % PAPERS.length],
            animationName: falls[index % 2],
            animationDuration: 1800 + scatter(index, 0.414) * 1400,
            animationDelay: scatter(index, 0.732) * pieces * 25,
            animationTimingFunction: 'ease-in',
            animationFillMode: 'forwards',
          }}
        />
      ))}
    </View>
  );
}
