import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { register, signInMember } from '@loyalty/contract/accounts';
import { getChain, getHealth } from '@loyalty/contract/chain';
import { getMe, signInGuest } from '@loyalty/contract/owner';
import { expect, onTestFinished, test } from 'vitest';
import { atOnce, tally } from '../../../test/client';
import { POSTGRES_URL } from '../../../test/databases';
import { databaseForTest, serverForTest } from '../../../test/use-database';

const newGuest = (server, from: string) =>
  server.call(signInGuest, { body: { deviceId: randomUUID() }, headers: { 'x-forwarded-for': from } });

test('successes and refusals carry the security headers', async () => {
  const server = await serverForTest();
  const page = await fetch(`${server.origin}/nowhere`);
  for (const { headers } of [await server.call(getChain), await server.call(getMe), page]) {
    expect(headers.get('content-security-policy')).toContain('frame-ancestors');
    expect(headers.get('strict-transport-security')).toContain('max-age=');
    expect(headers.get('x-content-type-options')).toBe('nosniff');
  }
  expect(page.headers.get('content-security-policy')).toContain("script-src 'self';");
  // A booking's address is its secret.
  expect(page.headers.get('referrer-policy')).toBe('no-referrer');
});

test('guests and registrations are limited per address, whatever X-Forwarded-For claims', async () => {
  const server = await serverForTest({ env: { RATE_LIMIT_SCALE: '0.01' } });
  const guests = await atOnce(12, (index) => newGuest(server, `192.0.2.${index}`));
  expect(tally(guests)).toEqual({ ok: 10, RATE_LIMITED: 2 });
  expect(Number(guests.find(({ status }) => status === 429).headers.get('retry-after'))).toBeGreaterThan(0);

  const form = { password: 'member-password', nickname: 'たろう', birthMonth: 7 };
  const members = await atOnce(3, (index) =>
    server.call(register, { body: { ...form, email: `m${index}@example.com` } }),
  );
  expect(tally(members)).toEqual({ ok: 2, RATE_LIMITED: 1 });
});

test('calls with a bad token count towards the general limit', async () => {
  const server = await serverForTest({ env: { RATE_LIMIT_SCALE: '0.001' } });
  expect(tally(await atOnce(15, () => server.call(getMe, { token: 'bad' })))).toEqual({
    UNAUTHORIZED: 12,
    RATE_LIMITED: 3,
  });
});

test('with TRUST_PROXY, the address that the proxy added is the one limited', async () => {
  const server = await serverForTest({ env: { RATE_LIMIT_SCALE: '0.002', TRUST_PROXY: '127.0.0.1' } });
  expect(tally(await atOnce(4, (index) => newGuest(server, `192.0.2.${index}`)))).toEqual({ ok: 4 });
  const spoofed = await atOnce(4, (index) => newGuest(server, `192.0.2.${index}, 198.51.100.7`));
  expect(tally(spoofed)).toEqual({ ok: 2, RATE_LIMITED: 2 });
});

test("a failed query's log line does not quote the row", async () => {
  const server = await serverForTest();
  await server.sql(`alter table members add constraint expected_by_this_test check (birth_month <> 7)`);
  const body = {
    email: 'private@example.com',
    password: 'member-password',
    nickname: 'ひみつ',
    birthMonth: 7,
  };
  expect((await server.call(register, { body })).body).toEqual({
    code: 'SERVER_ERROR',
    message: 'Something went wrong, try again',
  });
  const log = server.logLines.join('');
  expect(log).toContain('expected_by_this_test');
  expect(log).not.toMatch(/private@|member-password|ひみつ|argon2/);
});

test.runIf(POSTGRES_URL)('the sign-in limit holds across processes', async () => {
  const env = { ...(await databaseForTest()), RATE_LIMIT_SCALE: '1' };
  const servers = await atOnce(2, () => serverForTest({ env }));
  const body = { email: 'someone@example.com', password: 'wrong-password' };
  const replies = await atOnce(14, (index) => servers[index % 2].call(signInMember, { body }));
  expect(tally(replies)).toEqual({ BAD_CREDENTIALS: 10, RATE_LIMITED: 4 });
});

test.runIf(POSTGRES_URL)('health notices a database that hangs or is gone, and that it is back', async () => {
  const env = await databaseForTest();
  const url = new URL(env.DATABASE_URL);
  const target = { host: url.hostname, port: Number(url.port) };
  const sockets: Socket[] = [];
  const relay = createServer((near) => {
    const far = connect(target);
    sockets.push(near, far);
    for (const socket of [near, far]) socket.on('error', () => {});
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());
  const { port } = relay.address() as AddressInfo;
  url.host = `127.0.0.1:${port}`;
  const server = await serverForTest({ env: { ...env, DATABASE_URL: url.href } });
  const health = async () => (await server.call(getHealth)).status;

  expect(await health()).toBe(200);
  for (const socket of sockets) socket.unpipe();
  expect(await health()).toBe(503);
  relay.close();
  for (const socket of sockets) socket.destroy();
  expect(await health()).toBe(503);
  await once(relay.listen(port, '127.0.0.1'), 'listening');
  expect(await health()).toBe(200);
});
