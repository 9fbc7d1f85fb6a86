import { colors } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Bar from 'react-native-progress/Bar';

interface Props {
  value: number;
  max: number;
  label: string;
  color?: string;
}

export function ProgressBar({ value, max, label, color = colors.accent.mid }: Props): ReactNode {
  const reached = Math.min(value, max);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={reached}
    >
      <Bar
        progress={reached / max}
        width={null}
        height={8}
        borderWidth={0}
        borderRadius={4}
        color={color}
        unfilledColor={colors.accent.tint}
      />
    </View>
  );
}
