import { getOfficeUser, signInOffice } from '@loyalty/contract/office/session';
import {
  addOfficeUser,
  listChanges,
  listOfficeUsers,
  removeOfficeUser,
  setOfficePassword,
} from '@loyalty/contract/office/users';
import { MINUTE_MS } from '@loyalty/rules/jst';
import type { Feature } from '../../platform/feature';
import { addUser, removeUser, setPassword } from './edit-users';
import { readChanges } from './record';
import { signIn } from './sign-in';
import { findOfficeUser, listUsers } from './users';

export const office: Feature = {
  routes(api, context) {
    api.on(signInOffice, ({ body, now }) => signIn(context, body, now), {
      perAddress: { max: 120, windowMs: MINUTE_MS },
    });
    api.on(getOfficeUser, ({ staff }) => findOfficeUser(context.db, staff.userId));
    api.on(listOfficeUsers, async () => ({ items: await listUsers(context.db) }));
    api.on(addOfficeUser, ({ author, body }) => addUser(context, author, body));
    api.on(setOfficePassword, ({ author, params, body }) =>
      setPassword(context, author, params.id, body.password).then(() => ({})),
    );
    api.on(removeOfficeUser, ({ author, params }) => removeUser(context, author, params.id).then(() => ({})));
    api.on(listChanges, ({ query }) => readChanges(context.db, query.cursor));
  },
};
