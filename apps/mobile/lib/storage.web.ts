import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceId } from '@loyalty/contract/owner';
import type { KeyValues } from './storage';

// `/?device=<id>` opens this tab alone as that guest. The tab then keeps everything in its
// sessionStorage, so a link can never replace the guest or the member that the browser holds.
const address = new URL(location.href);
const linkedDevice = deviceId.safeParse(address.searchParams.get('device')).data;
if (linkedDevice) {
  if (sessionStorage.getItem('deviceId') !== linkedDevice) sessionStorage.clear();
  sessionStorage.setItem('deviceId', linkedDevice);
  address.searchParams.delete('device');
  history.replaceState(null, '', address);
}

const tabStorage: KeyValues = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

export const storage: KeyValues = sessionStorage.getItem('deviceId') ? tabStorage : AsyncStorage;

/** A browser has no keychain. */
export const secrets: KeyValues = storage;
