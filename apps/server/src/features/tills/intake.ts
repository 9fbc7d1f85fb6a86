import type { TillReceipt } from '@loyalty/contract/office/tills';
import { batchesOf } from '@loyalty/rules/batches';
import { businessDay, DAY_MS, MINUTE_MS, toIso, toMs } from '@loyalty/rules/jst';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Db, Schema } from '../../platform/database/schema';
import type { Wording } from '../../platform/sheets/errors';
import { forEachInSlices } from '../../platform/sheets/slices';
import { withoutLeadingZeros } from '../stores/import-plan';

/** `place` is the row of a sheet, or the index in a till's batch. */
export type Reported = TillReceipt & { place: number };
export type Report = (place: number, field: keyof TillReceipt, wording: Wording) => void;

type Facts = Omit<Schema['receipts'], 'spent' | 'voided' | 'businessDay'>;
type Checked = Facts & { place: number };
type Counts = { created: number; unchanged: number };

const BATCH_SIZE = 1000;
/** Room for a till whose clock is wrong. A mistyped month or year would keep a receipt alive for too long. */
const MAX_AHEAD_MS = DAY_MS;

const IN_THE_FUTURE: Wording = { en: 'The visit is in the future.', ja: '来店日時が未来の日時です。' };
const OTHER_FACTS: Wording = {
  en: 'This code has already been given with another branch, skewer count or time.',
  ja: '同じレシート番号が、異なる店舗・本数・来店日時ですでに使われています。',
};
const OTHER_BRANCH: Wording = { en: 'This key is for another branch.', ja: 'このキーは別の店舗用です。' };
const unknownStore = (code: string): Wording => ({
  en: `There is no branch with the code "${code}".`,
  ja: `店舗コード「${code}」の店舗は登録されていません。`,
});

/** A spreadsheet turns 001 into 1, so 1 also finds that branch unless it could mean another. */
const storeIdsByCode = ({ cache, db }: Context, now: number): Promise<Map<string, string | null>> =>
  cache.get('store ids by code', now, async () => {
    const stores = await db.selectFrom('stores').select(['id', 'code']).execute();
    const ids = new Map<string, string | null>();
    for (const { id, code } of stores) {
      const short = withoutLeadingZeros(code);
      ids.set(short, ids.has(short) ? null : id);
    }
    for (const { id, code } of stores) ids.set(code, id);
    return { value: ids };
  });

/** Leaves out and reports what cannot be right. Call it outside a transaction. */
export async function checkReceipts(
  context: Context,
  receipts: Reported[],
  now: number,
  report: Report,
  onlyStoreId: string | null = null,
): Promise<Checked[]> {
  const storeIds = await storeIdsByCode(context, now);
  const checked: Checked[] = [];
  await forEachInSlices(receipts, ({ place, code, store, skewers, visitedAt }) => {
    const storeId = storeIds.get(store.normalize('NFKC'));
    if (!storeId) report(place, 'store', unknownStore(store));
    else if (onlyStoreId && storeId !== onlyStoreId) report(place, 'store', OTHER_BRANCH);
    else if (toMs(visitedAt) > now + MAX_AHEAD_MS) report(place, 'visitedAt', IN_THE_FUTURE);
    else checked.push({ place, code, storeId, skewers, visitedAt: toIso(visitedAt) });
  });
  // Writers that take codes in one order cannot deadlock.
  return checked.sort((a, b) => Number(a.code > b.code) - Number(a.code < b.code));
}

/** To the minute, because Excel drops the seconds when it saves a CSV file. */
const minuteOf = ({ visitedAt }: Facts): number => Math.floor(toMs(visitedAt) / MINUTE_MS);
const isSame = (a: Facts, b: Facts): boolean =>
  a.storeId === b.storeId && a.skewers === b.skewers && minuteOf(a) === minuteOf(b);

async function insertNew(db: Db, batch: Facts[]): Promise<Set<string>> {
  const column = <Name extends keyof Facts>(name: Name): Facts[Name][] => batch.map((facts) => facts[name]);
  const { rows } = await sql<{ code: string }>`
    insert into receipts (code, store_id, skewers, visited_at, business_day)
    select * from unnest(${column('code')}::text[], ${column('storeId')}::uuid[], ${column('skewers')}::int[],
      ${column('visitedAt')}::timestamptz[], ${column('visitedAt').map(businessDay)}::date[])
    on conflict do nothing
    returning code`.execute(db);
  return new Set(rows.map(({ code }) => code));
}

async function storedFacts(db: Db, codes: string[]): Promise<Facts[]> {
  if (codes.length === 0) return [];
  return db
    .selectFrom('receipts')
    .select(['code', 'storeId', 'skewers', 'visitedAt'])
    .where(sql<boolean>`code = any(${codes})`)
    .execute();
}

/**
 * Saves the new receipts, and reports a code that comes again with other facts: roll back if anything
 * is reported. Inserting comes before comparing, so of two tills with one code only one can succeed.
 */
export async function saveReceipts(
  db: Db,
  receipts: Checked[],
  report: Report,
  { dryRun = false } = {},
): Promise<Counts> {
  const counts = { created: 0, unchanged: 0 };
  let latestNew: Facts | undefined;
  for (const batch of batchesOf(receipts, BATCH_SIZE)) {
    const inserted = dryRun ? new Set() : await insertNew(db, batch);
    const others = batch.map(({ code }) => code).filter((code) => !inserted.has(code));
    const stored = new Map((await storedFacts(db, others)).map((facts) => [facts.code, facts]));
    for (const receipt of batch) {
      // They are in code order, so a repeat within the input follows its first.
      const earlier = latestNew?.code === receipt.code ? latestNew : stored.get(receipt.code);
      if (!earlier) {
        latestNew = receipt;
        counts.created += 1;
      } else if (isSame(earlier, receipt)) counts.unchanged += 1;
      else report(receipt.place, 'code', OTHER_FACTS);
    }
  }
  return counts;
}
