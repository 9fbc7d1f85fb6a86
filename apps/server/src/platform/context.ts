import { randomInt } from 'node:crypto';
import type { Chance } from '@loyalty/rules/chance';
import type { DestinationStream, Logger } from 'pino';
import { createCache, type Cache } from './cache';
import { openDatabase, type Database } from './database/database';
import { migrate } from './database/migrate';
import { createLog } from './log';
import { loadSecret } from './secret';
import type { Settings } from './settings';
import { createTokens, type Tokens } from './tokens';

export type Clock = () => number;

/** All that a feature may reach. */
export interface Context extends Database {
  settings: Settings;
  secret: string;
  /** Read once per request or job; rules take `now` as an argument. */
  clock: Clock;
  chance: Chance;
  tokens: Tokens;
  cache: Cache;
  log: Logger;
}

interface Overrides {
  clock?: Clock;
  chance?: Chance;
  logStream?: DestinationStream;
}

/** Opens the database and brings it up to date. */
export async function openContext(settings: Settings, overrides: Overrides = {}): Promise<Context> {
  const { clock = () => Date.now(), chance = (below) => randomInt(below), logStream } = overrides;
  const log = createLog(settings, logStream);
  const database = await openDatabase(settings, log);
  try {
    await migrate(database.db);
    const secret = await loadSecret(settings, database.db);
    const cache = createCache(database.db);
    return { ...database, settings, secret, clock, chance, tokens: createTokens(secret), cache, log };
  } catch (error) {
    await database.close();
    throw error;
  }
}
