import { randomUUID } from 'node:crypto';
import { type StoreFields, understandStore } from '@loyalty/contract/office/store-input';
import type { OfficeStore } from '@loyalty/contract/office/stores';
import { toIso } from '@loyalty/rules/jst';
import type { Author } from '../../platform/changes';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/schema';
import { found, Refusal } from '../../platform/refusal';
import { findStore } from './load';
import {
  changesBetween,
  changeStores,
  RECORD_COLUMNS,
  recordOf,
  saveRecords,
  type StoreRecord,
} from './records';

async function saveFields(tx: Db, id: string, fields: StoreFields): Promise<StoreRecord> {
  const { understood, problems } = understandStore(fields);
  if (!understood) throw new Refusal('INVALID_INPUT', { message: problems[0]?.en });
  const holder = await tx
    .selectFrom('stores')
    .select('id')
    .where('code', '=', fields.code)
    .executeTakeFirst();
  if (holder && holder.id !== id) throw new Refusal('CODE_TAKEN');
  const record = recordOf(id, fields, understood);
  await saveRecords(tx, [record]);
  return record;
}

export const createStore = (context: Context, author: Author, fields: StoreFields): Promise<OfficeStore> =>
  changeStores(context, author, async (tx, record) => {
    const { id, code, name } = await saveFields(tx, randomUUID(), fields);
    record({ action: 'store.add', details: { code, name } });
    return found(await findStore(tx, { id }, author.now));
  });

export const replaceStore = (
  context: Context,
  author: Author,
  id: string,
  fields: StoreFields,
): Promise<OfficeStore> =>
  changeStores(context, author, async (tx, record) => {
    const before = found(
      await tx.selectFrom('stores').select(RECORD_COLUMNS).where('id', '=', id).executeTakeFirst(),
    );
    const after = await saveFields(tx, id, fields);
    const changed = changesBetween(before, after).map(({ column, from, to }) => [
      column,
      `${from ?? ''} → ${to ?? ''}`,
    ]);
    record({
      action: 'store.edit',
      details: { code: after.code, name: after.name, ...Object.fromEntries(changed) },
    });
    return found(await findStore(tx, { id }, author.now));
  });

export const setClosedDown = (
  context: Context,
  author: Author,
  id: string,
  closedDown: boolean,
): Promise<OfficeStore> =>
  changeStores(context, author, async (tx, record) => {
    await tx
      .updateTable('stores')
      .set({ closedDownAt: closedDown ? toIso(author.now) : null })
      .where('id', '=', id)
      .execute();
    const store = found(await findStore(tx, { id }, author.now));
    record({
      action: closedDown ? 'store.closeDown' : 'store.reopen',
      details: { code: store.code, name: store.name },
    });
    return store;
  });
