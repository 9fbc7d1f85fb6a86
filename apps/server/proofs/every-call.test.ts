import type { Call } from '@loyalty/contract/call';
import { addNews } from '@loyalty/contract/office/news';
import { describe, expect, test } from 'vitest';
import { FEATURES } from '../src/features/all';
import { audit } from '../src/operations/audit';
import { PIN } from '../test/redemptions';
import { becomeRegular, HOLDINGS_SQL, openForBusiness } from '../test/regular';
import { branchSignIn } from '../test/reservations';
import { SEED, seededDice } from '../test/seeded';
import { addTestStore } from '../test/stores';
import { useServer } from '../test/use-server';
import { malformedInputs, plausibleInput } from './hostile-input';

const PER_FIELD = Number(process.env.BAD_VALUES ?? 4);

const server = await useServer();
const calls: Call[] = [];
for (const feature of FEATURES) feature.routes({ on: (call) => void calls.push(call) }, server.context);
const named = (some: Call[]) => some.map((call) => [`${call.method} ${call.path}`, call] as const);

const business = await openForBusiness(server.ok, await server.officeToken(), server.now());
const stranger = await becomeRegular(server.ok, business, server.now());
const branch = await branchSignIn(server, (await addTestStore(server)).id);
const news = await server.ok(addNews, {
  token: business.officeToken,
  body: { category: 'menu', title: '新', body: '串' },
});
const unusedVoucher = stranger.holds.won.find((id) => !stranger.holds.used.includes(id));
const strangersData = [
  stranger.ownerId,
  stranger.email,
  stranger.nickname,
  stranger.phone,
  ...stranger.holds.won,
];

// Fresh for each call, since one of the calls deletes its caller.
const callers = async () => ({
  nobody: undefined,
  forger: `${stranger.token.slice(0, -6)}AAAAAA`,
  guest: (await server.guest()).token,
  member: (await server.member({ points: 100 })).token,
  branch: branch.token,
  office: business.officeToken,
  till: business.tillKey,
});
const ADMITTED = {
  public: ['nobody'],
  owner: ['guest', 'member'],
  member: ['member'],
  office: ['office'],
  staff: ['branch', 'office'],
  till: ['till'],
};

/** Real values, and the stranger's wherever an id is asked for, so that calls get past validation. */
function inputFor({ path }: Call) {
  const ids = {
    '/members/': stranger.ownerId,
    '/vouchers/': unusedVoucher,
    '/reservations/:id': stranger.booking.reservation.id,
    '/quests/': business.quest.id,
    '/news/': news.id,
  };
  const { store } = business;
  return {
    ...{
      id: Object.entries(ids).find(([part]) => path.includes(part))?.[1] ?? store.id,
      voucherId: stranger.holds.used[0],
    },
    ...{
      storeId: store.id,
      store: store.code,
      code: path.includes('receipts') ? '1'.repeat(16) : store.code,
      pin: PIN,
    },
    ...{
      email: 'someone@example.com',
      password: 'long-enough',
      currentPassword: 'long-enough',
      emailCode: '123456',
    },
    ...{
      deviceId: 'a-device-of-some-kind',
      phone: '09011112222',
      endsAt: '2027-02-01T00:00:00Z',
      hours: '17:00-23:00',
    },
    ...{ address: '東京都新宿区見本1', lat: 35.6, lng: 139.7 },
  };
}

test('the calls tried here are all that the server offers', async () => {
  const { paths } = await (await fetch(`${server.origin}/api/openapi.json`)).json();
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(calls.length);
  expect(
    calls
      .filter(({ path, access }) => path.startsWith('/office') && !['office', 'staff'].includes(access))
      .map(({ path }) => path),
  ).toEqual(['/office/login']);
});

test.each(named(calls.filter(({ access }) => access !== 'public')))(
  '%s turns away every wrong caller',
  async (_, call) => {
    for (const [role, token] of Object.entries(await callers())) {
      if (ADMITTED[call.access].includes(role)) continue;
      const { status, body } = await server.call(call, { ...plausibleInput(call, inputFor(call)), token });
      expect([401, 403], role).toContain(status);
      expect(['UNAUTHORIZED', 'FORBIDDEN', 'MEMBERS_ONLY'], role).toContain(body.code);
    }
  },
);

async function tryMalformed(call: Call, role: string) {
  const token = (await callers())[role];
  const base = plausibleInput(call, inputFor(call));
  // A dice of its own makes one call's inputs the same when it is run alone.
  const malformed = [...malformedInputs(call, base, seededDice(SEED + calls.indexOf(call)), PER_FIELD)];
  for (const sent of [...malformed, base]) {
    const { status, body, bytes } = await server.call(call, { ...sent, token });
    const asked = JSON.stringify(sent).slice(0, 400);
    expect.soft(status, asked).toBeLessThan(500);
    if (status >= 400) expect.soft(body.code, asked).toMatch(/^[A-Z_]+$/);
    if (role !== 'office')
      expect
        .soft(
          strangersData.filter((secret) => bytes.includes(secret)),
          asked,
        )
        .toEqual([]);
    // Otherwise the other fields' faults would hide behind this one.
    if (sent === base && !call.upload)
      expect.soft(body.code, `${asked} ${body.message}`).not.toBe('INVALID_INPUT');
  }
}

describe(`malformed input (SEED=${SEED})`, () => {
  test.each(named(calls.filter(({ access }) => access !== 'office')))(
    '%s neither fails nor leaks',
    async (_, call) => {
      for (const role of ADMITTED[call.access].filter((name) => name !== 'office'))
        await tryMalformed(call, role);
    },
  );

  test("none of that touched the stranger's holdings", async () => {
    expect(await server.sql(HOLDINGS_SQL)).toContainEqual({ email: stranger.email, holds: stranger.holds });
    expect(await server.sql('select state from reservations where phone = $1', [stranger.phone])).toEqual([
      { state: 'booked' },
    ]);
  });

  test.each(named(calls.filter(({ access }) => ADMITTED[access].includes('office'))))(
    '%s does not fail for head office',
    (_, call) => tryMalformed(call, 'office'),
  );

  test('the books still add up, and the log holds nothing private', async () => {
    expect(
      (await audit(server.context.db, server.now())).filter(({ rule }) => !rule.includes('seats')),
    ).toEqual([]);
    const { email, password, phone, token, deviceId, code, nickname, booking } = stranger;
    const secrets = [
      email,
      password,
      phone,
      token,
      deviceId,
      code,
      nickname,
      booking.manageToken,
      business.tillKey,
    ];
    const log = server.logLines.join('');
    expect(log).toContain('/api/vouchers/:id/redeem');
    expect(
      [...secrets, business.officeToken, `"${PIN}"`, '@example.com', '09011112222'].filter((secret) =>
        log.includes(secret),
      ),
    ).toEqual([]);
  });
});
