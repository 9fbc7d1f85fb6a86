import { useWindowDimensions, type TextStyle } from 'react-native';

/** How much larger than usual the reader wants text. */
export const useTextScale = (): number => useWindowDimensions().fontScale;

/** Holds text to its `maxFontSizeMultiplier`, which a phone does by itself. */
export const growthLimit = (_most: number): TextStyle | undefined => undefined;
