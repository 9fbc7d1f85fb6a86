import { toIso } from '@loyalty/rules/jst';
import { sql } from 'kysely';
import { JOB_BATCH, type Job } from '../../platform/jobs';

export const expireVouchers: Job = {
  name: 'expire-vouchers',
  async runBatch({ db }, now) {
    const { numAffectedRows } = await sql`
      update vouchers set state = 'expired' where id = any(array(
        select id from vouchers where state = 'usable' and expires_at <= ${toIso(now)}
        limit ${JOB_BATCH} for update skip locked))`.execute(db);
    return Number(numAffectedRows);
  },
};
