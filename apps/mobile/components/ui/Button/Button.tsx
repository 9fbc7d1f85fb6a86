import { createButton } from '@gluestack-ui/core/button/creator';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { useIsCramped } from '@/lib/cramped';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { buttonStyle, inkOf, type ButtonVariant } from './Button.styles';

const Base = createButton({ Root: Pressable, Text, Group: View, Spinner: ActivityIndicator, Icon: View });

interface Props {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  large?: boolean;
  icon?: IconName;
  /** Follows the label after a middle dot. */
  cost?: string;
  /** Shows a spinner and takes no taps. */
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button(props: Props): ReactNode {
  const { label, onPress, variant = 'solid', large, icon, cost, busy = false, disabled = false } = props;
  const isCramped = useIsCramped();
  const unavailable = disabled && !busy;
  const ink = inkOf(variant, unavailable);
  const text = cost ? `${label} · ${cost}` : label;
  return (
    <Base
      aria-label={text}
      aria-busy={busy}
      isDisabled={disabled || busy}
      onPress={() => onPress()}
      className={buttonStyle({ variant, large, unavailable, class: props.className })}
    >
      {busy && <ActivityIndicator aria-hidden size="small" color={ink} />}
      {icon && !busy && !isCramped && <Icon name={icon} size={18} color={ink} />}
      <Text variant="value" className="shrink text-center" style={{ color: ink }}>
        {text}
      </Text>
    </Base>
  );
}
