import { expect, it } from 'vitest';
import { specialRuns } from './specialRuns';

const short = [{ open: '15:00', close: '21:00', lastOrder: null }];
const branch = (name, hoursByDate) => ({
  name,
  specialDates: Object.entries(hoursByDate).map(([date, hours]) => ({ date, hours })),
});

it('joins dates in a row with the same hours, and branches with the same run', () => {
  const stores = [
    branch('A', { '2027-12-31': [], '2028-01-01': [], '2028-01-02': short, '2028-01-04': short }),
    branch('B', { '2027-12-31': [], '2028-01-01': [] }),
  ];
  const runs = (maxDays) =>
    specialRuns(stores, maxDays).map((run) => `${run.from} ${run.to} ${run.stores.map(({ name }) => name)}`);
  expect(runs(366)).toEqual([
    '2027-12-31 2028-01-01 A,B',
    '2028-01-02 2028-01-02 A',
    '2028-01-04 2028-01-04 A',
  ]);
  expect(runs(1)).toHaveLength(4);
});
