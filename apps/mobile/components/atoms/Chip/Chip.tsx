import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text/Text';
import { Touchable } from '@/components/ui/Touchable/Touchable';

const pillStyle = tva({
  base: 'items-center rounded-pill border border-border bg-surface px-3.5 py-1.5',
  variants: { selected: { true: 'border-accent bg-accent-tint' }, snug: { true: 'px-0' } },
});

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** For a grid, whose cell sets the width. */
  snug?: boolean;
  /** A radio is one of a set, whose container has the role `radiogroup`. */
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, selected, onPress, snug, role = 'radio' }: Props): ReactNode {
  return (
    <Touchable role={role} aria-checked={selected} onPress={onPress} className="justify-center py-1">
      <View className={pillStyle({ selected, snug })}>
        <Text variant="label" className={selected ? 'font-semibold text-accent' : undefined}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
