import { destination, pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

// The writer measures its whole buffer again for every line, so a larger one is slower.
const BUFFER_BYTES = 4 * 1024;

/** JSON lines on standard output, written when the buffer fills or a second has passed. */
export function createLog(settings: Settings, stream?: DestinationStream): Logger {
  return pino(
    {
      level: settings.LOG_LEVEL,
      serializers: {
        // A database error's other fields quote the row, which may hold an address or a hash.
        err: (error: NodeJS.ErrnoException) => ({ code: error.code, stack: error.stack }),
      },
    },
    stream ?? destination({ sync: false, minLength: BUFFER_BYTES, periodicFlush: 1000 }),
  );
}
