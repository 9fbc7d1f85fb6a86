// react-native-web reports a font scale of 1, and passes over `maxFontSizeMultiplier`.

const USUAL_SIZE = 16;
let scale: number | undefined;

const textScale = (): number =>
  (scale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE);

export const useTextScale = textScale;

export const growthLimit = (most: number): { zoom: number } | undefined =>
  textScale() > most ? { zoom: most / textScale() } : undefined;
