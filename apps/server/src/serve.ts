import type { FastifyInstance } from 'fastify';
import { JOBS } from './features/all';
import { ensureFirstOfficeUser } from './features/office/users';
import type { Context } from './platform/context';
import { scheduleJobs } from './platform/jobs';
import { SetupError } from './platform/setup-error';

const SHUTDOWN_PATIENCE_MS = 25_000;

/** Listens and runs the jobs until SIGINT or SIGTERM, which finish the calls in flight. Gives the address. */
export async function serve(context: Context, app: FastifyInstance): Promise<string> {
  const { PORT: port, HOST: host } = context.settings;
  if (!(await ensureFirstOfficeUser(context))) {
    context.log.warn(
      'nobody can sign in to the console: set OFFICE_EMAIL and OFFICE_PASSWORD and start again',
    );
  }
  const address = await app.listen({ port, host }).catch(async (error: NodeJS.ErrnoException) => {
    await context.close();
    throw new SetupError(
      `Cannot listen on ${host}:${port} (${error.code}). Set PORT or HOST to one that is free.`,
    );
  });
  const stopJobs = scheduleJobs(context, JOBS);

  let stopping: Promise<void> | undefined;
  async function stop(): Promise<void> {
    setTimeout(() => {
      context.log.error('stopped with calls unfinished');
      process.exit(1);
    }, SHUTDOWN_PATIENCE_MS);
    // Closing ends only the connections that are idle just then. A busy one would be kept alive afterwards.
    setInterval(() => app.server.closeIdleConnections(), 100);
    await Promise.all([app.close(), stopJobs()]);
    await context.close();
    context.log.info('stopped');
    process.exit(0);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()));
  return address;
}
