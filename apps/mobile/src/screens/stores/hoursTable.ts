import { hoursOn, spansOn } from '@loyalty/rules/hours/day';
import {
  hasRegularHours,
  weekdayHours,
  WEEKDAYS_FROM_MONDAY,
  type Holidays,
  type HoursRange,
  type Schedule,
} from '@loyalty/rules/hours/schedule';
import { addDays, jstDate, weekdayOf, type JstDate } from '@loyalty/rules/jst';

/** A weekday (0 is Sunday), a kind of day, or a special date. */
type Rule = number | 'holiday' | 'holidayEve' | JstDate;

export interface HoursLine {
  ranges: HoursRange[];
  /** `lastNight` is yesterday's line, while its hours are still running. */
  mark: 'today' | 'lastNight' | null;
}

interface HoursTable {
  regular: (HoursLine & { rule: number | 'holiday' | 'holidayEve' })[];
  /** Dates in a row with the same hours share a line. */
  special: (HoursLine & { from: JstDate; to: JstDate })[];
}

/** The line that a date takes its hours from. */
function ruleOn(store: Schedule, holidays: Holidays, date: JstDate): Rule {
  const { kind } = hoursOn(store, holidays, date);
  if (kind === 'special') return date;
  if (kind === 'holiday' || kind === 'holidayEve') return kind;
  return kind === 'dayOff' && !store.daysOff.includes(weekdayOf(date)) ? 'holiday' : weekdayOf(date);
}

/** Today's mark goes on the line in force, so on a public holiday it is not on the weekday's. */
export function hoursTable(store: Schedule, holidays: Holidays, now: number): HoursTable {
  const today = jstDate(now);
  const yesterday = addDays(today, -1);
  const runsOn = spansOn(store, holidays, yesterday).some(
    (span) => span.opensAt <= now && now < span.closesAt,
  );
  const todaysRule = ruleOn(store, holidays, today);
  const lastNightsRule = runsOn ? ruleOn(store, holidays, yesterday) : null;
  const markOf = (rule: Rule): HoursLine['mark'] =>
    rule === todaysRule ? 'today' : rule === lastNightsRule ? 'lastNight' : null;

  const rules = [
    ...WEEKDAYS_FROM_MONDAY.map((weekday) => [weekday, weekdayHours(store, weekday)] as const),
    ['holidayEve', store.holidayEveHours] as const,
    ['holiday', store.holidayHours] as const,
  ];
  const regular = hasRegularHours(store)
    ? rules.flatMap(([rule, ranges]) => (ranges ? { rule, ranges, mark: markOf(rule) } : []))
    : [];

  const special: HoursTable['special'] = [];
  for (const { date, hours: ranges } of store.specialDates) {
    const mark = markOf(date);
    if (date < today && !mark) continue;
    const last = special.at(-1);
    const continues =
      last &&
      last.mark !== 'lastNight' &&
      addDays(last.to, 1) === date &&
      JSON.stringify(last.ranges) === JSON.stringify(ranges);
    if (continues) last.to = date;
    else special.push({ from: date, to: date, ranges, mark });
  }
  return { regular, special };
}
