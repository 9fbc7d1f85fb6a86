import type { Call, CallInput, CallReply } from '@loyalty/contract/call';
import { signInGuest } from '@loyalty/contract/owner';
import { jwtDecode } from 'jwt-decode';
import { serverNow } from '@/src/state/clock';
import { currentOwner, endMemberSession, saveGuestToken, saveMember, useSession } from '@/src/state/session';
import { send, TIMEOUT_MS } from './http';
import { isRefusal } from './Refusal';

type Input<C extends Call> = CallInput<C> & (C extends { keyed: true } ? { key: string } : unknown);
type Sending = Parameters<typeof send>[1];

const hasExpired = (token: string): boolean => (jwtDecode(token).exp ?? Infinity) * 1000 <= serverNow();

let guestSignIn: Promise<string> | undefined;

/** Calls that find no token at the same moment share one sign-in. */
function newGuestToken(deadline: number): Promise<string> {
  guestSignIn ??= send(signInGuest, { body: { deviceId: useSession.getState().deviceId }, deadline })
    .then(async ({ reply }) => {
      await saveGuestToken(reply.token);
      return reply.token;
    })
    .finally(() => (guestSignIn = undefined));
  return guestSignIn;
}

async function sendAsGuest<C extends Call>(call: C, sending: Sending): Promise<CallReply<C>> {
  const { guestToken } = useSession.getState();
  if (guestToken && !hasExpired(guestToken)) {
    try {
      const { reply, renewedToken } = await send(call, { ...sending, token: guestToken });
      if (renewedToken) await saveGuestToken(renewedToken);
      return reply;
    } catch (error) {
      if (!isRefusal(error, 'UNAUTHORIZED')) throw error;
    }
  }
  return (await send(call, { ...sending, token: await newGuestToken(sending.deadline) })).reply;
}

async function sendAsMember<C extends Call>(
  call: C,
  sending: Sending,
  { id, token }: { id: string; token: string },
): Promise<CallReply<C>> {
  // A late answer about an earlier token must not end, or bring back, a session.
  const isCurrent = (): boolean => useSession.getState().member?.token === token;
  try {
    const { reply, renewedToken } = await send(call, { ...sending, token });
    if (renewedToken && isCurrent()) await saveMember(id, renewedToken);
    return reply;
  } catch (error) {
    // Only the server ends a session, since the phone's clock may have jumped. The expiry tells why.
    if (isRefusal(error, 'UNAUTHORIZED') && isCurrent()) {
      await endMemberSession(hasExpired(token) ? 'expired' : 'revoked');
    }
    throw error;
  }
}

/** Makes a call of the contract as the current owner. Throws a `Refusal` when the server says no. */
export async function request<C extends Call>(
  call: C,
  ...[input]: unknown extends Input<C> ? [] : [input: Input<C>]
): Promise<CallReply<C>> {
  const sending: Sending = { ...(input as object), deadline: Date.now() + TIMEOUT_MS };
  if (call.access === 'public') return (await send(call, sending)).reply;

  const owner = currentOwner();
  const { member } = useSession.getState();
  const reply = await (member ? sendAsMember(call, sending, member) : sendAsGuest(call, sending));
  if (currentOwner() !== owner) throw new Error('The reply is for an owner who has since left.');
  return reply;
}
