import { destination, pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

/** JSON lines on standard output. */
export function createLog(settings: Settings, stream?: DestinationStream): Logger {
  return pino(
    {
      level: settings.LOG_LEVEL,
      serializers: {
        // A database error's other fields quote the row, which may hold an address or a hash.
        err: (error: NodeJS.ErrnoException) => ({ code: error.code, stack: error.stack }),
      },
    },
    stream ?? destination({ sync: false, minLength: 4096, periodicFlush: 500 }),
  );
}
