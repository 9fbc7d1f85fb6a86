import type { Position } from '@loyalty/rules/distance';
import { MINUTE_MS } from '@loyalty/rules/jst';
import * as Location from 'expo-location';
import { Linking } from 'react-native';

/** `blocked` can be undone only in the settings; `askable` by the system's own prompt. */
export type LocationAccess = 'granted' | 'askable' | 'blocked';

const FRESH_MS = 2 * MINUTE_MS;

const accessOf = ({ granted, canAskAgain }: Location.LocationPermissionResponse): LocationAccess =>
  granted ? 'granted' : canAskAgain ? 'askable' : 'blocked';

export const locationAccess = async (): Promise<LocationAccess> =>
  accessOf(await Location.getForegroundPermissionsAsync());

export const askForLocation = async (): Promise<LocationAccess> =>
  accessOf(await Location.requestForegroundPermissionsAsync());

/** Rejects when the phone cannot tell. With `mayPrompt`, Android offers to switch location on. */
export async function readPosition({ mayPrompt }: { mayPrompt: boolean }): Promise<Position> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: FRESH_MS })) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: mayPrompt,
    }));
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Null where an app cannot open them. */
export const openLocationSettings: (() => Promise<void>) | null = () => Linking.openSettings();
