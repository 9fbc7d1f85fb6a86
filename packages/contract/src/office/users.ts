import { z } from 'zod';
import { defineCall } from '../call';
import { cursorQuery, done, email, id, idParams, pageOf, password, timestamp } from '../fields';
import { officeUser } from './session';

export const listOfficeUsers = defineCall({
  method: 'GET',
  path: '/office/users',
  access: 'office',
  summary: "Head office's users, then the branches' sign-ins",
  reply: z.object({ items: z.array(officeUser) }),
});

export const addOfficeUser = defineCall({
  method: 'POST',
  path: '/office/users',
  access: 'office',
  summary: 'Adds a head-office user or a branch sign-in',
  // The role is never left to a default, since the wider one is the one with no branch.
  body: z.object({ email, password, storeId: id.nullable().describe('Null for head office') }),
  reply: officeUser,
  refusals: ['EMAIL_TAKEN', 'NOT_FOUND'],
});

export const setOfficePassword = defineCall({
  method: 'PUT',
  path: '/office/users/:id/password',
  access: 'office',
  summary: "Replaces a user's password, and signs them out everywhere",
  params: idParams,
  body: z.object({ password }),
  reply: done,
  refusals: ['NOT_FOUND'],
});

export const removeOfficeUser = defineCall({
  method: 'DELETE',
  path: '/office/users/:id',
  access: 'office',
  summary: 'Removes a user. Their lines in the record of changes stay',
  params: idParams,
  reply: done,
  refusals: ['NOT_FOUND', 'LAST_OFFICE_USER'],
});

const recordedChange = z.object({
  id: z.number(),
  madeAt: timestamp,
  actor: z.string(),
  action: z.string().describe('Such as `store.edit`'),
  details: z.record(z.string(), z.unknown()),
  memberId: z.string().nullable(),
  note: z.string().nullable(),
});
export type RecordedChange = z.output<typeof recordedChange>;

export const listChanges = defineCall({
  method: 'GET',
  path: '/office/changes',
  access: 'office',
  summary: 'Who changed what and when, newest first',
  query: cursorQuery,
  reply: pageOf(recordedChange),
});
