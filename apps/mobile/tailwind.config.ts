import { tailwindTheme } from '@loyalty/theme/tailwind';
import nativewind from 'nativewind/preset';

export default {
  content: ['./{app,components,src}/**/*.{ts,tsx}'],
  presets: [nativewind],
  darkMode: 'class',
  theme: tailwindTheme,
};
