import { dropOwnersKeys } from '@/src/state/actionKeys';
import {
  acknowledgeLapse,
  currentOwner,
  endMemberSession,
  GUEST,
  saveGuestToken,
  saveMember,
} from '@/src/state/session';
import { useOwnStamp } from '@/src/state/stamp';
import { forgetOwnersChanges, handOverChanges } from '@/src/state/unsentFavorites';
import { cacheKeys } from './cache/cacheKeys';
import { queryClient } from './cache/queryClient';

/** `guestMerged` is true after registration, which moved the guest's holdings and ended its token. */
export async function enterMember(
  { token, member }: { token: string; member: { id: string } },
  { guestMerged }: { guestMerged: boolean },
): Promise<void> {
  await saveMember(member.id, token);
  const guestsCache = { queryKey: cacheKeys.owner(GUEST) };
  if (!guestMerged) return queryClient.invalidateQueries({ ...guestsCache, refetchType: 'none' });
  queryClient.removeQueries(guestsCache);
  await Promise.all([saveGuestToken(null), dropOwnersKeys(GUEST), handOverChanges(GUEST, member.id)]);
}

/** Needs no network. The member's cache goes, and the guest's shows again. */
export async function leaveMember(owner = currentOwner()): Promise<void> {
  if (owner === GUEST) return;
  await Promise.all([
    endMemberSession(null),
    dropOwnersKeys(owner),
    forgetOwnersChanges(owner),
    useOwnStamp.setState({ voucherId: null }),
  ]);
  // A call may have met an ended token first, and whoever leaves on purpose needs no prompt.
  acknowledgeLapse();
}
