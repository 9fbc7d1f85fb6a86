import fc from 'fast-check';
import { expect, test } from 'vitest';
import { drawPrize, pointsUntilDraw, prizePercent } from './draw';

const weights = fc.array(fc.integer({ min: 1, max: 6 }), { minLength: 1, maxLength: 4 });
const prizeTables = fc
  .tuple(weights, weights, weights, weights)
  .map((tiers) => tiers.flatMap((tier, index) => tier.map((weight) => ({ tier: index + 1, weight }))));

/** Walks every pair of random numbers, and adds up each prize's exact chance in percent. */
function exactPercents(prizes) {
  const percents = new Map();
  for (let first = 0; first < 100; first++) {
    for (let second = 0, choices = 1; second < choices; second++) {
      const tickets = [first, second];
      const prize = drawPrize(prizes, (below) => {
        choices = below;
        return tickets.shift();
      });
      percents.set(prize, (percents.get(prize) ?? 0) + 1 / choices);
    }
  }
  return percents;
}

test('the odds shown are the odds drawn, and weights never move a tier from 1/5/24/70', () => {
  fc.assert(
    fc.property(prizeTables, (prizes) => {
      const percents = exactPercents(prizes);
      const byTier = [0, 0, 0, 0];
      for (const prize of prizes) {
        expect(percents.get(prize)).toBeCloseTo(prizePercent(prize, prizes));
        byTier[prize.tier - 1] += percents.get(prize);
      }
      [1, 5, 24, 70].forEach((percent, index) => expect(byTier[index]).toBeCloseTo(percent));
    }),
    { seed: 3, numRuns: 40 },
  );
});

test('points to go stop at none', () => {
  expect([0, 9, 10, 25].map(pointsUntilDraw)).toEqual([10, 1, 0, 0]);
});
