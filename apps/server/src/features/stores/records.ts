import { isDeepStrictEqual } from 'node:util';
import {
  fieldsOf,
  type StoreField,
  type StoreFields,
  type Understood,
} from '@loyalty/contract/office/store-input';
import { type Selectable, sql } from 'kysely';
import { type Author, type Change, makeChange } from '../../platform/changes';
import type { Context } from '../../platform/context';
import type { Db, Schema } from '../../platform/database/schema';

/** The record of changes names only this many of the branches that one change touched. */
export const MAX_CODES_ON_RECORD = 50;

/** The columns of a branch that a form or a sheet sets. */
export type StoreRecord = Omit<Selectable<Schema['stores']>, 'pinHash' | 'closedDownAt'>;

export interface FieldChange {
  column: StoreField;
  from: string | null;
  to: string | null;
}

// prettier-ignore
export const RECORD_COLUMNS = [
  'id', 'code', 'name', 'kana', 'prefecture', 'address', 'lat', 'lng', 'phone', 'hoursText', 'closedText',
  'notice', 'regularHours', 'note', 'reservationUrl', 'bookingSeats',
] as const;

const lines = (text: string | null): string | null => text?.replace(/\r\n?/g, '\n') || null;

export function recordOf(
  id: string,
  fields: StoreFields,
  { prefecture, regularHours, remarks }: Understood,
): StoreRecord {
  const { code, name, address, lat, lng, phone, hours, closed, reservationUrl, bookingSeats } = fields;
  const notice = lines(fields.notice);
  const note = [remarks, notice].filter(Boolean).join('\n') || null;
  const kana = fields.kana || null;
  return {
    id,
    code,
    name,
    address,
    lat,
    lng,
    phone,
    reservationUrl,
    bookingSeats,
    kana,
    prefecture,
    hoursText: lines(hours),
    closedText: lines(closed),
    notice,
    regularHours,
    note,
  };
}

/** The fields that differ. Hours that are only spelled another way do not. */
export function changesBetween(before: StoreRecord, after: StoreRecord): FieldChange[] {
  const [from, to] = [fieldsOf(before), fieldsOf(after)];
  const sameHours = isDeepStrictEqual(before.regularHours, after.regularHours) && before.note === after.note;
  return (Object.keys(from) as StoreField[])
    .filter(
      (column) => from[column] !== to[column] && !(sameHours && (column === 'hours' || column === 'closed')),
    )
    .map((column) => ({
      column,
      from: from[column]?.toString() ?? null,
      to: to[column]?.toString() ?? null,
    }));
}

const toSnakeCase = (name: string): string => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
const SQL_COLUMNS = RECORD_COLUMNS.map(toSnakeCase);
const COLUMN_LIST = sql.raw(SQL_COLUMNS.join(', '));
const NEW_VALUES = sql.raw(
  SQL_COLUMNS.slice(1)
    .map((name) => `${name} = excluded.${name}`)
    .join(', '),
);

/** Adds the records, or replaces those whose id exists. One JSON value is far quicker to send than thousands. */
export async function saveRecords(tx: Db, records: StoreRecord[]): Promise<void> {
  const rows = records.map((record) =>
    Object.fromEntries(RECORD_COLUMNS.map((name, index) => [SQL_COLUMNS[index], record[name]])),
  );
  await sql`
    insert into stores (${COLUMN_LIST})
    select ${COLUMN_LIST} from jsonb_populate_recordset(null::stores, ${JSON.stringify(rows)}::jsonb)
    on conflict (id) do update set ${NEW_VALUES}`.execute(tx);
}

/** Changes to branches take turns, so that each is planned on what the one before it left. */
export const changeStores = <Result>(
  context: Context,
  author: Author,
  work: (tx: Db, record: (change: Change) => void) => Promise<Result>,
): Promise<Result> =>
  makeChange(context, author, async (tx, record) => {
    await sql`select pg_advisory_xact_lock(hashtext('stores'))`.execute(tx);
    return work(tx, record);
  });
