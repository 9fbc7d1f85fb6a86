import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceKm, formatKm, nearestFirst } from './distance';

const SEEDED = { seed: 3, numRuns: 300 };
const degrees = (limit) => fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((value) => value / 1e5);
const position = fc.record({ lat: degrees(90), lng: degrees(180) });

/** The same arc by another road: the angle between two vectors from the earth's centre. */
function byVectors(from, to) {
  const [a, b] = [from, to].map(({ lat, lng }) => {
    const [north, east] = [(lat * Math.PI) / 180, (lng * Math.PI) / 180];
    return [Math.cos(north) * Math.cos(east), Math.cos(north) * Math.sin(east), Math.sin(north)];
  });
  const apart = Math.hypot(...a.map((value, axis) => value - b[axis]));
  const together = Math.hypot(...a.map((value, axis) => value + b[axis]));
  return 2 * Math.atan2(apart, together) * 6371.0088;
}

test.each([
  ['one degree along the equator', { lat: 0, lng: 0 }, { lat: 0, lng: 1 }, '111.2 km'],
  ['across the date line', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, '111.2 km'],
  ['pole to pole', { lat: 90, lng: 0 }, { lat: -90, lng: 0 }, '20,015.1 km'],
  ['the same spot', { lat: 35.69, lng: 139.7 }, { lat: 35.69, lng: 139.7 }, '0.0 km'],
])('%s', (_, from, to, shown) => expect(formatKm(distanceKm(from, to))).toBe(shown));

test.each([
  [0.04, '0.0 km'],
  [0.96, '1.0 km'],
  [12.34, '12.3 km'],
  [999.96, '1,000.0 km'],
])('%d km shows as %s', (km, shown) => expect(formatKm(km)).toBe(shown));

test('the distance is the great circle to a metre, from either end', () => {
  fc.assert(
    fc.property(position, position, (from, to) => {
      expect(Math.abs(distanceKm(from, to) - byVectors(from, to))).toBeLessThan(0.001);
      expect(distanceKm(to, from)).toBe(distanceKm(from, to));
    }),
    SEEDED,
  );
});

test('opposite ends of the earth are half its girth apart', () => {
  fc.assert(
    fc.property(position, ({ lat, lng }) => {
      expect(distanceKm({ lat, lng }, { lat: -lat, lng: lng + 180 })).toBeCloseTo(20_015.11, 1);
    }),
    SEEDED,
  );
});

test('nearest first keeps every place, in rising distance, and leaves its input alone', () => {
  fc.assert(
    fc.property(fc.array(position), position, (places, from) => {
      const sorted = nearestFirst(Object.freeze(places), from);
      const distances = sorted.map((place) => distanceKm(from, place));
      expect(distances).toEqual(distances.toSorted((a, b) => a - b));
      expect(sorted).toHaveLength(places.length);
      expect(places.every((place) => sorted.includes(place))).toBe(true);
      expect(nearestFirst(places, null)).toEqual(places);
    }),
    SEEDED,
  );
});
