import { scanReceipt } from '@loyalty/contract/receipts';
import { DAY_MS } from '@loyalty/rules/jst';
import { groupedCode } from '@loyalty/rules/receipt';
import { test } from 'vitest';
import { addTestReceipt, newReceiptCode } from '../apps/server/test/receipts';
import { field, signIn } from './support/accounts';
import { button, seesButton } from './support/app';
import { expectAccessible, sees, useStage } from './support/stage';

const { server, open } = await useStage({ env: { RATE_LIMIT_SCALE: '1' } });

async function openRank(skewers) {
  const member = await server.member();
  const code = await addTestReceipt(server, { skewers });
  await server.ok(scanReceipt, { token: member.token, body: { code } });
  const page = await open('/', { reducedMotion: 'reduce' });
  await signIn(page, member);
  await button(page, /^Rank:/).click();
  return { page, member };
}

async function enter(page, code) {
  await field(page, 'Receipt code').fill(code);
  await button(page, 'Add skewers').click();
}

test('acceptance 10: 25 skewers and a receipt of 6 make stage 2, and the receipt counts once', async () => {
  const { page } = await openRank(25);
  await sees(page, '5 more to Apprentice');
  await sees(page, '+25 skewers');
  await expectAccessible(page);

  const code = await addTestReceipt(server, { skewers: 6 });
  await button(page, 'Scan receipt').click();
  await enter(page, code);
  await sees(page, 'Your mascot grew!');
  await sees(page, /^31 skewers/);
  await page.getByRole('img', { name: 'Mascot, stage 2: Apprentice' }).waitFor();
  await expectAccessible(page);

  await button(page, 'Add another receipt').click();
  await enter(page, code);
  await sees(page, 'already used');
  await expectAccessible(page);

  await button(page, 'Back').click();
  await sees(page, '+6 skewers');
  await sees(page, '69 more to Regular');
  await button(page, 'Back').click();
  await button(page, 'Rank: Apprentice').waitFor();
});

test('a code may be typed in full-width digits with hyphens, and the top stage has no next', async () => {
  const { page } = await openRank(1000);
  await sees(page, 'You have reached the top stage!');
  const typed = groupedCode(await addTestReceipt(server, { skewers: 1 }))
    .replace(/\d/g, (digit) => '０１２３４５６７８９'[digit])
    .replaceAll(' ', '－');
  await button(page, 'Scan receipt').click();
  await enter(page, typed);
  await sees(page, 'Thanks for coming!');
  await sees(page, '1 skewer added');
  await button(page, 'Done').click();
  await sees(page, '+1 skewer');
  await sees(page, '1,001 skewers');
});

test('each refusal has its own message, and nothing is sent offline', async () => {
  const { page, member } = await openRank(1);
  await button(page, 'Scan receipt').click();
  await enter(page, '1234');
  await sees(page, 'A receipt code has 16 digits');
  await enter(page, await addTestReceipt(server, { visitedAt: server.now() - 31 * DAY_MS }));
  await sees(page, 'over 30 days old');
  await enter(page, newReceiptCode());
  await sees(page, 'Receipt not recognized');

  for (let miss = 1; miss < 10; miss++) {
    await server.call(scanReceipt, { token: member.token, body: { code: newReceiptCode() } });
  }
  await enter(page, newReceiptCode());
  await sees(page, 'Too many wrong codes. Try again in 15 min.');

  await page.context().setOffline(true);
  await sees(page, 'Connect to add a receipt');
  await seesButton(page, 'Add skewers', { disabled: true });
});

test.each(['/rank', '/rank/scan'])('a guest at %s is invited to register', async (path) => {
  const page = await open(path);
  await sees(page, '30 more to Apprentice');
  await sees(page, 'Register to raise your mascot');
  await expectAccessible(page);
  await button(page, 'Register').click();
  await page.waitForURL('**/sign-in?reason=rank');
});
