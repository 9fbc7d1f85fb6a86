import { z } from 'zod';
import { defineCall } from './call';
import { chain } from './chain';
import { line, timestamp } from './fields';

export const deviceId = line(128).min(16).describe("Random, made on the device. It is the guest's secret");

export const member = z.object({
  id: z.string(),
  authSubject: z.string().describe('The email address'),
  nickname: z.string(),
  birthMonth: z.number(),
  birthYear: z.number().nullable(),
  createdAt: timestamp,
  pointBalance: z.number(),
  skewerTotal: z.number(),
  rankStage: z.number(),
  pushToken: z.string().nullable(),
  notificationsOn: z.boolean(),
});
export type Member = z.output<typeof member>;

export const me = z.object({
  ownerId: z.string(),
  pointBalance: z.number(),
  spunToday: z.boolean(),
  nextSpinAt: timestamp.describe('The next 00:00 JST'),
  serverTime: timestamp,
  recentSpins: z
    .array(z.object({ spunOn: z.string(), segment: z.number(), points: z.number() }))
    .describe('The last seven JST days, newest first'),
  streak: z.number().describe('Days spun in a row, up to today or yesterday'),
  activeQuestCount: z.number(),
  pinLockedUntil: timestamp.nullable(),
  member: member.nullable(),
  chain,
});
export type Me = z.output<typeof me>;

export const signInGuest = defineCall({
  method: 'POST',
  path: '/auth/guest',
  access: 'public',
  summary: "A token for the device's guest, who is created on first use",
  body: z.object({ deviceId }),
  reply: z.object({ token: z.string(), ownerId: z.string() }),
});

export const getMe = defineCall({
  method: 'GET',
  path: '/me',
  access: 'owner',
  summary: "The caller's balance, spins and profile",
  reply: me,
});
