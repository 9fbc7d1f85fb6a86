import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

/** One pulsing block. Its classes give it the size of what it stands for. */
export function Skeleton({ className }: { className: string }): ReactNode {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.45, { duration: 700 }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={pulse}>
      <View className={cn('rounded-skeleton bg-border', className)} />
    </Animated.View>
  );
}
