import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { colors } from '@loyalty/theme/tokens';

export type ButtonVariant = 'solid' | 'outline' | 'danger' | 'link';

export const buttonStyle = tva({
  base: 'min-h-touch flex-row items-center justify-center gap-2 rounded-button px-4 py-2 active:opacity-70',
  variants: {
    variant: {
      solid: 'bg-accent',
      outline: 'border border-border bg-surface',
      danger: 'bg-danger',
      link: 'px-2',
    },
    large: { true: 'min-h-[52px]' },
    unavailable: { true: '' },
  },
  compoundVariants: [
    { variant: ['solid', 'danger'], unavailable: true, class: 'bg-accent-disabled' },
    { variant: ['outline', 'link'], unavailable: true, class: 'opacity-50' },
  ],
});

export function inkOf(variant: ButtonVariant, unavailable: boolean): string {
  const isFilled = variant === 'solid' || variant === 'danger';
  return isFilled && !unavailable ? colors.surface : colors.accent.DEFAULT;
}
