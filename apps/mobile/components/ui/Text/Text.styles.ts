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
