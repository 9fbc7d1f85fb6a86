import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Input, type InputProps } from '@/components/ui/Input/Input';
import { Text } from '@/components/ui/Text/Text';

interface Props extends Omit<InputProps, 'invalid'> {
  error?: string;
  /** Shown in the error's place while there is none. */
  hint?: string;
}

export function FieldNote({ error, hint }: Pick<Props, 'error' | 'hint'>): ReactNode {
  return (
    <Text variant="meta" aria-live="polite" className={error ? 'min-h-4 text-danger' : 'min-h-4'}>
      {error ?? hint}
    </Text>
  );
}

export function Field({ error, hint, ...input }: Props): ReactNode {
  return (
    <View className="gap-1">
      <Text variant="label" aria-hidden>
        {input.label}
      </Text>
      <Input invalid={Boolean(error)} accessibilityHint={error ?? hint} {...input} />
      <FieldNote error={error} hint={hint} />
    </View>
  );
}
