import type { CallReply } from '@loyalty/contract/call';
import type { OfficeUser, signInOffice } from '@loyalty/contract/office/session';
import { createContext, use, useSyncExternalStore } from 'react';
import { signCallsWith } from '@/api/client';
import { queryClient, reloadAll } from '@/api/hooks';

// Kept across restarts, since a branch's tablet stays on the day sheet all week.
const STORAGE_KEY = 'office-session';

/** The user outlasts the token, so that the same person can sign in again and carry on. */
interface Session {
  userId: string | null;
  token: string | null;
}
const SIGNED_OUT: Session = { userId: null, token: null };

const read = (): Session => JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null') ?? SIGNED_OUT;

function keep(next: Session): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(next));
  // The browser tells only the other tabs.
  dispatchEvent(new StorageEvent('storage'));
}

export const startSession = ({ user, token }: CallReply<typeof signInOffice>): void =>
  keep({ userId: user.id, token });

export const signOut = (): void => keep(SIGNED_OUT);

signCallsWith({ token: () => read().token, replaceToken: (token) => keep({ ...read(), token }) });

let shown = read();

function onSessionChange(notify: () => void): () => void {
  function changed(): void {
    const before = shown;
    shown = read();
    if (shown.userId !== before.userId) queryClient.clear();
    else if (shown.token && !before.token) void reloadAll();
    notify();
  }
  addEventListener('storage', changed);
  return () => removeEventListener('storage', changed);
}

export const useSession = (): Session => useSyncExternalStore(onSessionChange, () => shown);

export const OfficeUserContext = createContext<OfficeUser | null>(null);

/** Who is signed in. A user with a `storeId` is that branch's sign-in. */
export const useOfficeUser = (): OfficeUser => use(OfficeUserContext)!;
