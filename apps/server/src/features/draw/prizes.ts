import type { DrawTable } from '@loyalty/contract/draw';
import { DRAW_COST, prizePercent, TIER_ODDS } from '@loyalty/rules/draw';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/schema';
import type { VoucherTerms } from '../vouchers/issue';

interface Prize extends VoucherTerms {
  id: string;
  tier: number;
  weight: number;
}

interface DrawSetup {
  paused: boolean;
  prizes: Prize[];
}

export async function readSetup(db: Db): Promise<DrawSetup> {
  const { paused } = await db.selectFrom('drawSettings').select('paused').executeTakeFirstOrThrow();
  const prizes = await db
    .selectFrom('drawPrizes')
    .innerJoin('voucherTemplates', 'voucherTemplates.id', 'voucherTemplateId')
    .select(['drawPrizes.id', 'tier', 'weight', 'voucherTemplateId as templateId'])
    .select(['title', 'faceValueYen', 'minSpendYen', 'validDays'])
    .orderBy('tier')
    .orderBy('faceValueYen', 'desc')
    .orderBy('drawPrizes.id')
    .execute();
  return { paused, prizes };
}

export const drawSetup = ({ cache, db }: Context, now: number): Promise<DrawSetup> =>
  cache.get('draw', now, async () => ({ value: await readSetup(db) }));

export const describeDraw = ({ paused, prizes }: DrawSetup): DrawTable => ({
  cost: DRAW_COST,
  paused,
  tiers: TIER_ODDS.map((odds) => ({
    ...odds,
    prizes: prizes
      .filter((prize) => prize.tier === odds.tier)
      .map((prize) => ({ ...prize, percent: prizePercent(prize, prizes) })),
  })),
});
