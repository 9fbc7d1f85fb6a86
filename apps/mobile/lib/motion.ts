import { AccessibilityInfo } from 'react-native';
import { isScreenReaderOn } from './announce';

/** People who asked for less motion, or who use a screen reader, get a result without the show. */
export async function wantsShow(): Promise<boolean> {
  const settings = await Promise.all([AccessibilityInfo.isReduceMotionEnabled(), isScreenReaderOn()]);
  return !settings.includes(true);
}
