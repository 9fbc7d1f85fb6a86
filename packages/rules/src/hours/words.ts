import { daysAt, matchAt, TO } from './days';
import { refuse } from './problems';
import { timeAt, type WrittenTime } from './times';

type Mark = 'to' | 'lastOrder' | 'allDay' | 'closed' | 'meal' | 'evening' | '(' | ')' | 'newline';

type Meaning =
  | { kind: 'time'; time: WrittenTime }
  | { kind: 'days'; days: number[]; general: boolean }
  | { kind: 'remark'; remark: string; setOff: boolean }
  | { kind: Mark };

/** A piece of written hours, and where it stands in the text. */
export type Word = Meaning & { start: number; end: number };

const MARKS: [kind: Mark | null, pattern: RegExp][] = [
  ['newline', /\n/y],
  ['allDay', /24\s*(?:時間(?:営業)?|h(?:ours)?(?:営業)?)|open 24 hours|終日営業/iy],
  ['to', new RegExp(TO, 'iy')],
  [
    'lastOrder',
    /(?:お?料理|フード|お?食事|食べ物|ドリンク)?\s?(?:ラスト・?オーダー?|オーダー・?ストップ|last orders?|l[.:・/]?\s?o(?![a-z])\.?|o[.:]?\s?s(?![a-z])\.?)/iy,
  ],
  [null, /年中無休|無休|営業時間|通常|まで|迄|頃|ごろ|くらい|は|と|and\b|[ \t/、,・·.。:;|&"「」※*]/iy],
  ['closed', /定休日?|休業日?|休店日?|お?休み|休|closed/iy],
  ['evening', /ディナー(?:タイム|営業)?|夜(?:の部|営業)?|夕食|dinner/iy],
  [
    'meal',
    /(?:ランチ|モーニング|カフェ|ティー|バー)(?:タイム|営業)?|[朝昼](?:の部|営業|食)?|喫茶|居酒屋|lunch/iy,
  ],
  ['(', /[([【〔<《]/y],
  [')', /[)\]】〕>》]/y],
];

const BRACKETED = /\(([^()]*)\)|※([^※\n()]*)/y;
const REST_OF_LINE = /[^\n]*/y;

// These hold a digit or a day's kanji, yet name no time of day and no day of the week.
const HARMLESS =
  /\d+\s*(?:名|人|組|円|台|席|階|分前|時間前|日前|週間前)|[前当一]日|日帰り|日によ|日替|日本|[料現]金|土産|曜日によ/g;
const TIME_OR_DAY =
  /\d|[月火水木金土日祝祭]|週末|正午|[一二三四五六七八九十]時|\b(?:mon|tue|wed|thu|fri|sat|sun|week|holiday|noon|midnight)/i;
// Beside a range, these turn it into a break.
const BREAK = /^(?:休憩(?:時間|中)?|準備中|仕込み中?|中休み|昼休み|クローズ|close|break|を?除く|以外)$/i;

function knownWordAt(text: string, start: number): { meaning: Meaning | null; length: number } | null {
  const time = text[start] === ' ' || text[start] === '\n' ? null : timeAt(text, start);
  if (time) return { meaning: { kind: 'time', time }, length: time.text.length };
  const named = daysAt(text, start);
  if (named) {
    return { meaning: { kind: 'days', days: named.days, general: named.general }, length: named.length };
  }
  for (const [kind, pattern] of MARKS) {
    const match = matchAt(pattern, text, start);
    if (match) return { meaning: kind && { kind }, length: match[0].length };
  }
  return null;
}

function isAllKnown(text: string): boolean {
  for (let at = 0; at < text.length;) {
    const word = knownWordAt(text, at);
    if (!word) return false;
    at += word.length;
  }
  return true;
}

/** The text as a remark for diners, unless it says something about when the branch is open. */
function asRemark(text: string): string | null {
  const remark = text.replace(/^(?:[\s※*/、,・。:;]|まで|迄|頃)+/, '').trim();
  const isRemark = !TIME_OR_DAY.test(remark.replace(HARMLESS, '')) && !BREAK.test(remark);
  return isRemark && !isAllKnown(remark) ? remark : null;
}

function setOffRemarkAt(text: string, start: number): Word | null {
  const match = matchAt(BRACKETED, text, start);
  const remark = match && asRemark(match[1] ?? match[2] ?? '');
  return remark ? { kind: 'remark', remark, setOff: true, start, end: start + match[0].length } : null;
}

const CAN_START_A_REMARK = new Set<Word['kind']>(['meal', 'evening', 'lastOrder', 'closed', '(']);

/** Unknown text runs to the end of its line, and takes back the words that began it: 夜は予約のみ. */
function looseRemarkAt(text: string, at: number, words: Word[]): Word {
  const endOfLast = (): number => words.at(-1)?.end ?? 0;
  while (CAN_START_A_REMARK.has(words.at(-1)?.kind ?? 'time')) words.pop();
  const start = endOfLast();
  const end = at + (matchAt(REST_OF_LINE, text, at)?.[0].length ?? 0);
  const rest = text.slice(start, end);
  const remark = asRemark(rest);
  if (remark) return { kind: 'remark', remark, setOff: false, start, end };

  const [time, to] = words.slice(-2);
  if (time?.kind === 'time' && to?.kind === 'to' && !/^\s*\d/.test(rest)) {
    refuse('noClosingTime', text.slice(time.start, end));
  }
  const days = words[words.findLastIndex(({ kind }) => kind !== 'days') + 1];
  return refuse('notUnderstood', text.slice(days?.start ?? start, end).replace(/^[\s/、,]+/, ''));
}

/** Takes NFKC text. Separators and particles carry no meaning, and are dropped. */
export function splitIntoWords(text: string): Word[] {
  const words: Word[] = [];
  for (let start = 0; start < text.length;) {
    const setOff = setOffRemarkAt(text, start);
    const known = setOff ? null : knownWordAt(text, start);
    if (known) {
      if (known.meaning) words.push({ start, end: start + known.length, ...known.meaning });
      start += known.length;
    } else {
      const remark = setOff ?? looseRemarkAt(text, start, words);
      words.push(remark);
      start = remark.end;
    }
  }
  return words;
}
