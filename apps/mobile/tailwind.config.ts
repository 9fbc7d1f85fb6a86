import { tailwindTheme } from '@loyalty/theme/tailwind';
import nativewind from 'nativewind/preset';
import defaultTheme from 'tailwindcss/defaultTheme';

// In pixels, so that a browser's larger text leaves the gutters alone, as a phone's does.
const spacing = Object.fromEntries(
  Object.entries(defaultTheme.spacing).map(([step, size]) => [
    step,
    size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
  ]),
);

export default {
  content: ['./{app,components,src}/**/*.{ts,tsx}'],
  presets: [nativewind],
  darkMode: 'class',
  theme: { ...tailwindTheme, spacing },
};
