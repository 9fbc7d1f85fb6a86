import {
  changePassword,
  editMe,
  register,
  requestPasswordReset,
  resetPassword,
  signInMember,
} from '@loyalty/contract/accounts';
import { getMe } from '@loyalty/contract/owner';
import { MINUTE_MS } from '@loyalty/rules/jst';
import { afterAll, describe, expect, it } from 'vitest';
import { atOnce, tally } from '../../../test/client';
import { startMailbox } from '../../../test/mailbox';
import { useServer } from '../../../test/use-server';

const mailbox = await startMailbox();
afterAll(() => mailbox.stop());
const server = await useServer({ env: { SMTP_URL: mailbox.url, RATE_LIMIT_SCALE: '1' } });
const mailless = await useServer();

const outcome = async (call, body, token?) => (await server.call(call, { body, token })).body.code ?? 'ok';
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const form = (email) => ({ email, password: 'long-enough', nickname: '<b>x</b>', birthMonth: 7 });

async function resetForm({ email }) {
  await server.ok(requestPasswordReset, { body: { email } });
  return { email, emailCode: await mailbox.nextCode(email), password: 'a-new-password' };
}

describe('confirming an address', () => {
  it('needs the mailed code, which may be typed full-width, and mails nothing that was typed', async () => {
    const body = form('new@example.com');
    expect(await outcome(register, body)).toBe('EMAIL_UNCONFIRMED');
    const { text, raw } = await mailbox.next(body.email);
    expect(text + raw).not.toMatch(/<b>|&lt;b|text\/html/);
    const [code] = /^\d{6}/m.exec(text);

    expect(await outcome(register, { ...body, emailCode: otherThan(code) })).toBe('EMAIL_UNCONFIRMED');
    expect(await outcome(register, { ...form('other@example.com'), emailCode: code })).toBe(
      'EMAIL_UNCONFIRMED',
    );
    const emailCode = code.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]);
    expect((await server.ok(register, { body: { ...body, emailCode } })).member.nickname).toBe('<b>x</b>');
    expect(server.logLines.filter((line) => new RegExp(`\\b${code}\\b`).test(line))).toEqual([]);

    await server.ok(requestPasswordReset, { body: { email: body.email, language: 'en' } });
    expect((await mailbox.next(body.email)).text).toMatch(/^To choose a new password[^<]+$/);
  });

  it('says when the address cannot be mailed', async () => {
    expect(await outcome(register, form('bounce@example.com'))).toBe('MAIL_UNAVAILABLE');
  });

  it('mails one inbox five times an hour, whatever the +tag', async () => {
    const replies = await atOnce(8, (n) => server.call(register, { body: form(`flood+${n}@example.com`) }));
    expect(tally(replies)).toEqual({ EMAIL_UNCONFIRMED: 5, RATE_LIMITED: 3 });
    expect(mailbox.unread.splice(0)).toHaveLength(5);
  });
});

describe('a reset code', () => {
  it('works once, and ends the old password and tokens', async () => {
    const member = await server.member();
    const body = await resetForm(member);
    const replies = await atOnce(3, () => server.call(resetPassword, { body }));
    expect(tally(replies)).toEqual({ ok: 1, CODE_INCORRECT: 2 });
    await server.ok(getMe, replies.find(({ status }) => status === 200).body);
    expect(await outcome(getMe, undefined, member.token)).toBe('UNAUTHORIZED');
    expect(await outcome(signInMember, member)).toBe('BAD_CREDENTIALS');
    expect(await outcome(signInMember, body)).toBe('ok');
  });

  it.each([
    [4, 0, 'ok'],
    [5, 0, 'CODE_INCORRECT'],
    [0, 15 * MINUTE_MS - 1, 'ok'],
    [0, 15 * MINUTE_MS, 'CODE_INCORRECT'],
  ])('after %i wrong tries and %i ms: %s', async (tries, ms, expected) => {
    const body = await resetForm(await server.member());
    await atOnce(tries, () => outcome(resetPassword, { ...body, emailCode: otherThan(body.emailCode) }));
    server.advance(ms);
    expect(await outcome(resetPassword, body)).toBe(expected);
  });

  it('is asked for alike by an unknown address, which gets no mail', async () => {
    const { email } = await server.member();
    const unknown = await server.ok(requestPasswordReset, { body: { email: 'nobody@example.com' } });
    expect(await server.ok(requestPasswordReset, { body: { email } })).toEqual(unknown);
    await mailbox.next(email);
    expect(mailbox.unread).toEqual([]);
  });

  it('is unavailable without SMTP', async () => {
    const { body } = await mailless.call(requestPasswordReset, { body: { email: 'a@example.com' } });
    expect(body.code).toBe('MAIL_UNAVAILABLE');
  });
});

describe('signing in', () => {
  const guess = (email) =>
    atOnce(14, () => server.call(signInMember, { body: { email, password: 'wrong' } }));

  it('allows ten wrong passwords in 15 minutes, for known and unknown addresses alike', async () => {
    const member = await server.member();
    for (const email of [member.email, 'unknown@example.com'])
      expect(tally(await guess(email))).toEqual({ BAD_CREDENTIALS: 10, RATE_LIMITED: 4 });
    expect(await outcome(signInMember, member)).toBe('RATE_LIMITED');
    server.advance(15 * MINUTE_MS);
    for (let n = 0; n < 12; n++) expect(await outcome(signInMember, member)).toBe('ok');
  });

  it("is open again after a reset, so a stranger's guesses cannot keep the member out", async () => {
    const member = await server.member();
    await guess(member.email);
    const body = await resetForm(member);
    await server.ok(resetPassword, { body });
    expect(await outcome(signInMember, body)).toBe('ok');
  });
});

it('a password change needs the current one, and ends earlier tokens and pushes', async () => {
  const { token, password: currentPassword } = await server.member();
  const password = 'a-new-password';
  await server.ok(editMe, { token, body: { pushToken: 'a-lost-phone' } });
  expect(await outcome(changePassword, { currentPassword: 'wrong', password }, token)).toBe(
    'BAD_CREDENTIALS',
  );
  const session = await server.ok(changePassword, { token, body: { currentPassword, password } });
  expect((await server.ok(getMe, session)).member.pushToken).toBeNull();
  expect(await outcome(getMe, undefined, token)).toBe('UNAUTHORIZED');
});
