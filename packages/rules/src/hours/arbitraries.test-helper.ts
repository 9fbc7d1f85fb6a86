import fc from 'fast-check';
import { type HoursRange, type RegularHours, toHoursRange, WEEKDAYS } from './schedule';

const STEP_MINUTES = 15;
const step = fc.integer({ min: 0, max: (36 * 60) / STEP_MINUTES }).map((steps) => steps * STEP_MINUTES);

/** One to three ranges of a day, in order, anywhere from 00:00 to 36:00. */
export const anyRanges: fc.Arbitrary<HoursRange[]> = fc
  .tuple(fc.uniqueArray(step, { minLength: 2, maxLength: 6 }), fc.boolean())
  .map(([times, hasLastOrder]) => {
    const sorted = times.toSorted((a, b) => a - b);
    return sorted.flatMap((close, index) => {
      const open = sorted[index - 1];
      if (open === undefined || index % 2 === 0) return [];
      return toHoursRange({ open, close, lastOrder: hasLastOrder ? close - 10 : null });
    });
  });

const rangesOrOff = fc.oneof({ weight: 4, arbitrary: anyRanges }, { weight: 1, arbitrary: fc.constant([]) });

export const anyRegularHours: fc.Arbitrary<RegularHours> = fc
  .record({
    kinds: fc.array(rangesOrOff, { minLength: 3, maxLength: 3 }),
    kindByDay: fc.array(fc.nat(2), { minLength: 7, maxLength: 7 }),
    holidayHours: fc.option(rangesOrOff, { freq: 2 }),
    holidayEveHours: fc.option(anyRanges, { freq: 2 }),
  })
  .map(({ kinds, kindByDay, holidayHours, holidayEveHours }) => {
    const rangesOf = (weekday: number): readonly HoursRange[] => kinds[kindByDay[weekday] ?? 0] ?? [];
    return {
      hours: WEEKDAYS.flatMap((weekday) => rangesOf(weekday).map((range) => ({ weekday, ...range }))),
      daysOff: WEEKDAYS.filter((weekday) => rangesOf(weekday).length === 0),
      holidayHours: holidayHours && [...holidayHours],
      holidayEveHours,
    };
  });
