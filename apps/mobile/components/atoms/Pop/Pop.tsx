import type { ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const POP = {
  from: { opacity: 0, transform: [{ scale: 0.6 }] },
  '60%': { opacity: 1, transform: [{ scale: 1.06 }] },
  to: { opacity: 1, transform: [{ scale: 1 }] },
};

/** Its child pops in as it mounts. */
export function Pop({ delayMs = 0, children }: { delayMs?: number; children: ReactNode }): ReactNode {
  if (useReducedMotion()) return children;
  return (
    <Animated.View
      style={{
        animationName: POP,
        animationDuration: 380,
        animationDelay: delayMs,
        animationTimingFunction: 'ease-out',
        animationFillMode: 'backwards',
      }}
    >
      {children}
    </Animated.View>
  );
}
