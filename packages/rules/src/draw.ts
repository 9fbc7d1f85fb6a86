import { pickWeighted, type Chance } from './chance';

export const DRAW_COST = 10;

/** The one table behind both the draw and the odds that people are shown. */
export const TIER_ODDS: readonly { tier: number; percent: number }[] = [
  { tier: 1, percent: 1 },
  { tier: 2, percent: 5 },
  { tier: 3, percent: 24 },
  { tier: 4, percent: 70 },
];

interface WeightedPrize {
  tier: number;
  weight: number;
}

/** The tier's odds are fixed; a prize's weight only chooses within its tier. */
export function drawPrize<Prize extends WeightedPrize>(prizes: readonly Prize[], chance: Chance): Prize {
  const { tier } = pickWeighted(TIER_ODDS, (odds) => odds.percent, chance);
  const candidates = prizes.filter((prize) => prize.tier === tier);
  return pickWeighted(candidates, (prize) => prize.weight, chance);
}

/** The chance, in percent, that one play wins this very prize. */
export function prizePercent(prize: WeightedPrize, prizes: readonly WeightedPrize[]): number {
  const tierWeight = prizes.reduce(
    (total, other) => total + (other.tier === prize.tier ? other.weight : 0),
    0,
  );
  const tierPercent = TIER_ODDS.find((odds) => odds.tier === prize.tier)?.percent ?? 0;
  return (tierPercent * prize.weight) / tierWeight;
}

export const pointsUntilDraw = (pointBalance: number): number => Math.max(0, DRAW_COST - pointBalance);
