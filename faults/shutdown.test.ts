import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { getHealth } from '@loyalty/contract/chain';
import { expect, onTestFinished, test } from 'vitest';
import { install } from '../scripts/lib/installation';

test('SIGTERM finishes a call in flight on a kept-alive connection, and a second process is refused till then', async () => {
  const installation = await install(null);
  const server = await installation.serve();
  onTestFinished(() => server.stop('SIGKILL').then(installation.remove));
  await expect(installation.command('serve')).rejects.toThrow('Another process is using the database');

  const call = request(`${server.origin}/api/auth/guest`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(call, 'continue');
  const stopped = server.stop();
  await expect.poll(() => server.ok(getHealth).catch(() => 'closed'), { timeout: 10_000 }).toBe('closed');

  call.end(JSON.stringify({ deviceId: 'a-device-in-mid-call' }));
  const [response] = await once(call, 'response');
  const { ownerId } = JSON.parse(await text(response));
  expect(await stopped).toBe(0);
  const owners = await installation.inside(({ db }) => db.selectFrom('owners').select('id').execute());
  expect(owners).toEqual([{ id: ownerId }]);
});
