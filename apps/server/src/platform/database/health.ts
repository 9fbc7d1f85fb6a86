import { setTimeout as sleep } from 'node:timers/promises';
import type { Db } from './schema';

const PATIENCE_MS = 3000;

/** A database that hangs counts as lost, too. */
export function databaseAnswers(db: Db): Promise<boolean> {
  const answer = db.selectFrom('installation').select('revision').execute();
  return Promise.race([answer.then(Boolean, () => false), sleep(PATIENCE_MS, false, { ref: false })]);
}
