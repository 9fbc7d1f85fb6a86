import type { CallReply } from '@loyalty/contract/call';
import type { OfficeUser, signInOffice } from '@loyalty/contract/office/session';
import { createContext, use, useSyncExternalStore } from 'react';
import { signCallsWith } from '@/api/client';
import { queryClient, reloadAll } from '@/api/hooks';

// Kept across restarts, since a branch's tablet stays on the day sheet all week.
const TOKEN_KEY = 'office-token';
// It outlasts the token, so that the same person can sign in again and carry on.
const USER_KEY = 'office-user';

const token = (): string | null => localStorage.getItem(TOKEN_KEY);
const userId = (): string | null => localStorage.getItem(USER_KEY);

function keep(entries: Record<string, string | null>): void {
  for (const [key, value] of Object.entries(entries)) {
    if (value) localStorage.setItem(key, value);
    else localStorage.removeItem(key);
  }
  // The browser tells only the other tabs.
  dispatchEvent(new StorageEvent('storage'));
}

export const startSession = (session: CallReply<typeof signInOffice>): void =>
  keep({ [USER_KEY]: session.user.id, [TOKEN_KEY]: session.token });

export const signOut = (): void => keep({ [USER_KEY]: null, [TOKEN_KEY]: null });

signCallsWith({ token, replaceToken: (next) => keep({ [TOKEN_KEY]: next }) });

const read = (): { userId: string | null; hasToken: boolean } => ({
  userId: userId(),
  hasToken: token() !== null,
});
let session = read();

function onSessionChange(notify: () => void): () => void {
  function changed(): void {
    const before = session;
    session = read();
    if (session.userId !== before.userId) queryClient.clear();
    else if (session.hasToken && !before.hasToken) void reloadAll();
    notify();
  }
  addEventListener('storage', changed);
  return () => removeEventListener('storage', changed);
}

export const useSession = (): typeof session => useSyncExternalStore(onSessionChange, () => session);

export const OfficeUserContext = createContext<OfficeUser | null>(null);

/** Who is signed in. A user with a `storeId` is that branch's sign-in. */
export const useOfficeUser = (): OfficeUser => use(OfficeUserContext)!;
