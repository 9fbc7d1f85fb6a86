import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { colors, type Tone } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon/Icon';
import { Text } from '@/components/ui/Text/Text';

interface Props {
  label: string;
  /** Grey without one. */
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export function Badge({ label, tone, icon, className }: Props): ReactNode {
  const { fill, ink } = tone ? colors[tone] : { fill: colors.divider, ink: colors.label };
  return (
    <View
      className={cn('max-w-full flex-row items-center gap-1 self-start rounded-pill px-2.5 py-1', className)}
      style={{ backgroundColor: fill }}
    >
      {icon && <Icon name={icon} size={12} color={ink} />}
      <Text className="shrink text-xs font-semibold" style={{ color: ink }}>
        {label}
      </Text>
    </View>
  );
}
