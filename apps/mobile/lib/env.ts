import { Platform } from 'react-native';

export const isWeb = Platform.OS === 'web';

/** The server's address. The web build is served by the server, and calls the origin it came from. */
export const serverOrigin = (): string =>
  isWeb && !__DEV__ ? '' : (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/$/, '');
