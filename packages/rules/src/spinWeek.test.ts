import { expect, test } from 'vitest';
import { spinWeekAt } from './spinWeek';

const known = {
  streak: 2,
  recentSpins: [
    { spunOn: '2027-01-10', segment: 7, points: 10 },
    { spunOn: '2027-01-09', segment: 0, points: 1 },
  ],
};

test('a Sunday ends the week that began on Monday', () => {
  const week = spinWeekAt(known, '2027-01-10T23:59:59+09:00');
  expect(week.days[0].date).toBe('2027-01-04');
  expect(week.days.map((day) => day.points ?? 0)).toEqual([0, 0, 0, 0, 0, 1, 10]);
  expect(week.todaysSpin?.segment).toBe(7);
});

test('midnight in Japan brings a new spin and a clean week, and keeps the streak', () => {
  const week = spinWeekAt(known, '2027-01-11T00:00:00+09:00');
  expect(week).toMatchObject({ today: '2027-01-11', todaysSpin: undefined, streak: 2 });
  expect(week.days.filter((day) => day.points)).toEqual([]);
});

test('a missed day ends the streak', () => {
  expect(spinWeekAt(known, '2027-01-12T00:00:00+09:00').streak).toBe(0);
});
