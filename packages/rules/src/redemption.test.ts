import fc from 'fast-check';
import { expect, test } from 'vitest';
import { likelyBranches } from './likelyBranch';
import { liveStampLeftMs, lockLeftMs } from './redemption';

const branches = ['a', 'b', 'c', 'd'].map((id, index) => ({ id, lat: 35 + index, lng: 139 }));
const atD = { lat: 38, lng: 139 };

const orderOf = (favorites, lastUsedId, position) =>
  likelyBranches(branches, { favorites: new Set(favorites), lastUsedId, position })
    .map(({ id }) => id)
    .join('');

test.each([
  ['the nearest favorite', 'ab', 'c', atD, 'bcda'],
  ['the favorite last used, with no position', 'ab', 'b', null, 'ba'],
  ['else the last used', '', 'a', atD, 'adcb'],
  ['else the nearest', '', null, atD, 'dcba'],
  ['else none', '', null, null, ''],
  ['never one that has gone', 'x', 'y', null, ''],
])('the likeliest branch is %s', (_, favorites, lastUsedId, position, order) => {
  expect(orderOf(favorites, lastUsedId, position)).toBe(order);
});

test('with a position, every branch is offered once', () => {
  const ids = [...'abcdx'];
  fc.assert(
    fc.property(fc.subarray(ids), fc.constantFrom(null, ...ids), (favorites, lastUsedId) => {
      expect([...orderOf(favorites, lastUsedId, atD)].sort().join('')).toBe('abcd');
    }),
    { seed: 1 },
  );
});

test('a stamp is live for two minutes, and a lock ends on its instant', () => {
  expect([119_999, 120_000, 120_001].map((now) => liveStampLeftMs(0, now))).toEqual([1, 0, 0]);
  expect([lockLeftMs(1000, 999), lockLeftMs(1000, 1000), lockLeftMs(null, 0)]).toEqual([1, 0, 0]);
});
