import { jst } from '@loyalty/rules/jst';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { defineCall } from './call';
import { digits, done, email, line, mailLanguage, password } from './fields';
import { deviceId, member } from './owner';

const NICKNAME_MAX = 20;
export const CODE_LENGTH = 6;
export const CODE_MINUTES = 15;

const REORDERS_OR_BREAKS_LINE = /[\u061c\u200e\u200f\u2028-\u202e\u2066-\u2069]/;
const VISIBLE = /[^\s\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;

// The longest emoji takes 15 code units. Hermes has no Intl.Segmenter, hence the library.
const nickname = line(NICKNAME_MAX * 16)
  .refine((name) => !REORDERS_OR_BREAKS_LINE.test(name), 'Control characters are not allowed')
  .refine(
    (name) => VISIBLE.test(name) && countGraphemes(name) <= NICKNAME_MAX,
    `Must be 1 to ${NICKNAME_MAX} characters`,
  );

const birthYear = z.int().min(1900).describe('Not in the future');

export const profile = z.object({
  nickname,
  birthMonth: z.int().min(1).max(12),
  birthYear: birthYear.nullish(),
});

/** A call's schema knows no clock, so the form and the server each bring the server's time to this. */
export const birthYearAt = (now: number): typeof profile.shape.birthYear =>
  birthYear.max(jst(now).year()).nullish();

export const profileAt = (now: number): typeof profile => profile.extend({ birthYear: birthYearAt(now) });

const mailCode = digits(CODE_LENGTH);
/** Not held to the rules for a new password, so that a wrong one is always told the same thing. */
const typedPassword = z.string().min(1).max(128);

const memberSession = z.object({ token: z.string(), member });
export type MemberSession = z.output<typeof memberSession>;

export const register = defineCall({
  method: 'POST',
  path: '/auth/register',
  access: 'public',
  summary: "Creates a member, who takes over what the device's guest holds",
  body: z.object({
    email,
    password,
    ...profile.shape,
    deviceId: deviceId.nullish(),
    points: z.unknown().optional().describe('Ignored: the server moves what it holds for the guest'),
    voucherIds: z.unknown().optional().describe('Ignored, as `points` is'),
    emailCode: mailCode
      .nullish()
      .describe('On a server that sends mail, a request without it mails one and gets EMAIL_UNCONFIRMED'),
    language: mailLanguage,
  }),
  reply: memberSession,
  refusals: ['EMAIL_TAKEN', 'EMAIL_UNCONFIRMED', 'MAIL_UNAVAILABLE'],
});

export const signInMember = defineCall({
  method: 'POST',
  path: '/auth/login',
  access: 'public',
  summary: "Signs in a member. Nothing of the device's guest is merged",
  body: z.object({ email, password: typedPassword }),
  reply: memberSession,
  refusals: ['BAD_CREDENTIALS'],
});

export const requestPasswordReset = defineCall({
  method: 'POST',
  path: '/auth/reset-code',
  access: 'public',
  summary: 'Mails a reset code if the address has an account, and answers alike if not',
  body: z.object({ email, language: mailLanguage }),
  reply: done,
  refusals: ['MAIL_UNAVAILABLE'],
});

export const resetPassword = defineCall({
  method: 'POST',
  path: '/auth/reset',
  access: 'public',
  summary: 'Sets a new password by a mailed code, ends all earlier tokens and signs in',
  body: z.object({ email, emailCode: mailCode, password }),
  reply: memberSession,
  refusals: ['CODE_INCORRECT'],
});

export const changePassword = defineCall({
  method: 'PUT',
  path: '/me/password',
  access: 'member',
  summary: 'Changes the password and ends all earlier tokens',
  body: z.object({ currentPassword: typedPassword, password }),
  reply: memberSession,
  refusals: ['BAD_CREDENTIALS'],
});

export const editMe = defineCall({
  method: 'PATCH',
  path: '/me',
  access: 'member',
  summary: 'Changes the given fields of the profile',
  body: profile.extend({ notificationsOn: z.boolean(), pushToken: line(1000).min(1).nullable() }).partial(),
  reply: member,
});

export const deleteMe = defineCall({
  method: 'DELETE',
  path: '/me',
  access: 'owner',
  summary: 'Deletes the caller and every record of them',
  reply: done,
});
