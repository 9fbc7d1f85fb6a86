import {
  changePassword,
  deleteMe,
  editMe,
  register,
  requestPasswordReset,
  resetPassword,
  signInMember,
} from '@loyalty/contract/accounts';
import { getMe, signInGuest } from '@loyalty/contract/owner';
import { MINUTE_MS } from '@loyalty/rules/jst';
import type { Feature } from '../../platform/feature';
import { forgetEndedCodes } from './codes';
import { deleteOwner } from './deletion';
import { grantMonthsBirthdays } from '../vouchers/gifts';
import { guestOf, tokenFor } from './guests';
import { readMe } from './me';
import { changeOwnPassword, mailResetCode, resetByCode, signIn } from './passwords';
import { editProfile } from './profile';
import { registerMember } from './register';

// Sized for a carrier's address or a branch's Wi-Fi, which many phones share.
const inTenMinutes = (max: number): { perAddress: { max: number; windowMs: number } } => ({
  perAddress: { max, windowMs: 10 * MINUTE_MS },
});

export const accounts: Feature = {
  jobs: [grantMonthsBirthdays, forgetEndedCodes],
  routes(api, context) {
    api.on(
      signInGuest,
      async ({ body, now }) => {
        const guest = await guestOf(context, body.deviceId, now);
        return { token: tokenFor(context, guest, now), ownerId: guest.ownerId };
      },
      inTenMinutes(1000),
    );
    api.on(register, ({ body, now }) => registerMember(context, body, now), inTenMinutes(200));
    api.on(signInMember, ({ body, now }) => signIn(context, body, now), inTenMinutes(600));
    api.on(
      requestPasswordReset,
      ({ body, now }) => mailResetCode(context, body, now).then(() => ({})),
      inTenMinutes(100),
    );
    api.on(resetPassword, ({ body, now }) => resetByCode(context, body, now), inTenMinutes(200));
    api.on(
      changePassword,
      ({ owner, body, now }) => changeOwnPassword(context, owner, body, now),
      inTenMinutes(100),
    );
    api.on(getMe, ({ owner, now }) => readMe(context, owner.ownerId, now));
    api.on(editMe, ({ owner, body, now }) => editProfile(context, owner.ownerId, body, now));
    api.on(deleteMe, ({ owner }) => deleteOwner(context, owner).then(() => ({})));
  },
};
