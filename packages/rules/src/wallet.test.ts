import { expect, test } from 'vitest';
import { daysLeft, expiresSoon, vouchersIn } from './wallet';

const at = (time) => Date.parse(`2027-${time}+09:00`);
const usable = (expiry) => ({ state: 'usable', expiresAt: at(expiry), usedAt: null });

test.each([
  ['01-31T23:59', 0, true],
  ['01-30T23:59', 1, true],
  ['01-24T00:00', 7, true],
  ['01-23T23:59', 8, false],
])('a voucher for January, seen at %s, has %i days left', (now, days, soon) => {
  const voucher = usable('02-01T00:00');
  expect([daysLeft(voucher, at(now)), expiresSoon(voucher, at(now))]).toEqual([days, soon]);
});

test('a saved voucher moves to Expired by the clock alone, and each group has its order', () => {
  const [old, lapsing, soon, late] = ['01-01T12:00', '01-06T12:00', '01-07T12:00', '02-01T12:00'].map(usable);
  const usedFirst = { ...late, state: 'used', usedAt: at('01-02T20:00') };
  const usedLast = { ...soon, state: 'used', usedAt: at('01-03T20:00') };
  const all = [late, old, usedFirst, soon, usedLast, lapsing];
  const now = at('01-06T12:00');
  expect(vouchersIn('usable', all, now)).toEqual([soon, late]);
  expect(vouchersIn('expired', all, now)).toEqual([lapsing, old]);
  expect(vouchersIn('used', all, now)).toEqual([usedLast, usedFirst]);
});
