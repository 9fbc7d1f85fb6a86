import type { Position } from '@loyalty/rules/distance';
import type { LocationAccess } from './location';

// expo-location's web side calls a refusal askable, and accepts a position of any age.

const ACCESS: Record<PermissionState, LocationAccess> = {
  granted: 'granted',
  prompt: 'askable',
  denied: 'blocked',
};

// Safari goes on saying "prompt" after a visitor has allowed it.
let wasAllowed = false;

export async function locationAccess(): Promise<LocationAccess> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' && wasAllowed ? 'granted' : ACCESS[state];
}

export const readPosition = (): Promise<Position> =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      reject,
      { maximumAge: 30_000, timeout: 15_000 },
    ),
  );

/** A browser asks when the position is first read. */
export async function askForLocation(): Promise<LocationAccess> {
  wasAllowed = await readPosition().then(
    () => true,
    (error: GeolocationPositionError) => error.code !== error.PERMISSION_DENIED,
  );
  return wasAllowed ? 'granted' : 'blocked';
}

export const openLocationSettings = null;
