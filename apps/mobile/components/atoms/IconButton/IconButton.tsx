import type { ReactNode } from 'react';
import { Icon, type IconName } from '@/components/ui/Icon/Icon';
import { Touchable } from '@/components/ui/Touchable/Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, disabled }: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      className={`items-center justify-center ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}
