import { afterAll } from 'vitest';
import { startServer, type ServerOptions } from './server';

/** One server for a whole test file: `const server = await useServer()`. */
export async function useServer(options?: ServerOptions) {
  const server = await startServer(options);
  afterAll(() => server.stop());
  return server;
}
