import { colors, type Tone } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon/Icon';
import { Text } from '@/components/ui/Text/Text';
import { Touchable } from '@/components/ui/Touchable/Touchable';

interface Props {
  message: string;
  icon?: IconName;
  tone?: Tone;
  /** From edge to edge of the screen. */
  isWide?: boolean;
  onPress?: () => void;
}

/** A tinted banner of one message. */
export function Notice({ message, icon = 'info', tone = 'blue', isWide, onPress }: Props): ReactNode {
  const { fill, ink } = colors[tone];
  const frame = `flex-row items-center gap-2.5 py-2.5 ${isWide ? 'px-4' : 'rounded-button px-3'}`;
  const content = (
    <>
      <Icon name={icon} size={18} color={ink} />
      <Text variant="label" className="flex-1" style={{ color: ink }}>
        {message}
      </Text>
      {onPress && <Icon name="chevron-right" size={18} color={ink} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} className={frame} style={{ backgroundColor: fill }}>
      {content}
    </Touchable>
  ) : (
    <View role="status" className={frame} style={{ backgroundColor: fill }}>
      {content}
    </View>
  );
}
