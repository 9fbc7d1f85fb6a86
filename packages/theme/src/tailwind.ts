import { colors, radii, TOUCH_TARGET } from './tokens';

const px = (value: number): string => `${value}px`;

/** Replaces Tailwind's palette, so that a colour outside the tokens has no class. */
export const tailwindTheme = {
  colors: { transparent: 'transparent', ...colors },
  extend: {
    borderColor: { DEFAULT: colors.border },
    borderRadius: Object.fromEntries(Object.entries(radii).map(([name, value]) => [name, px(value)])),
    spacing: { touch: px(TOUCH_TARGET) },
  },
};
