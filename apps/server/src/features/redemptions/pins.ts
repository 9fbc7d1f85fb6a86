import type { NewPin } from '@loyalty/contract/office/pins';
import type { Chance } from '@loyalty/rules/chance';
import { isObviousPin, PIN_DIGITS } from '@loyalty/rules/redemption';
import { sql } from 'kysely';
import type { Author } from '../../platform/changes';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/schema';
import { Refusal } from '../../platform/refusal';
import { hashPin } from '../stores/pin-hash';
import { changeStores } from '../stores/records';

function randomPin(chance: Chance): string {
  const pin = String(chance(10 ** PIN_DIGITS)).padStart(PIN_DIGITS, '0');
  return isObviousPin(pin) ? randomPin(chance) : pin;
}

/** Without `storeIds`, the open branches that have no PIN. */
async function branchesFor(tx: Db, storeIds?: string[]): Promise<Omit<NewPin, 'pin'>[]> {
  const all = tx.selectFrom('stores').select(['id as storeId', 'code', 'name']).orderBy('code');
  if (!storeIds) return all.where('pinHash', 'is', null).where('closedDownAt', 'is', null).execute();
  const named = await all.where('id', '=', sql<string>`any(${storeIds})`).execute();
  if (named.length < new Set(storeIds).size) throw new Refusal('NOT_FOUND');
  return named;
}

/** Each branch gets `chosenPin`, or else a random one of its own. */
export const assignPins = (
  context: Context,
  author: Author,
  storeIds?: string[],
  chosenPin?: string,
): Promise<NewPin[]> =>
  changeStores(context, author, async (tx, record) => {
    const branches = await branchesFor(tx, storeIds);
    const pins = branches.map((branch) => ({ ...branch, pin: chosenPin ?? randomPin(context.chance) }));
    const hashes = pins.map(({ storeId, pin }) => hashPin(context.secret, storeId, pin));
    await sql`
      update stores set pin_hash = given.hash
      from unnest(${pins.map(({ storeId }) => storeId)}::uuid[], ${hashes}::text[]) as given (id, hash)
      where stores.id = given.id`.execute(tx);
    if (pins.length > 0) {
      record({
        action: chosenPin ? 'pin.set' : 'pin.generate',
        details: { code: pins.map(({ code }) => code).join(', ') },
      });
    }
    return pins;
  });
