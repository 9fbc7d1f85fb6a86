import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say the message. */
export const announce = (message: string): void => AccessibilityInfo.announceForAccessibility(message);

export const isScreenReaderOn = (): Promise<boolean> => AccessibilityInfo.isScreenReaderEnabled();
