import { openContext, type Context } from '../platform/context';
import { readSettings } from '../platform/settings';
import { SetupError } from '../platform/setup-error';

/** Opens the database that the environment names for one command, and closes it afterwards. */
export async function withContext(work: (context: Context) => Promise<void>): Promise<void> {
  const context = await openContext(readSettings(process.env));
  try {
    await work(context);
  } finally {
    await context.close();
  }
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
