import { changePassword } from '@loyalty/contract/accounts';
import { playDraw } from '@loyalty/contract/draw';
import { getMe } from '@loyalty/contract/owner';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { field, fillRegistration, signIn } from './support/accounts';
import { balanceOnHome, button, loseNextReply, openTab } from './support/app';
import { expectAccessible, sees, useStage } from './support/stage';

const { server, open } = await useStage();
const newAddress = () => `${randomUUID()}@example.com`;

async function guestWithVoucher() {
  const guest = await server.guest({ points: 25 });
  server.rig(0, 0);
  return { ...guest, voucher: (await server.ok(playDraw, guest)).voucher };
}

async function myPageOf(member, path = '/') {
  const page = await open(path);
  await signIn(page, member);
  await openTab(page, 'My Page');
  await sees(page, member.email);
  return page;
}

const inDialog = (page, name) => page.getByRole('dialog').getByRole('button', { name, exact: true });
const stored = (page) => page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));

test('a guest who tries to use a voucher registers, and keeps it and 15 points', async () => {
  const { deviceId, voucher } = await guestWithVoucher();
  const page = await open(`/vouchers/${voucher.id}?device=${deviceId}`);
  await button(page, 'Use at store').click();
  await sees(page, 'Register to use vouchers in store');
  await button(page, 'Next').click();
  await sees(page, 'Enter a valid email address');
  await expectAccessible(page);

  await fillRegistration(page, newAddress());
  await expectAccessible(page);
  await button(page, 'Finish registering').click();
  await sees(page, 'Welcome, <b>x</b>! A ¥500 voucher is yours.');
  await button(page, 'Use at store').waitFor();
  expect(page.url()).toContain(voucher.id);

  await button(page, 'Back').click();
  await openTab(page, 'Home');
  await balanceOnHome(page, 15);
  await openTab(page, 'Vouchers');
  await sees(page, 'Draw prize');
  await sees(page, /Welcome (gift|voucher)/i);
});

test('a registration whose reply is lost signs in on the next try, with nothing lost', async () => {
  const page = await open(`/sign-in?device=${(await guestWithVoucher()).deviceId}`);
  await fillRegistration(page, newAddress());
  await loseNextReply(page, '/auth/register');
  await button(page, 'Finish registering').click();
  await sees(page, 'Something went wrong, try again');
  await button(page, 'Finish registering').click();
  await balanceOnHome(page, 15);

  await openTab(page, 'My Page');
  await button(page, 'Sign out').click();
  await inDialog(page, 'Sign out').click();
  await openTab(page, 'Home');
  await balanceOnHome(page, 0);
});

test("someone else's address is refused beside its field, and leaving typed text asks first", async () => {
  const page = await open('/sign-in');
  await fillRegistration(page, (await server.member()).email);
  await button(page, 'Finish registering').click();
  await sees(page, 'This address already has an account');
  await button(page, 'Back').click();
  await inDialog(page, 'Leave').click();
  await balanceOnHome(page, 0);
});

test("signing out offline leaves nothing of the member, and shows the guest's points again", async () => {
  const member = await server.member({ points: 77, nickname: 'ひみつ' });
  const page = await open(`/?device=${(await server.guest({ points: 6 })).deviceId}`);
  await balanceOnHome(page, 6);
  await expect.poll(() => stored(page)).toContain('pointBalance');
  await signIn(page, member);
  await balanceOnHome(page, 77);
  await openTab(page, 'Vouchers');
  await openTab(page, 'My Page');
  await sees(page, member.email);
  await expect.poll(() => stored(page)).toContain(member.email);

  await page.context().setOffline(true);
  await button(page, 'Sign out').click();
  await inDialog(page, 'Sign out').click();
  await sees(page, "You're browsing as a guest");
  await openTab(page, 'Home');
  await balanceOnHome(page, 6);
  const traces = new RegExp(`${member.ownerId}|${member.email}|ひみつ|memberToken`);
  await expect.poll(() => stored(page)).not.toMatch(traces);
  expect(await page.content()).not.toMatch(traces);
});

test('an ended session asks for sign-in, and loses nothing', async () => {
  const member = await server.member({ points: 33 });
  const page = await myPageOf(member);
  const password = 'changed-elsewhere';
  await server.ok(changePassword, {
    token: member.token,
    body: { currentPassword: member.password, password },
  });
  await page.goto('/');
  await sees(page, 'perhaps because the password was changed');
  await inDialog(page, 'Sign in').click();
  await field(page, 'Email').fill(member.email);
  await field(page, 'Password').fill(member.password);
  await button(page, 'Sign in').click();
  await sees(page, 'Email or password is wrong');
  await expectAccessible(page);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await balanceOnHome(page, 33);
});

test('My Page edits the profile, notifications, password and language', async () => {
  const member = await server.member();
  const page = await myPageOf(member);
  await expectAccessible(page);
  await button(page, 'Edit profile').click();
  await field(page, 'Nickname').fill('ねぎま');
  await field(page, 'Birth year (optional)').fill('１９９０');
  await page.route('**/api/me', (route) => route.abort(), { times: 1 });
  await button(page, 'Save').click();
  await sees(page, 'Something went wrong, try again');
  await button(page, 'Save').click();
  await sees(page, 'Jul 1990');

  const saved = async () => (await server.ok(getMe, { token: member.token })).member;
  const { notificationsOn } = await saved();
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await expect
    .poll(saved)
    .toMatchObject({ nickname: 'ねぎま', birthYear: 1990, notificationsOn: !notificationsOn });

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(member.password);
  await field(page, 'New password').fill('a-new-password');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await sees(page, 'Password changed');

  await page.getByRole('radio', { name: '日本語' }).click();
  await sees(page, 'ねぎま さん');
  await page.reload();
  await sees(page, '1990年7月');
  await button(page, /プライバシー|個人情報/).click();
  await sees(page, '登録済みのレシート番号');
  await expectAccessible(page);
});

test('deleting in the app asks first, and finishes even if the reply is lost', async () => {
  const member = await server.member();
  const page = await myPageOf(member);
  await button(page, 'Delete account').click();
  await sees(page, 'Three things stay');
  await inDialog(page, 'Cancel').click();
  await server.ok(getMe, { token: member.token });

  await button(page, 'Delete account').click();
  await loseNextReply(page, '/me');
  await inDialog(page, 'Delete').click();
  await sees(page, 'Your account has been deleted');
  await sees(page, "You're browsing as a guest");
  expect(await server.sql('select from owners where id = $1', [member.ownerId])).toEqual([]);
  await expect.poll(() => stored(page)).not.toContain(member.ownerId);
});

test('the web page deletes an account, and stores nothing', async () => {
  const member = await server.member({ nickname: '<b>x</b>' });
  const page = await open('/account/delete');
  await field(page, 'Email').fill(member.email);
  await field(page, 'Password').fill(member.password);
  await expectAccessible(page);
  await button(page, 'Continue').click();
  await sees(page, '<b>x</b>');
  await expectAccessible(page);
  expect(await stored(page)).toBe('[{},{}]');

  await loseNextReply(page, '/me');
  await button(page, 'Delete my account').click();
  await sees(page, 'Something went wrong, try again');
  await button(page, 'Delete my account').click();
  await sees(page, 'Your account has been deleted');
  expect(await server.sql('select from owners where id = $1', [member.ownerId])).toEqual([]);
});
