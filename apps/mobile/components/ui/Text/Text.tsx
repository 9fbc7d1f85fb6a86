import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { growthLimit } from '@/lib/textScale';
import { MOST_GROWTH, textStyle, type TextVariant } from './Text.styles';

const IsInBar = createContext(false);

/** Around what stays in place while the rest scrolls. Its text grows less, so that the rest keeps room. */
export const BarText = ({ children }: { children: ReactNode }): ReactNode => (
  <IsInBar value>{children}</IsInBar>
);

interface Props extends TextProps {
  variant?: TextVariant;
}

export function Text({
  variant = 'body',
  className,
  style,
  maxFontSizeMultiplier,
  ...props
}: Props): ReactNode {
  const isInBar = use(IsInBar);
  const most = maxFontSizeMultiplier ?? MOST_GROWTH[isInBar ? 'bar' : variant];
  const limit = most && growthLimit(most);
  const level = props.role === 'heading' ? { 'aria-level': 2 } : undefined;
  return (
    <NativeText
      lineBreakStrategyIOS="standard"
      maxFontSizeMultiplier={most}
      className={textStyle({ variant, class: className })}
      // Not an array: on the web, NativeWind would keep adding each render's classes to it.
      style={limit ? StyleSheet.flatten([style, limit]) : style}
      {...level}
      {...props}
    />
  );
}
