import { onTestFinished } from 'vitest';
import { throwawayDatabase } from './databases';
import { startServer, type ServerOptions } from './server';

/** The settings of an empty database that lasts until the running test ends. */
export async function databaseForTest(make = throwawayDatabase) {
  const { env, drop } = await make();
  onTestFinished(drop);
  return env;
}

/** A server that lasts until the running test ends. */
export async function serverForTest(options?: ServerOptions) {
  const server = await startServer(options);
  onTestFinished(() => server.stop());
  return server;
}
