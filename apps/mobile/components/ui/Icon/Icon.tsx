import Feather from '@expo/vector-icons/Feather';
import { colors } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the control around it carries the name. */
export function Icon({ name, size = 20, color = colors.accent.DEFAULT }: Props): ReactNode {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Feather name={name} size={size} color={color} style={{ lineHeight: size }} />
    </View>
  );
}
