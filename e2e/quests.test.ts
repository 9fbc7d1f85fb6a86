import { scanReceipt } from '@loyalty/contract/receipts';
import { spinRoulette } from '@loyalty/contract/roulette';
import { DAY_MS, HOUR_MS, toIso } from '@loyalty/rules/jst';
import { beforeEach, expect, test } from 'vitest';
import { addTestQuest, addTestReceipt } from '../apps/server/test/receipts';
import { signIn } from './support/accounts';
import { balanceOnHome, button, seesButton } from './support/app';
import { expectAccessible, sees, useStage } from './support/stage';

const { server, open } = await useStage();

// A month apiece, so that no test meets another's quests.
let month = 0;
beforeEach(() => server.setTime(`2027-0${++month}-06T12:00:00+09:00`));

async function openAs(member) {
  const page = await open('/', { reducedMotion: 'reduce' });
  await signIn(page, member);
  return page;
}

/** A member who has cleared a quest worth 20 points, which ends in an hour. */
async function winner() {
  const endsAt = toIso(server.now() + HOUR_MS);
  await addTestQuest(server, {
    title: 'Drop in',
    conditionType: 'visits',
    target: 1,
    rewardPoints: 20,
    endsAt,
  });
  const member = await server.member();
  await server.ok(scanReceipt, { token: member.token, body: { code: await addTestReceipt(server) } });
  return member;
}

test('acceptance 11: a spin on the third day brings Claim, and claiming adds the reward', async () => {
  await addTestQuest(server);
  const member = await server.member();
  for (let day = 0; day < 2; day++) {
    await server.ok(spinRoulette, { token: member.token });
    server.advance(DAY_MS);
  }
  const page = await openAs(member);
  await button(page, 'Quests 1 active').click();
  await sees(page, 'Spin the roulette on 3 days');
  await sees(page, '2 / 3');
  expect(await button(page, 'Claim').count()).toBe(0);

  await button(page, 'Back').click();
  await button(page, "Spin today's roulette").click();
  await button(page, 'Spin').click();
  await seesButton(page, 'Come back tomorrow', { disabled: true });
  await button(page, 'Back').click();
  const [{ spun }] = await server.sql('select sum(points)::int as spun from spins where owner_id = $1', [
    member.ownerId,
  ]);
  await balanceOnHome(page, spun);

  await button(page, 'Quests 1 active Claim 5 pt').click();
  await seesButton(page, 'Claim', { disabled: false });
  await expectAccessible(page);
  await button(page, 'Claim').click();
  await sees(page, 'You earned 5 points!');
  await sees(page, 'Claimed');
  expect(await button(page, 'Claim').count()).toBe(0);
  await button(page, 'Back').click();
  await balanceOnHome(page, spun + 5);
  await button(page, 'Quests 1 active').waitFor();
});

test('a guest reads each kind of quest, and is invited to register', async () => {
  const endsAt = '2027-02-11T00:00:00+09:00';
  for (const conditionType of ['spinDays', 'draws', 'skewers', 'visits']) {
    await addTestQuest(server, { title: conditionType, conditionType, target: 4, endsAt });
  }
  const page = await open('/quests');
  await sees(page, 'Spin the roulette on 4 days');
  await sees(page, 'Play the draw 4 times');
  await sees(page, 'Eat 4 skewers');
  await sees(page, 'Visit 4 times');
  await sees(page, 'Until Wed, Feb 10, 2027 23:59');
  await expectAccessible(page);

  await sees(page, 'Register to take on quests');
  await button(page, 'Register').click();
  await page.waitForURL('**/sign-in?reason=quests');
});

test('a cleared quest can be claimed in the week after its end, but not offline', async () => {
  const member = await winner();
  server.advance(6 * DAY_MS);
  const page = await openAs(member);
  await button(page, /^Quests/).click();
  await sees(page, /^Ended\. Claim by Sat, Mar 13, 2027/);

  await page.context().setOffline(true);
  await sees(page, 'Connect to claim');
  await seesButton(page, 'Claim', { disabled: true });
  await page.context().setOffline(false);
  await button(page, 'Claim').click();
  await sees(page, 'No quests right now');
  await button(page, 'Back').click();
  await balanceOnHome(page, 20);
});

test('a claim whose answer is lost is paid once', async () => {
  const page = await openAs(await winner());
  await page.route('**/api/quests/*/claim', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await button(page, /^Quests/).click();
  await button(page, 'Claim').click();
  await sees(page, 'Something went wrong, try again');
  await sees(page, 'Claimed');
  await button(page, 'Back').click();
  await balanceOnHome(page, 20);
});

test("a member's relaunch shows the waiting reward from the saved copy, and makes only three calls", async () => {
  await addTestQuest(server, { target: 1 });
  const member = await server.member();
  await server.ok(spinRoulette, { token: member.token });
  const page = await openAs(member);
  const waiting = button(page, /^Quests.*Claim 5 pt/);
  await waiting.waitFor();
  await page.waitForFunction(() => localStorage.getItem('cache')?.includes('rewardPoints'));

  const calls = [];
  page.on('request', (request) => calls.push(new URL(request.url()).pathname));
  await page.reload({ waitUntil: 'networkidle' });
  await waiting.waitFor();
  expect(calls.filter((path) => path.startsWith('/api/')).sort()).toEqual([
    '/api/me',
    '/api/news',
    '/api/vouchers',
  ]);
});
