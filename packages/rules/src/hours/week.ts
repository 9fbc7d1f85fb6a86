import type { Clause, WrittenRange } from './clauses';
import { HOLIDAY, HOLIDAY_EVE } from './days';
import { refuse } from './problems';
import { WEEKDAYS } from './schedule';

/** Each kind of day that the text covers, with its ranges in order. None means closed. */
export type Week = Map<number, WrittenRange[]>;

const TEN_O_CLOCK = 10 * 60;

const overlap = (a: WrittenRange, b: WrittenRange): boolean => a.open < b.close && b.open < a.close;
const overlapsAny = (range: WrittenRange, others: WrittenRange[]): boolean =>
  others.some((other) => overlap(range, other));

/** One day's ranges, earliest first. */
export function inOrder(written: WrittenRange[]): WrittenRange[] {
  const ranges: WrittenRange[] = [];
  for (const range of written) {
    if (ranges.some(({ open, close }) => open === range.open && close === range.close && !range.lastOrder)) {
      continue;
    }
    if (overlapsAny(range, ranges)) refuse('rangesOverlap', range.quote);
    // After "11:00-14:00", "7:00-10:00" is more likely dinner than breakfast; "0:00-5:00" may be either night.
    if (range.open < TEN_O_CLOCK && ranges.some(({ open }) => open > range.open)) {
      refuse('morningOrEvening', range.quote);
    }
    ranges.push(range);
  }
  return ranges.sort((a, b) => a.open - b.open);
}

/** An exception is certain only when it restates the whole day: "Sun 12:00-15:00" may be an extra lunch. */
function replaces(exception: Clause, usual: WrittenRange[]): boolean {
  const last = exception.ranges.at(-1);
  return !last || (usual.every((range) => overlapsAny(range, exception.ranges)) && overlapsAny(last, usual));
}

/** In "weekdays 11-14, weekends 11-15, dinner 17-22", dinner may be for every day. */
function checkLastRange(clauses: Clause[]): void {
  const [first, ...later] = clauses.at(-1)?.ranges ?? [];
  const earlier = clauses.slice(0, -1).flatMap(({ ranges }) => ranges);
  const stray = later.find((range) => range.standsApart && !overlapsAny(range, earlier));
  if (first && stray && earlier.length > 0) refuse('whichDays', stray.quote);
}

const haveSameDays = (a: Clause, b: Clause): boolean => a.days.join() === b.days.join();

/** "Weekdays lunch …, weekdays dinner …" is one clause. */
function joinRepeats(clauses: Clause[]): Clause[] {
  const joined: Clause[] = [];
  for (const clause of clauses) {
    const same = joined.find((other) => haveSameDays(other, clause) && !other.closed && !clause.closed);
    if (same) same.ranges.push(...clause.ranges);
    else joined.push({ ...clause, ranges: [...clause.ranges] });
  }
  return joined.map((clause) => ({ ...clause, ranges: inOrder(clause.ranges) }));
}

/** Gives each kind of day the one clause that is certainly its own. */
export function weekOf(written: Clause[], text: string): Week {
  const quote = ({ start, end }: Clause): string => text.slice(start, end);
  const unclear = (clause: Clause): never => refuse('addOrReplace', quote(clause));

  checkLastRange(written);
  const clauses = joinRepeats(written);
  const usual = clauses.find(({ days }) => days.length === 0);
  if (usual?.closed) refuse('whichDays', quote(usual));

  const week: Week = new Map();
  for (const day of [...WEEKDAYS, HOLIDAY, HOLIDAY_EVE]) {
    const naming = clauses.filter(({ days }) => days.includes(day));
    const general = naming.filter(({ generalDays }) => generalDays.includes(day));
    const outright = naming.filter((clause) => !general.includes(clause));
    const closed = outright.find((clause) => clause.closed);
    const rival = general[1] ?? (closed ? undefined : outright[1]);
    if (rival) unclear(rival);

    const chosen = closed ?? outright[0] ?? general[0];
    const replaced = (chosen !== general[0] && general[0]) || usual;
    if (chosen && replaced && !replaces(chosen, replaced.ranges)) unclear(chosen);
    if (chosen?.closed && day === HOLIDAY_EVE) refuse('notAWeeklyDayOff', quote(chosen));
    if (chosen) week.set(day, chosen.ranges);
  }
  if (!usual) return week;

  const unnamed = WEEKDAYS.filter((day) => !week.has(day));
  if (unnamed.length === 0) unclear(clauses[1] ?? usual);
  for (const day of unnamed) week.set(day, usual.ranges);
  // An exception for 平日 is not for a holiday that falls on one.
  if (!week.has(HOLIDAY) && clauses.some(({ generalDays }) => generalDays.length > 0)) {
    week.set(HOLIDAY, usual.ranges);
  }
  return week;
}
