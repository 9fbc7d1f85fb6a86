import type {
  changePassword,
  editMe,
  MemberSession,
  register,
  resetPassword,
} from '@loyalty/contract/accounts';
import { formatYen, type Language } from '@loyalty/rules/format';
import { MINUTE_MS, toMs } from '@loyalty/rules/jst';
import { onlineManager } from '@tanstack/react-query';
import i18next, { t } from 'i18next';
import { isRefusal } from '@/api/Refusal';
import { push } from '@/lib/push';
import {
  deleteMember,
  patchMe,
  postRegistration,
  postReset,
  postResetRequest,
  postSignIn,
  putPassword,
  type BodyOf,
  type Credentials,
} from '@/src/services/account';
import { fetchMe } from '@/src/services/me';
import { fetchVouchers } from '@/src/services/vouchers';
import { serverNow } from '@/src/state/clock';
import { useRegistration } from '@/src/state/registration';
import { currentOwner, saveMember, useSession } from '@/src/state/session';
import { notify } from '@/src/state/toast';
import { enterMember, leaveMember } from './memberSession';
import { sendFavoritesNow } from './useFavorites';
import { refetchHoldings } from './useKeyedAction';
import { updateMe } from './useMe';

const CLOCK_SLACK_MS = MINUTE_MS;

/** Names the gift only if there is one: an address that has had an account gets none. */
async function welcome(nickname: string): Promise<string> {
  const held = await fetchVouchers().catch(() => null);
  const gift = held?.items.find(({ source }) => source === 'welcome');
  if (!gift) return t('account.welcome', { nickname });
  return t('account.welcomeGift', {
    nickname,
    value: formatYen(gift.faceValueYen, i18next.language as Language),
  });
}

async function enter(session: MemberSession, isNew = false): Promise<void> {
  const { createdAt, nickname } = session.member;
  const { unansweredSince } = useRegistration.getState();
  const guestMerged =
    isNew || (unansweredSince !== null && toMs(createdAt) >= unansweredSince - CLOCK_SLACK_MS);
  await enterMember(session, { guestMerged });
  await useRegistration.setState({ unansweredSince: null });
  notify(guestMerged ? await welcome(nickname) : t('account.welcomeBack', { nickname }));
}

export const signIn = async (credentials: Credentials): Promise<void> => enter(await postSignIn(credentials));

export const askForResetCode = postResetRequest;

export const signInByReset = async (form: BodyOf<typeof resetPassword>): Promise<void> =>
  enter(await postReset(form));

export async function registerGuest(form: BodyOf<typeof register>): Promise<void> {
  const before = useRegistration.getState();
  await useRegistration.setState({ unansweredSince: before.unansweredSince ?? serverNow() });
  try {
    const { isNew, ...session } = await postRegistration({
      ...form,
      deviceId: useSession.getState().deviceId,
    });
    await useRegistration.setState(before);
    await enter(session, isNew);
  } catch (error) {
    if (isRefusal(error)) await useRegistration.setState(before);
    throw error;
  }
}

export async function saveProfile(changes: BodyOf<typeof editMe>): Promise<void> {
  const member = await patchMe(changes);
  updateMe(() => ({ member }));
  // A new birth month may have brought its voucher.
  if (changes.birthMonth) void refetchHoldings();
}

/** A token that cannot be sent now is sent at the next launch. */
export const sendPushToken = (): Promise<void> =>
  push
    .register()
    .then((pushToken) => (pushToken ? saveProfile({ pushToken }) : undefined))
    .catch(() => {});

export async function savePassword(form: BodyOf<typeof changePassword>): Promise<void> {
  const { token, member } = await putPassword(form);
  await saveMember(member.id, token);
  // The server has dropped the push token with the other phones' sessions.
  if (member.notificationsOn) void sendPushToken();
}

/** The server holds one token for a member, and another phone's must stay. */
async function withdrawPushToken(): Promise<void> {
  const held = (await fetchMe()).member?.pushToken;
  if (held && held === (await push.register())) await patchMe({ pushToken: null });
}

/** Settles up with the server if it can be reached, and signs out either way. */
export async function signOut(): Promise<void> {
  const owner = currentOwner();
  if (onlineManager.isOnline()) await Promise.allSettled([sendFavoritesNow(), withdrawPushToken()]);
  await leaveMember(owner);
}

export async function deleteAccount(): Promise<void> {
  const { member } = useSession.getState();
  if (!member) return;
  await deleteMember(member.token);
  await leaveMember(member.id);
}
