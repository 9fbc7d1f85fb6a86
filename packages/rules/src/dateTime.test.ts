import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readingsOfDateTime } from './dateTime';
import { jst, toMs } from './jst';

it.each([
  ['2027/1/5 19:30', '2027-01-05T19:30'],
  ['２０２７／１／５　１９：３０', '2027-01-05T19:30'],
  ['2027年1月5日（火）19時30分', '2027-01-05T19:30'],
  ['2027年1月5日 火曜日 午後7時', '2027-01-05T19:00'],
  ['2027年1月5日 午後0:15', '2027-01-05T12:15'],
  ['令和9年1月5日 19:30', '2027-01-05T19:30'],
  ['R9.1.5 19:30', '2027-01-05T19:30'],
  ['2027/1/5 25:30', '2027-01-06T01:30'],
  ['2027/1/5 12:05 AM', '2027-01-05T00:05'],
  ['2027-01-05T10:30:15.250Z', '2027-01-05T19:30:15'],
  ['2027-01-05 05:30 -0500', '2027-01-05T19:30'],
  ['2027/1/5 19:30 (JST)', '2027-01-05T19:30'],
  ['Tue, 05 Jan 2027 10:30:00 GMT', '2027-01-05T19:30'],
  ['January 5th, 2027 at 7pm', '2027-01-05T19:00'],
  ['05-Jan-27 19:30', '2027-01-05T19:30'],
  ['12/25/2026 7:30 PM', '2026-12-25T19:30'],
  ['25.12.2026 19:30', '2026-12-25T19:30'],
  ['1/1/2027 19:30', '2027-01-01T19:30'],
  ['20270105193015', '2027-01-05T19:30:15'],
  ['46392.8125', '2027-01-05T19:30'],
  ['2027/1/5', '2027-01-05T00:00'],
])('reads %s', (written, inJapan) => {
  expect(readingsOfDateTime(written)).toEqual([toMs(`${inJapan}+09:00`)]);
});

it.each(['1/2/2027 19:30', '27/1/5 19:30', '01.02.27'])('finds more than one day in %s', (written) => {
  expect(readingsOfDateTime(written).length).toBeGreaterThan(1);
});

it.each([
  '',
  '1/5 19:30',
  '19:30',
  '2027/2/29 19:30',
  '2027/13/1',
  '2027/1/5 30:00',
  '2027/1/5 19:60',
  '2027/1/5 19:30 PM',
  '2027/1/5 午前12:30',
  '2027/1/5 19:30 CST',
  '2027/1/5 19:30-21:00',
  '2027/1/5 10:30-12:00',
  '2027/1/5 19時半',
  '5 Foo 2027',
  '0027/1/5',
  '########',
])('refuses "%s"', (written) => {
  expect(readingsOfDateTime(written)).toEqual([]);
});

const instants = fc
  .integer({ min: toMs('2020-01-01') / 60_000, max: toMs('2060-01-01') / 60_000 })
  .map((minute) => minute * 60_000);

it('reads back any minute from each way of writing it', () => {
  const patterns = fc.constantFrom(
    'YYYY/M/D H:mm',
    'YYYY-MM-DD HH:mm:ss',
    'YYYY.MM.DD h:mm A',
    'YYYY年M月D日H時m分',
    'YYYYMMDDHHmm',
    'YYYY-MM-DDTHH:mm:ss[+09:00]',
    'ddd, D MMM YYYY HH:mm',
    'dddd, MMMM D, YYYY h:mm:ss a',
  );
  fc.assert(
    fc.property(instants, patterns, (instant, pattern) => {
      expect(readingsOfDateTime(jst(instant).format(pattern))).toEqual([instant]);
      expect(readingsOfDateTime(new Date(instant).toISOString())).toEqual([instant]);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

it('never settles on a wrong day when the year does not come first in full', () => {
  const patterns = fc.constantFrom(
    'M/D/YYYY H:mm',
    'DD.MM.YYYY H:mm',
    'YY/M/D H:mm',
    'M/D/YY H:mm',
    'D-M-YY H:mm',
  );
  fc.assert(
    fc.property(instants, patterns, (instant, pattern) => {
      expect(readingsOfDateTime(jst(instant).format(pattern))).toContain(instant);
    }),
    { seed: 2, numRuns: 2000 },
  );
});

it('gives only real instants, whatever the text', () => {
  const pieces = fc.constantFrom(
    '2027',
    '1',
    '05',
    '31',
    '99',
    '/',
    '-',
    ':',
    ' ',
    '年',
    '時',
    'pm',
    'jan',
    'T',
    'Z',
    '+',
  );
  fc.assert(
    fc.property(fc.string({ unit: pieces, maxLength: 12 }), (tail) => {
      for (const text of [tail, `2027/1/5${tail}`])
        expect(readingsOfDateTime(text).every(Number.isSafeInteger)).toBe(true);
    }),
    { seed: 3, numRuns: 3000 },
  );
});
