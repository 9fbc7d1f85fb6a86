import type { Position } from '@loyalty/rules/distance';
import { plainDigits } from '@loyalty/rules/text';
import { colors } from '@loyalty/theme/tokens';
import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

// Each rejects when the device has nothing to open it with.

export const openPage = (url: string): Promise<unknown> =>
  openBrowserAsync(url, { controlsColor: colors.accent.DEFAULT, windowFeatures: { noopener: true } });

export const dial = (phone: string): Promise<unknown> =>
  openURL(`tel:${plainDigits(phone).replace(/[^\d+]/g, '')}`);

/** Hands over the destination alone. The maps app works out where the diner is by itself. */
export function openDirections({ lat, lng, name }: Position & { name: string }): Promise<unknown> {
  const spot = `${lat},${lng}`;
  if (Platform.OS === 'ios') return openURL(`https://maps.apple.com/?daddr=${spot}`);
  if (Platform.OS === 'android') {
    // A bracket would end the label early.
    return openURL(`geo:${spot}?q=${spot}(${encodeURIComponent(name.replace(/[()]/g, ' ').trim())})`);
  }
  return openPage(`https://www.google.com/maps/dir/?api=1&destination=${spot}`);
}
