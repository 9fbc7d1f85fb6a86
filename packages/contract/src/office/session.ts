import { z } from 'zod';
import { defineCall } from '../call';
import { email, timestamp } from '../fields';

export const officeUser = z.object({
  id: z.string(),
  email: z.string(),
  storeId: z.string().nullable().describe('Set for a branch sign-in; null for head office'),
  storeName: z.string().nullable(),
  createdAt: timestamp,
});
export type OfficeUser = z.output<typeof officeUser>;

export const signInOffice = defineCall({
  method: 'POST',
  path: '/office/login',
  access: 'public',
  summary: 'Signs in head office or a branch',
  body: z.object({ email, password: z.string().max(128) }),
  reply: z.object({ token: z.string(), user: officeUser }),
  refusals: ['BAD_CREDENTIALS'],
});

export const getOfficeUser = defineCall({
  method: 'GET',
  path: '/office/me',
  access: 'staff',
  summary: 'Who is signed in',
  reply: officeUser,
});
