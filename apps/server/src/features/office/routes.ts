import { getOfficeUser, signInOffice } from '@loyalty/contract/office/session';
import { MINUTE_MS } from '@loyalty/rules/jst';
import type { Feature } from '../../platform/feature';
import { signIn } from './sign-in';
import { findOfficeUser } from './users';

export const office: Feature = {
  routes(api, context) {
    api.on(signInOffice, ({ body, now }) => signIn(context, body, now), {
      perAddress: { max: 120, windowMs: MINUTE_MS },
    });
    api.on(getOfficeUser, ({ staff }) => findOfficeUser(context.db, staff.userId));
  },
};
