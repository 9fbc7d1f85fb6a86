import type { HoursRange, SpecialDate } from '@loyalty/rules/hours/schedule';
import { addDays, type JstDate } from '@loyalty/rules/jst';

/** Dates in a row with the same hours, and the branches that have exactly that run. */
export interface SpecialRun<Branch> {
  key: string;
  from: JstDate;
  to: JstDate;
  hours: HoursRange[];
  stores: Branch[];
}

type Run = Pick<SpecialRun<unknown>, 'from' | 'to' | 'hours'>;

function runsOf(dates: SpecialDate[], maxDays: number): Run[] {
  const runs: Run[] = [];
  for (const { date, hours } of dates) {
    const last = runs.at(-1);
    const continues = last && addDays(last.to, 1) === date && date < addDays(last.from, maxDays);
    if (continues && JSON.stringify(last.hours) === JSON.stringify(hours)) last.to = date;
    else runs.push({ from: date, to: date, hours });
  }
  return runs;
}

/** Puts back together the spans that head office set, earliest first. */
export function specialRuns<Branch extends { specialDates: SpecialDate[] }>(
  stores: Branch[],
  maxDays: number,
): SpecialRun<Branch>[] {
  const runs = new Map<string, SpecialRun<Branch>>();
  for (const store of stores) {
    for (const run of runsOf(store.specialDates, maxDays)) {
      const key = JSON.stringify(run);
      if (!runs.has(key)) runs.set(key, { ...run, key, stores: [] });
      runs.get(key)?.stores.push(store);
    }
  }
  return [...runs.values()].sort((a, b) => a.key.localeCompare(b.key));
}
