import type { OfficeUser } from '@loyalty/contract/office/session';
import { createContext, use, useSyncExternalStore } from 'react';
import { signCallsWith } from '@/api/client';
import { queryClient } from '@/api/hooks';

// Kept across restarts, since a branch's tablet stays on the day sheet all week.
const STORAGE_KEY = 'office-token';

const token = (): string | null => localStorage.getItem(STORAGE_KEY);

export function replaceToken(next: string | null): void {
  if (next) localStorage.setItem(STORAGE_KEY, next);
  else localStorage.removeItem(STORAGE_KEY);
  // The browser tells only the other tabs.
  dispatchEvent(new StorageEvent('storage'));
}

signCallsWith({ token, replaceToken });

function onTokenChange(notify: () => void): () => void {
  const changed = (): void => {
    if (!token()) queryClient.clear();
    notify();
  };
  addEventListener('storage', changed);
  return () => removeEventListener('storage', changed);
}

export const useIsSignedIn = (): boolean => useSyncExternalStore(onTokenChange, () => token() !== null);

export const OfficeUserContext = createContext<OfficeUser | null>(null);

/** Who is signed in. A user with a `storeId` is that branch's sign-in. */
export const useOfficeUser = (): OfficeUser => use(OfficeUserContext)!;
