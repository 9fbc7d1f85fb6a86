import { tva } from '@gluestack-ui/utils/nativewind-utils';

export const textStyle = tva({
  base: 'text-strong',
  variants: {
    variant: {
      display: 'text-3xl font-bold',
      title: 'text-2xl font-bold',
      heading: 'text-xl font-bold',
      subheading: 'text-lg font-bold',
      body: 'text-base',
      name: 'text-base font-medium',
      value: 'text-base font-semibold',
      row: 'text-sm',
      paragraph: 'text-sm leading-6 text-label web:break-normal',
      label: 'text-sm font-medium text-label',
      quiet: 'text-sm text-quiet',
      meta: 'text-xs text-quiet',
      caption: 'text-xs font-semibold uppercase tracking-wide text-quiet',
    },
  },
});

export type TextVariant = NonNullable<NonNullable<Parameters<typeof textStyle>[0]>['variant']>;

/** Text that is large already grows less with the reader's setting, as a phone's own headings do. */
export const MOST_GROWTH: Partial<Record<TextVariant | 'bar', number>> = {
  display: 1.4,
  title: 1.5,
  heading: 1.7,
  subheading: 1.8,
  bar: 1.4,
};
