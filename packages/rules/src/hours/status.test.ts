import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays, DAY_MS, MINUTE_MS, startOfJstDate } from '../jst';
import { anyRanges, anyRegularHours } from './arbitraries.test-helper';
import { hoursOn, spansOn } from './day';
import { readDayHours, readHours } from './read';
import { isOpenAt, statusAt } from './status';

// 2027-01-08 is a Friday, and Monday the 11th is a holiday.
const holidays = new Set(['2027-01-11', '2027-05-03', '2027-05-04']);
const at = (time) => Date.parse(`2027-${time}+09:00`);

const branch = (hours, closed = '', special = {}) => ({
  ...readHours({ hours, closed }).regular,
  specialDates: Object.entries(special).map(([date, text]) => ({ date, hours: readDayHours(text).value })),
});
const status = (schedule, time) => statusAt(schedule, holidays, at(time));

describe('status', () => {
  const late = branch('17:00-26:00(L.O.25:30)', '土');

  it("keeps Friday's range open into a Saturday that is off", () => {
    expect(status(late, '01-09T00:59')).toEqual({
      state: 'open',
      closesAt: at('01-09T02:00'),
      lastOrderAt: at('01-09T01:30'),
      closingSoon: false,
    });
    expect(status(late, '01-09T01:00').closingSoon).toBe(true);
    expect(status(late, '01-10T01:00').state).toBe('closed');
  });

  it('opens on the minute and is closed at closing time', () => {
    expect(status(late, '01-08T16:59:59')).toEqual({ state: 'closed', opensAt: at('01-08T17:00') });
    expect(status(late, '01-08T17:00').state).toBe('open');
    expect(status(late, '01-09T02:00')).toEqual({ state: 'closed', opensAt: at('01-10T17:00') });
  });

  it('joins ranges that touch', () => {
    const status14 = status(branch('11:00-15:00(L.O.14:30) 15:00-23:00'), '01-08T14:45');
    expect(status14).toMatchObject({ closesAt: at('01-08T23:00'), lastOrderAt: null, closingSoon: false });
  });

  it('gives a branch that never closes no closing time, until a day off comes near', () => {
    expect(status(branch('24時間営業'), '01-08T23:59')).toMatchObject({ state: 'open', closesAt: null });
    expect(status(branch('24時間営業', '', { '2027-01-10': '休業' }), '01-08T12:00').closesAt).toBe(
      at('01-10T00:00'),
    );
  });

  it('never calls a branch with no hours closed, but for a special date', () => {
    const unlisted = branch('', '月', { '2027-01-09': '休業', '2027-01-12': '17:00-20:00' });
    expect(status(unlisted, '01-08T18:00')).toEqual({ state: 'unlisted' });
    expect(status(unlisted, '01-09T18:00').state).toBe('closed');
    expect(status(unlisted, '01-12T18:00').state).toBe('open');
  });

  it('ranks special date, day off, eve, holiday and weekday in that order', () => {
    const text = '17:00-23:00 祝日12:00-22:00 祝前日17:00-29:00';
    const kind = (schedule, date) => hoursOn(schedule, holidays, `2027-${date}`).kind;
    expect(['05-01', '05-02', '05-03', '05-04'].map((date) => kind(branch(text), date))).toEqual([
      'weekday',
      'holidayEve',
      'holidayEve',
      'holiday',
    ]);
    expect(kind(branch(text, '月'), '05-03')).toBe('dayOff');
    expect(kind(branch(text, '祝日'), '05-03')).toBe('dayOff');
    expect(kind(branch(text, '月', { '2027-05-03': '12:00-15:00' }), '05-03')).toBe('special');
  });

  it('tells as the next change the first minute at which the status differs', () => {
    const first = '2027-01-08';
    const dates = Array.from({ length: 21 }, (_, day) => addDays(first, day - 1));
    const special = fc.record({
      date: fc.constantFrom(...dates),
      hours: fc.oneof(anyRanges, fc.constant([])),
    });
    const specialDates = fc.uniqueArray(special, { selector: ({ date }) => date, maxLength: 4 });

    fc.assert(
      fc.property(anyRegularHours, specialDates, fc.nat(7 * 24 * 60), (regular, specials, minute) => {
        const schedule = { ...regular, specialDates: specials };
        const spans = dates.flatMap((date) => spansOn(schedule, holidays, date));
        const isOpen = (time) => spans.some(({ opensAt, closesAt }) => opensAt <= time && time < closesAt);
        const now = startOfJstDate(first) + minute * MINUTE_MS;
        const horizon = now + 7 * DAY_MS;
        let change = now;
        while (change <= horizon && isOpen(change) === isOpen(now)) change += MINUTE_MS;

        const told = statusAt(schedule, holidays, now);
        expect(told.state).toBe(isOpen(now) ? 'open' : 'closed');
        expect(isOpenAt(schedule, holidays, now)).toBe(isOpen(now));
        const toldChange = told.closesAt ?? told.opensAt ?? Infinity;
        if (change <= horizon) expect(toldChange).toBe(change);
        else expect(toldChange).toBeGreaterThan(horizon);
      }),
      { seed: 4, numRuns: 500 },
    );
  });
});
