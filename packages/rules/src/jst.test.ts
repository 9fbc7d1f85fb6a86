import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import {
  addDays,
  businessDay,
  DAY_MS,
  jst,
  jstDate,
  nextJstMidnight,
  startOfJstDate,
  toMs,
  weekdayOf,
} from './jst';

const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2050, 0) });
const tokyo = new Intl.DateTimeFormat('sv', {
  timeZone: 'Asia/Tokyo',
  dateStyle: 'short',
  timeStyle: 'short',
});

afterEach(() => vi.unstubAllEnvs());

test.each(['UTC', 'America/New_York', 'Australia/Lord_Howe'])(
  "Japan's clock is right on a device in %s",
  (zone) => {
    vi.stubEnv('TZ', zone);
    const aroundChangeOfClocks = fc.integer({ min: Date.UTC(2027, 2, 13), max: Date.UTC(2027, 2, 15) });
    fc.assert(
      fc.property(fc.oneof(instants, aroundChangeOfClocks), (instant) => {
        expect(`${jstDate(instant)} ${jst(instant).format('HH:mm')}`).toBe(tokyo.format(instant));
      }),
      { seed: 1, numRuns: 500 },
    );
  },
);

test('the next midnight is the first instant of the next day', () => {
  fc.assert(
    fc.property(instants, (instant) => {
      const midnight = nextJstMidnight(instant);
      expect(jstDate(midnight - 1)).toBe(jstDate(instant));
      expect(jstDate(midnight)).toBe(addDays(jstDate(instant), 1));
      expect(midnight - startOfJstDate(jstDate(instant))).toBe(DAY_MS);
    }),
    { seed: 2 },
  );
});

test('a business day ends at 05:00', () => {
  expect(businessDay(toMs('2027-01-01T04:59:59.999+09:00'))).toBe('2026-12-31');
  expect(businessDay(toMs('2027-01-01T05:00:00+09:00'))).toBe('2027-01-01');
});

test('6 January 2027 is a Wednesday', () => {
  expect(weekdayOf('2027-01-06')).toBe(3);
});
