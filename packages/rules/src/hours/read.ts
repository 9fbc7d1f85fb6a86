import { readClauses } from './clauses';
import { HOLIDAY, HOLIDAY_EVE } from './days';
import { readDaysOff } from './days-off';
import { attempt, type HoursProblem, type Reading, refuse } from './problems';
import { type HoursRange, type RegularHours, toHoursRange, WEEKDAYS, WEEKDAYS_FROM_MONDAY } from './schedule';
import { inOrder, type Week, weekOf } from './week';

/** The two cells of a sheet, or fields of a form, as a person typed them. Either may be empty. */
export interface WrittenHours {
  hours: string;
  closed: string;
}

type HoursReading =
  | { ok: true; regular: RegularHours; note: string | null }
  | { ok: false; field: keyof WrittenHours; problem: HoursProblem };

const plain = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/\r\n?/g, '\n')
    // A hyphen typed for the long vowel, as in オ-ダ-.
    .replace(/(?<=[オダナバ])[-−―]/g, 'ー')
    .trim();

function regularHoursOf(week: Week, daysOff: number[]): RegularHours {
  const isOff = (day: number): boolean => daysOff.includes(day) || week.get(day)?.length === 0;
  const rangesOf = (day: number): HoursRange[] | null =>
    isOff(day) ? [] : (week.get(day)?.map(toHoursRange) ?? null);

  const missing = WEEKDAYS_FROM_MONDAY.filter((weekday) => rangesOf(weekday) === null);
  if (week.size > 0 && missing.length > 0) refuse('daysMissing', '', missing);
  return {
    hours: WEEKDAYS.flatMap((weekday) => (rangesOf(weekday) ?? []).map((range) => ({ weekday, ...range }))),
    daysOff: WEEKDAYS.filter(isOff),
    holidayHours: rangesOf(HOLIDAY),
    holidayEveHours: rangesOf(HOLIDAY_EVE),
  };
}

/** Reads a branch's hours and closed days. What could be meant in two ways is refused, never guessed. */
export function readHours(written: WrittenHours): HoursReading {
  const off = attempt(() => readDaysOff(plain(written.closed)));
  if (!off.ok) return { ok: false, field: 'closed', problem: off.problem };

  const reading = attempt(() => {
    const text = plain(written.hours);
    const { clauses, remarks } = text ? readClauses(text) : { clauses: [], remarks: [] };
    return {
      regular: regularHoursOf(weekOf(clauses, text), off.value.days),
      note: [...new Set([...remarks, ...off.value.remarks])].join('\n') || null,
    };
  });
  return reading.ok
    ? { ok: true, ...reading.value }
    : { ok: false, field: 'hours', problem: reading.problem };
}

/** Reads the hours of one special date. `休業` or `closed` gives no ranges. */
export function readDayHours(typed: string): Reading<HoursRange[]> {
  return attempt(() => {
    const text = plain(typed).replace(/^(?:臨時|終日)(?=休)/, '');
    const { clauses, remarks } = readClauses(text);
    const forDays = clauses.find(({ days }) => days.length > 0);
    const extra = forDays ? text.slice(forDays.start, forDays.end) : remarks[0];
    if (extra) refuse('daysOnADate', extra);
    return inOrder(clauses.flatMap(({ ranges }) => ranges)).map(toHoursRange);
  });
}
