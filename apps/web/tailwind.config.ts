import { tailwindTheme } from '@loyalty/theme/tailwind';
import type { Config } from 'tailwindcss';

export default {
  content: { relative: true, files: ['./src/**/*.tsx'] },
  theme: tailwindTheme,
  future: { hoverOnlyWhenSupported: true },
} satisfies Config;
