import { startServer } from './server';

// The test server in a process of its own, for jest, whose React Native globals would break it.
// Fork it with `--import tsx` and its options as JSON. It first sends `{ origin }`, and then answers
// each `{ id, method, args }` by calling that method of the test server.
const server = await startServer(JSON.parse(process.argv[2] ?? '{}'));

process.on('message', async ({ id, method, args }: { id: number; method: string; args: unknown[] }) => {
  try {
    process.send?.({ id, result: await Reflect.get(server, method)(...args) });
  } catch (error) {
    process.send?.({ id, error: String(error) });
  }
});
process.on('disconnect', () => server.stop().then(() => process.exit()));
process.send?.({ origin: server.origin });
