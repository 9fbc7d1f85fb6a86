import { PIN_DIGITS } from '@loyalty/rules/redemption';
import { colors } from '@loyalty/theme/tokens';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon/Icon';
import { Text } from '@/components/ui/Text/Text';
import { Touchable } from '@/components/ui/Touchable/Touchable';
import { announce } from '@/lib/announce';
import { haptics } from '@/lib/haptics';

const DIGIT_ROWS = ['123', '456', '789'];
const KEY = 'flex-1 items-center justify-center rounded-button';

interface Props {
  /** Takes no keys, and shows a full row of dots. */
  busy: boolean;
  disabled: boolean;
  onComplete: (pin: string) => void;
}

/** No text input is involved, so no keyboard learns the PIN and nothing offers to save it. */
export function Keypad({ busy, disabled, onComplete }: Props): ReactNode {
  const { t } = useTranslation();
  // Two fast taps can both come before the next render.
  const typed = useRef('');
  const [count, setCount] = useState(0);
  const isOff = busy || disabled;
  const progress = (entered: number): string => t('redeem.entered', { entered, digits: PIN_DIGITS });

  /** Null erases. */
  function press(digit: string | null): void {
    haptics.tap();
    const pin = digit === null ? typed.current.slice(0, -1) : typed.current + digit;
    const isComplete = pin.length === PIN_DIGITS;
    typed.current = isComplete ? '' : pin;
    setCount(typed.current.length);
    if (isComplete) onComplete(pin);
    else announce(progress(pin.length));
  }

  const digitKey = (digit: string): ReactNode => (
    <Touchable
      key={digit}
      aria-label={digit}
      disabled={isOff}
      onPress={() => press(digit)}
      className={`${KEY} bg-page`}
    >
      <Text variant="title" className="font-semibold">
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <View className="grow-[2] gap-1.5">
      <View accessible role="img" aria-label={progress(count)} className="flex-row justify-center gap-5 pb-2">
        {Array.from({ length: PIN_DIGITS }, (_, index) => (
          <View
            key={index}
            className={`size-[16px] rounded-pill border-2 border-accent ${busy || index < count ? 'bg-accent' : 'bg-surface'}`}
          />
        ))}
      </View>
      <View className="grow gap-1.5" style={{ opacity: isOff ? 0.45 : 1 }}>
        {DIGIT_ROWS.map((row) => (
          <View key={row} className="grow flex-row gap-1.5">
            {[...row].map(digitKey)}
          </View>
        ))}
        <View className="grow flex-row gap-1.5">
          <View className="flex-1" />
          {digitKey('0')}
          <Touchable
            aria-label={t('redeem.erase')}
            disabled={isOff}
            onPress={() => press(null)}
            className={KEY}
          >
            <Icon name="delete" size={26} color={colors.label} />
          </Touchable>
        </View>
      </View>
    </View>
  );
}
