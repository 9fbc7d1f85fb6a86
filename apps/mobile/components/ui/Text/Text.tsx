import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { textStyle } from './Text.styles';

interface Props extends TextProps {
  variant?: NonNullable<Parameters<typeof textStyle>[0]>['variant'];
}

export function Text({ variant = 'body', className, ...props }: Props): ReactNode {
  const level = props.role === 'heading' ? { 'aria-level': 2 } : undefined;
  return (
    <NativeText
      lineBreakStrategyIOS="standard"
      className={textStyle({ variant, class: className })}
      {...level}
      {...props}
    />
  );
}
