import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/**
 * The real server for one test file, in a process of its own. It has the methods of the server's own
 * test harness (`guest`, `rig`, `setTime`, `sql`, `ok` and so on), each returning a promise.
 */
export function serverForFile(options = {}) {
  let child;
  let lastId = 0;

  beforeAll(async () => {
    const settings = JSON.stringify({ now: Date.now(), ticking: true, ...options });
    child = fork('test/child.ts', [settings], {
      cwd: path.join(__dirname, '../../../server'),
      execArgv: ['--import', 'tsx'],
    });
    const died = once(child, 'exit').then(() => [{}]);
    const [{ origin }] = await Promise.race([once(child, 'message'), died]);
    if (!origin) throw new Error('The test server did not start.');
    process.env.EXPO_PUBLIC_API_URL = origin;
  });

  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });

  const callChild = (method, args) =>
    new Promise((resolve, reject) => {
      const id = ++lastId;
      child.on('message', function onReply(reply) {
        if (reply.id !== id) return;
        child.off('message', onReply);
        if (reply.error) reject(new Error(reply.error));
        else resolve(reply.result);
      });
      // A call of the contract travels without its schemas.
      child.send({
        id,
        method,
        args: args.map((arg) => (arg?.access ? { method: arg.method, path: arg.path } : arg)),
      });
    });

  return new Proxy(
    {},
    {
      get:
        (_, method) =>
        (...args) =>
          callChild(method, args),
    },
  ) as any;
}
