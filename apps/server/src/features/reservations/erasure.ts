import { DAY_MS, toIso } from '@loyalty/rules/jst';
import { CONTACT_KEPT_DAYS } from '@loyalty/rules/reservations/limits';
import { type Job, JOB_BATCH } from '../../platform/jobs';

/** What stays, the time, the party's size and what became of it, names nobody. */
export const eraseDiners: Job = {
  name: 'erase-diners',
  async runBatch({ db }, now) {
    const due = db
      .selectFrom('reservations')
      .select('id')
      .where('phone', 'is not', null)
      .where('startsAt', '<=', toIso(now - CONTACT_KEPT_DAYS * DAY_MS))
      .limit(JOB_BATCH);
    const { numUpdatedRows } = await db
      .updateTable('reservations')
      .set({ name: null, phone: null, request: null, replayHash: null, addressHash: null })
      .where('id', 'in', due)
      .executeTakeFirstOrThrow();
    return Number(numUpdatedRows);
  },
};
