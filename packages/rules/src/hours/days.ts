import { WEEKDAYS } from './schedule';

/** Kinds of day are the weekdays, 0 to 6, and these two. */
export const HOLIDAY = 7;
export const HOLIDAY_EVE = 8;

interface NamedDays {
  days: number[];
  /** "Weekdays" and "every day" give way to a day that is named outright. */
  general: boolean;
  length: number;
}

const KANJI = '日月火水木金土';
const ENGLISH = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

/** Every kind of dash and wave that people put between two times. NFKC folds ～ but not 〜. */
export const TO = '(?:[~〜∼〰\\-‐-―−ー→]+|から|より|to\\b)';

const WEEKDAY =
  `[${KANJI}](?:曜日?)?|` +
  '(?:sun|mon|tue(?:s)?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?)(?:days?)?(?![a-z])\\.?';
const WEEKDAY_SPAN = new RegExp(`(${WEEKDAY})(?:\\s*${TO}\\s*(${WEEKDAY}))?`, 'iy');

const OTHER_NAMES: [pattern: RegExp, days: number[], general: boolean][] = [
  [/(?:祝祭日?|祝日?|祭日?)の?前日?|holiday eves?/iy, [HOLIDAY_EVE], false],
  [/祝祭日?|祝日?|祭日?|(?:public )?holidays?/iy, [HOLIDAY], false],
  [/平日|weekdays?/iy, [1, 2, 3, 4, 5], true],
  [/weekends?/iy, [6, 0], false],
  [/毎日|全日|daily|every ?day/iy, [...WEEKDAYS], true],
];

export function matchAt(pattern: RegExp, text: string, at: number): RegExpExecArray | null {
  pattern.lastIndex = at;
  return pattern.exec(text);
}

const weekdayNamed = (name: string): number =>
  Math.max(KANJI.indexOf(name.charAt(0)), ENGLISH.indexOf(name.slice(0, 3).toLowerCase()));

/** The day, span of days or kind of day that is named at a place in the text. */
export function daysAt(text: string, at: number): NamedDays | null {
  for (const [pattern, days, general] of OTHER_NAMES) {
    const match = matchAt(pattern, text, at);
    if (match) return { days, general, length: match[0].length };
  }
  const [whole, from, to] = matchAt(WEEKDAY_SPAN, text, at) ?? [];
  if (!whole || !from) return null;
  const first = weekdayNamed(from);
  const count = ((weekdayNamed(to ?? from) - first + 7) % 7) + 1;
  const days = Array.from({ length: count }, (_, index) => (first + index) % 7);
  return { days, general: false, length: whole.length };
}
