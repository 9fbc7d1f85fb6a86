import { formatWeekday, type Language } from '../format';

type HoursCause = keyof typeof EXPLANATIONS;

/** Why hours were refused. `quote` is the part of the text at fault. */
export interface HoursProblem {
  cause: HoursCause;
  quote: string;
  weekdays: number[];
}

type Explanation = Record<Language, (quote: string, days: string) => string>;

const EXPLANATIONS = {
  notUnderstood: {
    en: (quote) =>
      `"${quote}" was not understood. Write hours like "Mon-Fri 17:00-23:00; Sat,Sun 12:00-23:00".`,
    ja: (quote) =>
      `「${quote}」を読み取れません。「月～金 17:00～23:00 土日 12:00～23:00」のように入力してください。`,
  },
  noClosingTime: {
    en: (quote) => `"${quote}" has no closing time.`,
    ja: (quote) => `「${quote}」に閉店時刻がありません。`,
  },
  impossibleTime: {
    en: (quote) => `"${quote}" is not a possible time. Closing may be written up to 36:00.`,
    ja: (quote) => `「${quote}」は時刻として正しくありません。閉店時刻は36:00まで入力できます。`,
  },
  morningOrEvening: {
    en: (quote) =>
      `"${quote}" could be a.m. or p.m. Use the 24-hour clock: 05:00, 14:00, or 26:00 for 2 a.m.`,
    ja: (quote) =>
      `「${quote}」は午前か午後か判断できません。「05:00」「14:00」「翌2:00」のように入力してください。`,
  },
  rangesOverlap: {
    en: (quote) => `"${quote}" overlaps other hours of the same day.`,
    ja: (quote) => `「${quote}」が同じ日のほかの時間帯と重なっています。`,
  },
  lastOrderOutside: {
    en: (quote) => `The last order "${quote}" is outside the opening hours.`,
    ja: (quote) => `ラストオーダー「${quote}」が営業時間の外にあります。`,
  },
  addOrReplace: {
    en: (quote) =>
      `It is unclear whether "${quote}" adds to the other hours or replaces them. Write each day's hours in full, once.`,
    ja: (quote) =>
      `「${quote}」がほかの営業時間への追加か変更か判断できません。曜日ごとに、その日の営業時間をまとめて入力してください。`,
  },
  whichDays: {
    en: (quote) => `It is unclear which days "${quote}" is for. Write the days first, then all their hours.`,
    ja: (quote) =>
      `「${quote}」がどの曜日の営業時間か判断できません。曜日のあとに、その日の営業時間をまとめて入力してください。`,
  },
  daysMissing: {
    en: (_, days) => `No hours are given for ${days}. Add them, or list the day under closed days.`,
    ja: (_, days) => `${days}の営業時間がありません。営業時間を追加するか、定休日に入力してください。`,
  },
  notAWeeklyDayOff: {
    en: (quote) =>
      `"${quote}" is not a weekly day off. Closed days take weekdays and holidays; set other closures as special dates.`,
    ja: (quote) =>
      `「${quote}」は毎週の定休日として読み取れません。定休日には曜日と祝日を入力し、それ以外の休みは特別営業日に登録してください。`,
  },
  daysOnADate: {
    en: (quote) => `A special date takes times alone, such as "17:00-22:00", or "closed". Remove "${quote}".`,
    ja: (quote) =>
      `特別営業日には「17:00～22:00」のような時刻か「休業」だけを入力します。「${quote}」を削除してください。`,
  },
} satisfies Record<string, Explanation>;

const ENGLISH_WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const MAX_QUOTE_LENGTH = 60;

export function explainHoursProblem({ cause, quote, weekdays }: HoursProblem, language: Language): string {
  const days =
    language === 'ja'
      ? weekdays.map((weekday) => `${formatWeekday(weekday, 'ja')}曜日`).join('・')
      : weekdays.map((weekday) => ENGLISH_WEEKDAYS[weekday]).join(', ');
  const characters = [...quote.replace(/\s+/g, ' ').trim()];
  const shown = characters.slice(0, MAX_QUOTE_LENGTH).join('');
  const explanation: Explanation = EXPLANATIONS[cause];
  return explanation[language](characters.length > MAX_QUOTE_LENGTH ? `${shown}…` : shown, days);
}

class Unreadable extends Error {
  constructor(readonly problem: HoursProblem) {
    super(problem.cause);
  }
}

/** Stops a reading. Only `attempt` catches it, so it never leaves this folder. */
export function refuse(cause: HoursCause, quote: string, weekdays: number[] = []): never {
  // A quote that starts inside brackets leaves their end out too.
  throw new Unreadable({ cause, quote: quote.replace(/^([^()]+)\)$/, '$1'), weekdays });
}

export type Reading<Value> = { ok: true; value: Value } | { ok: false; problem: HoursProblem };

export function attempt<Value>(read: () => Value): Reading<Value> {
  try {
    return { ok: true, value: read() };
  } catch (error) {
    if (error instanceof Unreadable) return { ok: false, problem: error.problem };
    throw error;
  }
}
