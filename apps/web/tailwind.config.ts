import { tailwindTheme } from '@loyalty/theme/tailwind';
import type { Config } from 'tailwindcss';

/** Gutters are in px, so that large text takes the room that they would otherwise grow into. */
const gutters = Object.fromEntries(Array.from({ length: 21 }, (_, half) => [half / 2, `${half * 2}px`]));

/** As many columns of at least this width as there is room for, so large text gets fewer. */
const fit = (width: string): string => `repeat(auto-fit, minmax(min(100%, ${width}), 1fr))`;

export default {
  content: { relative: true, files: ['./src/**/*.tsx'] },
  theme: {
    ...tailwindTheme,
    extend: {
      ...tailwindTheme.extend,
      padding: gutters,
      margin: gutters,
      gap: gutters,
      gridTemplateColumns: { 'fit-narrow': fit('8rem'), 'fit-wide': fit('18rem') },
    },
  },
  future: { hoverOnlyWhenSupported: true },
} satisfies Config;
