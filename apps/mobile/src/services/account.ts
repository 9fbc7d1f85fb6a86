import {
  changePassword,
  deleteMe,
  editMe,
  register,
  requestPasswordReset,
  resetPassword,
  signInMember,
  type MemberSession,
} from '@loyalty/contract/accounts';
import type { Call, CallInput } from '@loyalty/contract/call';
import { getMe, type Member } from '@loyalty/contract/owner';
import { send, TIMEOUT_MS } from '@/api/http';
import { isRefusal } from '@/api/Refusal';
import { request } from '@/api/request';

export type BodyOf<C extends Call> = CallInput<C> extends { body: infer Body } ? Body : never;
export type Credentials = BodyOf<typeof signInMember>;

export const postSignIn = (body: Credentials): Promise<MemberSession> => request(signInMember, { body });

/** If an earlier try went through unanswered, the address is taken and the same password signs in. */
export async function postRegistration(
  body: BodyOf<typeof register>,
): Promise<MemberSession & { isNew: boolean }> {
  try {
    return { ...(await request(register, { body })), isNew: true };
  } catch (error) {
    if (!isRefusal(error, 'EMAIL_TAKEN')) throw error;
    const session = await postSignIn({ email: body.email, password: body.password }).catch((failure) => {
      throw isRefusal(failure, 'BAD_CREDENTIALS') ? error : failure;
    });
    return { ...session, isNew: false };
  }
}

export const postResetRequest = (body: BodyOf<typeof requestPasswordReset>): Promise<unknown> =>
  request(requestPasswordReset, { body });

/** A code works once, so if an earlier try went through unanswered, the new password signs in. */
export const postReset = (body: BodyOf<typeof resetPassword>): Promise<MemberSession> =>
  request(resetPassword, { body }).catch((error: unknown) => {
    if (!isRefusal(error, 'CODE_INCORRECT')) throw error;
    return postSignIn({ email: body.email, password: body.password }).catch(() => Promise.reject(error));
  });

export const putPassword = (body: BodyOf<typeof changePassword>): Promise<MemberSession> =>
  request(changePassword, { body });

export const patchMe = (body: BodyOf<typeof editMe>): Promise<Member> => request(editMe, { body });

/** When no answer comes, the token tells what happened: it ends with the account. */
export async function deleteMember(token: string): Promise<void> {
  try {
    await request(deleteMe);
  } catch (error) {
    if (isRefusal(error)) throw error;
    const outcome = await send(getMe, { token, deadline: Date.now() + TIMEOUT_MS / 3 }).catch(
      (e: unknown) => e,
    );
    if (!isRefusal(outcome, 'UNAUTHORIZED')) throw error;
  }
}
