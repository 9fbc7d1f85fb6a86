import { toIso } from '@loyalty/rules/jst';
import { sql } from 'kysely';
import { JOB_BATCH, type Job } from '../../platform/jobs';

export const expireVouchers: Job = {
  name: 'expire-vouchers',
  async runBatch({ db }, now) {
    // The order makes it walk the index, where a bitmap scan would gather every due voucher for each batch.
    const { numAffectedRows } = await sql`
      update vouchers set state = 'expired' where id = any(array(
        select id from vouchers where state = 'usable' and expires_at <= ${toIso(now)}
        order by expires_at limit ${JOB_BATCH} for update skip locked))`.execute(db);
    return Number(numAffectedRows);
  },
};
