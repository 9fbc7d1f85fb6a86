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
  onPress?: () => void;
}

const FRAME = 'flex-row items-center gap-2.5 rounded-button px-3 py-2.5';

/** A tinted banner of one message. */
export function Notice({ message, icon = 'info', tone = 'blue', onPress }: Props): ReactNode {
  const { fill, ink } = colors[tone];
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
    <Touchable onPress={onPress} className={FRAME} style={{ backgroundColor: fill }}>
      {content}
    </Touchable>
  ) : (
    <View role="status" className={FRAME} style={{ backgroundColor: fill }}>
      {content}
    </View>
  );
}
