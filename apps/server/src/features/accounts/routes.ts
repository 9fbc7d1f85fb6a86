import { getMe, signInGuest } from '@loyalty/contract/owner';
import { MINUTE_MS } from '@loyalty/rules/jst';
import type { Feature } from '../../platform/feature';
import { guestOf, tokenFor } from './guests';
import { readMe } from './me';

export const accounts: Feature = {
  routes(api, context) {
    api.on(
      signInGuest,
      async ({ body, now }) => {
        const guest = await guestOf(context, body.deviceId, now);
        return { token: tokenFor(context, guest, now), ownerId: guest.ownerId };
      },
      { perAddress: { max: 1000, windowMs: 10 * MINUTE_MS } },
    );
    api.on(getMe, ({ owner, now }) => readMe(context, owner.ownerId, now));
  },
};
