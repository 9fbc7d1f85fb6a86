import fc from 'fast-check';
import { expect, test } from 'vitest';
import { rotationFor, segmentMiddle, slowDown } from './wheel';

/** Turns each drawn segment's middle as a screen would, and gives the one nearest the top. */
function underPointer(rotation) {
  const heights = [0, 1, 2, 3, 4, 5, 6, 7].map((segment) =>
    Math.cos(((segmentMiddle(segment) + rotation) * Math.PI) / 180),
  );
  const highest = Math.max(...heights);
  return { segment: heights.indexOf(highest), offMiddle: (Math.acos(highest) * 180) / Math.PI };
}

test.each([
  [0, 337.5],
  [1, 292.5],
  [2, 247.5],
  [3, 202.5],
  [4, 157.5],
  [5, 112.5],
  [6, 67.5],
  [7, 22.5],
])('segment %i is under the pointer at %d degrees', (segment, rotation) => {
  expect(rotationFor(segment)).toBe(rotation);
  expect(underPointer(slowDown(0, rotation).to).segment).toBe(segment);
});

test('every spin of a run lands well inside its segment, going forwards', () => {
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  const spin = fc.record({ segment: fc.nat(7), spot: share, cruised: fc.nat(14_000) });
  fc.assert(
    fc.property(fc.array(spin, { minLength: 2, maxLength: 6 }), (spins) => {
      let rotation = 0;
      for (const { segment, spot, cruised } of spins) {
        const { to, durationMs } = slowDown(rotation + cruised, rotationFor(segment, spot));
        expect(underPointer(to).segment).toBe(segment);
        expect(underPointer(to).offMiddle).toBeLessThan(14);
        expect(to).toBeGreaterThan(rotation + cruised + 719);
        expect(durationMs).toBeLessThanOrEqual(3600);
        rotation = to;
      }
    }),
    { seed: 8 },
  );
});
