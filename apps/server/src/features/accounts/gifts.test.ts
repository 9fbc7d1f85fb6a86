import { deleteMe, editMe } from '@loyalty/contract/accounts';
import { getMe } from '@loyalty/contract/owner';
import { listVouchers } from '@loyalty/contract/vouchers';
import { beforeEach, expect, it } from 'vitest';
import { atOnce } from '../../../test/client';
import { storeWithPin, tryRedeem } from '../../../test/redemptions';
import { useServer } from '../../../test/use-server';

const server = await useServer();
const store = await storeWithPin(server);
beforeEach(() => server.setTime('2027-01-06T12:00:00+09:00'));

const giftsOf = ({ ownerId }, source) =>
  server.sql('select id from vouchers where owner_id = $1 and source = $2', [ownerId, source]);
const counts = async (member) => ({
  welcome: (await giftsOf(member, 'welcome')).length,
  birthday: (await giftsOf(member, 'birthday')).length,
});

it('a January birthday voucher works on the 31st at 23:59, and not at 00:00', async () => {
  const [early, late] = await atOnce(2, () => server.member({ birthMonth: 1 }));
  const use = async (member) =>
    tryRedeem(server, member, store, { voucher: (await giftsOf(member, 'birthday'))[0] });
  server.setTime('2027-01-31T23:59:59+09:00');
  expect((await use(early)).status).toBe(200);
  server.setTime('2027-02-01T00:00:00+09:00');
  expect((await use(late)).body.code).toBe('EXPIRED');
});

it("comes on the 1st in Japan's time, once, whether by the job or by opening the app", async () => {
  const [opens, staysAway] = await atOnce(2, () => server.member({ birthMonth: 3 }));
  server.setTime('2027-02-28T23:59:59+09:00');
  await Promise.all([server.runJobs(), server.ok(getMe, opens)]);
  expect(await counts(opens)).toEqual({ welcome: 1, birthday: 0 });

  server.setTime('2027-03-01T00:00:00+09:00');
  const replies = await atOnce(10, (n) => server.ok(n % 2 ? listVouchers : getMe, { token: opens.token }));
  for (const { items } of replies.filter((_, n) => n % 2))
    expect(items.map(({ source }) => source)).toContain('birthday');
  server.setTime('2027-03-01T04:00:00+09:00');
  await server.runJobs();
  for (const member of [opens, staysAway]) expect(await counts(member)).toEqual({ welcome: 1, birthday: 1 });

  server.setTime('2028-03-01T04:00:00+09:00');
  await server.runJobs();
  expect(await counts(staysAway)).toEqual({ welcome: 1, birthday: 2 });
});

it('changing the birth month brings no second voucher in a year', async () => {
  const member = await server.member({ birthMonth: 1 });
  server.setTime('2027-02-02T12:00:00+09:00');
  await server.ok(editMe, { token: member.token, body: { birthMonth: 2 } });
  expect(await counts(member)).toEqual({ welcome: 1, birthday: 1 });
});

it('deleting and registering again brings no second gift, with a +tag either', async () => {
  let member = await server.member({ email: 'again@example.com', birthMonth: 1 });
  expect(await counts(member)).toEqual({ welcome: 1, birthday: 1 });
  for (const email of ['again@example.com', 'again+2@example.com']) {
    await server.ok(deleteMe, member);
    member = await server.member({ email, birthMonth: 1 });
    expect(await counts(member)).toEqual({ welcome: 0, birthday: 0 });
  }
  server.setTime('2029-01-01T04:00:00+09:00');
  await server.runJobs();
  expect(await counts(member)).toEqual({ welcome: 0, birthday: 1 });
});
