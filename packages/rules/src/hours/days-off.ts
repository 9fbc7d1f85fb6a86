import { daysAt, HOLIDAY_EVE, matchAt } from './days';
import { refuse } from './problems';

const NONE = /^(?:定休日)?:?(?:なし|無し?|ナシ|特になし|年中無休|無休|none|no|n\/a|[-‐-―−ー])$/i;
const REMARK = /不定休(?:あり)?|不定期?|年末年始|irregular|new year(?:'s)?(?: holidays?)?/iy;
// 月曜不定休 and 不定休(月曜) mean some Mondays, not all.
const SOME_OF_A_WEEKDAY = /[月火水木金土日曜]\s*\(?不定(?!休あり)|不定[休期]?\s*\(/;
const FILLER =
  /年中無休|無休|なし|毎週|定休日?|休業|休み|及び|および|と|every\b|and\b|closed|[\s/、,・.。:;&()※]/iy;

/** Reads the closed-days cell, in NFKC: the kinds of day that are off, and remarks for the note. */
export function readDaysOff(text: string): { days: number[]; remarks: string[] } {
  const days: number[] = [];
  const remarks: string[] = [];
  if (NONE.test(text)) return { days, remarks };
  if (SOME_OF_A_WEEKDAY.test(text)) refuse('notAWeeklyDayOff', text);

  for (let at = 0; at < text.length;) {
    const remark = matchAt(REMARK, text, at)?.[0];
    const filler = remark ?? matchAt(FILLER, text, at)?.[0];
    const named = filler ? null : daysAt(text, at);
    if (!filler && (!named || named.days.includes(HOLIDAY_EVE))) refuse('notAWeeklyDayOff', text);
    // On its own in a note, 年末年始 would not say that the branch is closed then.
    if (remark) remarks.push(remark === '年末年始' ? '年末年始は休業' : remark);
    days.push(...(named?.days ?? []));
    at += filler?.length ?? named?.length ?? 1;
  }
  return { days, remarks };
}
