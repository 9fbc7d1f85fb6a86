import { useWindowDimensions } from 'react-native';
import { useTextScale } from './textScale';

const LEAST_WIDTH_AT_USUAL_TEXT = 260;

/** Text is so large for this screen that what stands beside it should move above it, or go. */
export const useIsCramped = (): boolean =>
  useWindowDimensions().width / useTextScale() < LEAST_WIDTH_AT_USUAL_TEXT;
