import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatTime } from '../format';
import { toHoursRange, WEEKDAYS } from '../hours/schedule';
import { isOpenAt } from '../hours/status';
import { addDays, HOUR_MS, MINUTE_MS, startOfJstDate, toMs } from '../jst';
import { HOLD_MS, SLOT_MS } from './limits';
import { freeSeats, nearestTimes } from './seats';
import { dateOfSlot, onlineDates, slotsOn } from './slots';
import { findStranded } from './stranded';
import { formatVisit } from './wording';

const RUNS = { seed: 5, numRuns: 300 };
const FRIDAY = '2027-01-08';
const NOW = toMs('2027-01-06T12:00:00+09:00');

const calendarOf = (ranges, rest = {}) => ({
  holidays: new Set(['2027-01-11']),
  schedule: {
    hours: WEEKDAYS.flatMap((weekday) => ranges.map((range) => ({ lastOrder: null, ...range, weekday }))),
    daysOff: [],
    holidayHours: null,
    holidayEveHours: null,
    specialDates: [],
    ...rest,
  },
});
const times = (ranges, date = FRIDAY, now = NOW) =>
  slotsOn(calendarOf(ranges), date, now, 'online').map(formatTime).join(' ');

test.each([
  [[{ open: '17:00', close: '19:30' }], '17:00 17:30 18:00 18:30'],
  [[{ open: '17:15', close: '19:00' }], '17:15 17:45'],
  [[{ open: '23:00', close: '01:30' }], '23:00 23:30 00:00 00:30'],
  [[{ open: '17:00', close: '21:00', lastOrder: '18:00' }], '17:00 17:30 18:00'],
  [[{ open: '17:00', close: '19:00', lastOrder: '18:45' }], '17:00 17:30 18:00'],
  [
    [
      { open: '11:30', close: '13:00' },
      { open: '17:00', close: '18:00' },
    ],
    '11:30 12:00 17:00',
  ],
  [[{ open: '17:00', close: '17:45' }], ''],
])('%j offers %j', (ranges, expected) => expect(times(ranges)).toBe(expected));

test('a branch that never closes offers its last hour, unless the next day is off', () => {
  const allDay = [{ open: '00:00', close: '00:00' }];
  expect(slotsOn(calendarOf(allDay), FRIDAY, NOW, 'online')).toHaveLength(48);
  expect(slotsOn(calendarOf(allDay, { daysOff: [6] }), FRIDAY, NOW, 'online')).toHaveLength(47);
});

test('slots run from exactly an hour ahead to the end of the thirtieth night', () => {
  const ranges = [{ open: '23:00', close: '01:00' }];
  const now = toMs(`${FRIDAY}T22:30:00+09:00`);
  expect(times(ranges, FRIDAY, now)).toBe('23:30 00:00');
  expect(times(ranges, FRIDAY, now + 1)).toBe('00:00');
  expect(times(ranges, addDays(FRIDAY, 30), now)).toBe('23:00 23:30 00:00');
  expect(times(ranges, addDays(FRIDAY, 31), now)).toBe('');
});

test('after midnight, last night can be picked while it has a slot left', () => {
  const calendar = calendarOf([{ open: '17:00', close: '03:00' }]);
  expect(onlineDates(calendar, toMs('2027-01-09T01:00:00+09:00'))[0]).toBe(FRIDAY);
  expect(onlineDates(calendar, toMs('2027-01-09T01:01:00+09:00'))[0]).toBe('2027-01-09');
});

const anyRange = fc
  .record({ open: fc.nat(95), length: fc.integer({ min: 1, max: 96 }), lastOrder: fc.option(fc.nat(8)) })
  .map(({ open, length, lastOrder }) => {
    const close = Math.min(open + length, 144);
    return toHoursRange({
      open: open * 15,
      close: close * 15,
      lastOrder: lastOrder === null ? null : Math.max(open + 1, close - lastOrder) * 15,
    });
  });
const anyCalendar = fc
  .tuple(
    anyRange,
    fc.subarray([...WEEKDAYS], { maxLength: 3 }),
    fc.option(anyRange),
    fc.array(anyRange, { maxLength: 1 }),
  )
  .map(([range, daysOff, eve, special]) =>
    calendarOf([range], {
      daysOff,
      holidayEveHours: eve && [eve],
      specialDates: [{ date: FRIDAY, hours: special }],
    }),
  );

test("every slot can be booked, is not stranded, and has an hour in which the app's status says open", () => {
  fc.assert(
    fc.property(anyCalendar, fc.nat(7), fc.nat(3 * 24 * 60), (calendar, days, minutes) => {
      const now = NOW + minutes * MINUTE_MS;
      const slots = slotsOn(calendar, addDays('2027-01-06', days), now, 'online');
      for (const slot of slots) {
        expect(slot - now).toBeGreaterThanOrEqual(HOUR_MS);
        expect(dateOfSlot(calendar, slot, now, 'online')).toBeDefined();
        for (const later of [0, 15, 30, 45, 59]) {
          expect(isOpenAt(calendar.schedule, calendar.holidays, slot + later * MINUTE_MS)).toBe(true);
        }
      }
      const holds = slots.map((startsAt) => ({ startsAt, party: 1 }));
      expect(findStranded({ ...calendar, seats: 4, closedDown: false }, holds, now).size).toBe(0);
    }),
    RUNS,
  );
});

const anyHold = fc.record({
  startsAt: fc.nat(40).map((quarter) => startOfJstDate(FRIDAY) + (quarter * SLOT_MS) / 2),
  party: fc.integer({ min: 1, max: 10 }),
});
const fullest = (holds, from: number) =>
  Math.max(
    ...Array.from({ length: HOLD_MS / MINUTE_MS }, (_, minute) => from + minute * MINUTE_MS).map((moment) =>
      holds
        .filter(({ startsAt }) => startsAt <= moment && moment < startsAt + HOLD_MS)
        .reduce((sum, { party }) => sum + party, 0),
    ),
  );

test('free seats agree with counting the room every minute of the stay', () => {
  fc.assert(
    fc.property(fc.array(anyHold), anyHold, (holds, { startsAt }) => {
      expect(freeSeats(30, holds, startsAt)).toBe(30 - fullest(holds, startsAt));
    }),
    RUNS,
  );
});

test('after a cut in seats, the parties kept fit, and no stranded one would', () => {
  const calendar = calendarOf([{ open: '00:00', close: '00:00' }]);
  fc.assert(
    fc.property(fc.array(anyHold), fc.integer({ min: 1, max: 20 }), (holds, seats) => {
      const stranded = findStranded({ ...calendar, seats, closedDown: false }, holds, NOW);
      const kept = holds.filter((hold) => !stranded.has(hold));
      for (const { startsAt } of kept) expect(fullest(kept, startsAt)).toBeLessThanOrEqual(seats);
      for (const { startsAt, party } of stranded.keys())
        expect(fullest(kept, startsAt) + party).toBeGreaterThan(seats);
    }),
    RUNS,
  );
});

test('a full time is offered the nearest free ones, in order', () => {
  expect(nearestTimes([1, 2, 8, 9, 20], 6, 3)).toEqual([2, 8, 9]);
});

test('a time after midnight names its night and its morning', () => {
  const visit = { date: FRIDAY, startsAt: '2027-01-09T00:30:00+09:00' };
  expect(formatVisit(visit, 'ja')).toBe('1月8日(金)の深夜 00:30（日付は1月9日(土)）');
  expect(formatVisit(visit, 'en')).toBe('Night of Fri, Jan 8 at 00:30 (early on Sat, Jan 9)');
});
