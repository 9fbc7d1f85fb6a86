import { keyedHash } from '../../platform/secret';

/** Keyed with the server's secret, since no slow hash can protect 10,000 possible values. */
export const hashPin = (secret: string, storeId: string, pin: string): string =>
  keyedHash(secret, 'pin', `${storeId}\n${pin}`);
