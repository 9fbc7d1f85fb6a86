import type { OfficeDraw, PrizeInput } from '@loyalty/contract/office/draw';
import { prizePercent, TIER_ODDS } from '@loyalty/rules/draw';
import { PLAYS_IN_A_MONTH, yenPerPlay } from '@loyalty/rules/drawCost';
import { makeChange, type Author } from '../../platform/changes';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/schema';
import { found, Refusal } from '../../platform/refusal';
import { readSetup } from './prizes';

export async function readOfficeDraw(db: Db): Promise<OfficeDraw> {
  const { paused, prizes } = await readSetup(db);
  return {
    paused,
    prizes: prizes.map((prize) => ({ ...prize, percent: prizePercent(prize, prizes) })),
    yenPerPlay: yenPerPlay(prizes),
    yenPerMonth: yenPerPlay(prizes) * PLAYS_IN_A_MONTH,
  };
}

export const setPaused = (context: Context, author: Author, paused: boolean): Promise<void> =>
  makeChange(context, author, async (tx, record) => {
    await tx.updateTable('drawSettings').set({ paused }).execute();
    record({ action: paused ? 'draw.pause' : 'draw.resume' });
  });

/** Changes take turns, so that two people cannot each remove one of a tier's last two prizes. */
const changePrize = (
  context: Context,
  author: Author,
  action: string,
  write: (tx: Db) => Promise<(PrizeInput & { id: string }) | undefined>,
): Promise<{ id: string }> =>
  makeChange(context, author, async (tx, record) => {
    await tx.selectFrom('drawSettings').select('paused').forUpdate().execute();
    const { id, tier, weight, voucherTemplateId } = found(await write(tx));
    const filled = await tx.selectFrom('drawPrizes').select('tier').distinct().execute();
    if (filled.length < TIER_ODDS.length) throw new Refusal('TIER_EMPTY');
    record({ action, details: { tier, weight, title: await prizeTitle(tx, voucherTemplateId) } });
    return { id };
  });

/** The gifts' templates are not for prizes: changing a gift must not change the draw. */
async function prizeTitle(db: Db, templateId: string): Promise<string> {
  const template = await db
    .selectFrom('voucherTemplates')
    .select('title')
    .where('id', '=', templateId)
    .where('gift', 'is', null)
    .executeTakeFirst();
  return found(template).title;
}

/** Without an `id`, it adds one. */
export const savePrize = (
  context: Context,
  author: Author,
  prize: PrizeInput,
  id?: string,
): Promise<{ id: string }> =>
  changePrize(context, author, id ? 'prize.edit' : 'prize.add', async (tx) => {
    await prizeTitle(tx, prize.voucherTemplateId);
    return id
      ? tx.updateTable('drawPrizes').set(prize).where('id', '=', id).returningAll().executeTakeFirst()
      : tx.insertInto('drawPrizes').values(prize).returningAll().executeTakeFirst();
  });

export const deletePrize = (context: Context, author: Author, id: string): Promise<{ id: string }> =>
  changePrize(context, author, 'prize.remove', (tx) =>
    tx.deleteFrom('drawPrizes').where('id', '=', id).returningAll().executeTakeFirst(),
  );
