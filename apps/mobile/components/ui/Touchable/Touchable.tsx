import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** Anything tappable that is not a `Button`: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ className, ...props }: PressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={cn('min-h-touch min-w-touch active:opacity-60', className)}
      {...props}
    />
  );
}
