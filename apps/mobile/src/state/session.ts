import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { secrets, storage } from '@/lib/storage';

export const GUEST = 'guest';

/** `revoked`: the password was changed, or the account deleted, somewhere else. */
type Lapse = 'expired' | 'revoked';

interface Session {
  /** The guest's secret. It stays through sign-in, so the guest's holdings are there after sign-out. */
  deviceId: string;
  guestToken: string | null;
  member: { id: string; token: string } | null;
  /** Why the member's session ended, until they have been asked to sign in again. */
  lapse: Lapse | null;
}

export const useSession = create<Session>(() => ({
  deviceId: '',
  guestToken: null,
  member: null,
  lapse: null,
}));

const ownerOf = (session: Session): string => session.member?.id ?? GUEST;

/** Whose holdings the app shows: the member's id, or `GUEST`. */
export const currentOwner = (): string => ownerOf(useSession.getState());
export const useOwner = (): string => useSession(ownerOf);
export const useIsMember = (): boolean => useOwner() !== GUEST;

/** Rejects if storage cannot be read, since a new device id would then overwrite the guest's own. */
export async function restoreSession(): Promise<void> {
  const [savedDeviceId, guestToken, memberId] = await Promise.all([
    storage.getItem('deviceId'),
    storage.getItem('guestToken'),
    storage.getItem('memberId'),
  ]);
  const deviceId = savedDeviceId ?? randomUUID();
  if (!savedDeviceId) await storage.setItem('deviceId', deviceId);

  // iOS keeps the keychain through a reinstall, so a token counts only beside its member's id.
  // Android restores storage from a backup without the keystore, which then cannot be read.
  const token = memberId ? await secrets.getItem('memberToken').catch(() => null) : null;
  const member = memberId && token ? { id: memberId, token } : null;
  useSession.setState({ deviceId, guestToken, member, lapse: memberId && !member ? 'expired' : null });
  if (!member) await eraseMember();
}

export async function saveGuestToken(guestToken: string | null): Promise<void> {
  useSession.setState({ guestToken });
  await (guestToken ? storage.setItem('guestToken', guestToken) : storage.removeItem('guestToken'));
}

/** Starts a member's session, or gives it a newer token. */
export async function saveMember(id: string, token: string): Promise<void> {
  useSession.setState({ member: { id, token }, lapse: null });
  await Promise.all([secrets.setItem('memberToken', token), storage.setItem('memberId', id)]);
}

async function eraseMember(): Promise<void> {
  await Promise.all([storage.removeItem('memberId'), secrets.removeItem('memberToken')]);
}

/** Unanswered actions' keys stay, for when the same member signs in again after an expiry. */
export async function endMemberSession(lapse: Lapse | null): Promise<void> {
  if (!useSession.getState().member) return;
  useSession.setState({ member: null, lapse });
  await eraseMember();
}

export const acknowledgeLapse = (): void => useSession.setState({ lapse: null });
