import { createInput } from '@gluestack-ui/core/input/creator';
import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { colors } from '@loyalty/theme/tokens';
import type { ReactNode, Ref } from 'react';
import { Pressable, TextInput, View, type TextInputProps } from 'react-native';
import { growthLimit } from '@/lib/textScale';
import { Icon, type IconName } from '../Icon/Icon';

const Base = createInput({ Root: View, Icon: View, Slot: Pressable, Input: TextInput });

const frameStyle = tva({
  base: 'min-h-touch flex-row items-center rounded-field border border-border bg-field data-[focus=true]:border-accent',
  variants: { invalid: { true: 'border-danger data-[focus=true]:border-danger' } },
});

export interface InputProps extends TextInputProps {
  /** The name that a screen reader says. */
  label: string;
  invalid?: boolean;
  icon?: IconName;
  /** Stands at the right, such as a button that clears the text. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Input({ label, invalid, icon, trailing, className, ref, ...props }: InputProps): ReactNode {
  return (
    <Base isInvalid={invalid} className={frameStyle({ invalid, class: className })}>
      {icon && (
        <View className="pl-3">
          <Icon name={icon} size={18} color={colors.quiet} />
        </View>
      )}
      <Base.Input
        // gluestack types the ref as the props.
        ref={ref as never}
        aria-label={label}
        placeholderTextColor={colors.quiet}
        className="min-h-touch min-w-0 flex-1 self-stretch px-3 py-2 text-[1rem] text-strong web:outline-none"
        style={props.maxFontSizeMultiplier ? growthLimit(props.maxFontSizeMultiplier) : undefined}
        {...props}
      />
      {trailing}
    </Base>
  );
}
