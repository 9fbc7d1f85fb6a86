import type { OfficeStore } from '@loyalty/contract/office/stores';
import type { Store } from '@loyalty/contract/stores';
import type { SpecialDate } from '@loyalty/rules/hours/schedule';
import { addDays, jstDate } from '@loyalty/rules/jst';
import { prefectureNamed } from '@loyalty/rules/prefectures';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/schema';

type Which = { id: string } | { code: string } | { ids: string[] } | 'all';

const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);
const regionOf = ({ prefecture }: Store): number => prefectureNamed(prefecture)?.code ?? 0;

/**
 * Branches in region order, closed down or not, each a `Schedule` that is right from `now` on:
 * yesterday's special date is among those loaded, since its hours may run past midnight.
 */
export async function loadStores(db: Db, which: Which, now: number): Promise<OfficeStore[]> {
  let query = db
    .selectFrom('stores')
    .select([
      'id',
      'code',
      'name',
      'kana',
      'prefecture',
      'address',
      'lat',
      'lng',
      'phone',
      'regularHours',
      'note',
    ])
    .select(['reservationUrl', 'bookingSeats', 'hoursText', 'closedText', 'notice'])
    .select(sql<boolean>`closed_down_at is not null`.as('closedDown'))
    .select(sql<boolean>`pin_hash is not null and closed_down_at is null`.as('acceptsVouchers'))
    .select(
      sql<SpecialDate[]>`(
        select coalesce(json_agg(json_build_object('date', date, 'hours', hours) order by date), '[]')
        from special_hours where store_id = stores.id and date >= ${addDays(jstDate(now), -1)}
      )`.as('specialDates'),
    );
  if (which !== 'all') {
    query =
      'code' in which
        ? query.where('code', '=', which.code)
        : query.where('id', '=', sql<string>`any(${'id' in which ? [which.id] : which.ids}::uuid[])`);
  }
  return (await query.execute())
    .map(({ regularHours, ...store }) => Object.assign(store, regularHours))
    .sort((a, b) => regionOf(a) - regionOf(b) || compareText(a.code, b.code));
}

export async function findStore(
  db: Db,
  which: { id: string } | { code: string },
  now: number,
): Promise<OfficeStore | undefined> {
  return (await loadStores(db, which, now))[0];
}
