import { refuse } from './problems';
import { DAY_MINUTES, type MinuteRange } from './schedule';
import { couldBeEvening, lastOrderIn, rangeBetween, type WrittenTime } from './times';
import { splitIntoWords, type Word } from './words';

export interface WrittenRange extends MinuteRange {
  quote: string;
  /** It starts a new line or has a label, so it may not belong to the days written before it. */
  standsApart: boolean;
}

/** Some days and their hours. The first clause may name no days. */
export interface Clause {
  days: number[];
  /** Those of `days` that only "weekdays" or "every day" brought in. */
  generalDays: number[];
  ranges: WrittenRange[];
  closed: boolean;
  start: number;
  end: number;
}

const NOON = DAY_MINUTES / 2;
const isLabel = (word?: Word): boolean => word?.kind === 'meal' || word?.kind === 'evening';
const hasHours = (clause: Clause): boolean => clause.ranges.length > 0 || clause.closed;
const clauseAt = (start: number): Clause => ({
  days: [],
  generalDays: [],
  ranges: [],
  closed: false,
  start,
  end: start,
});

/** Walks the words once, and refuses at the first that has no certain place. */
class ClauseReader {
  readonly clauses: Clause[] = [];
  readonly remarks: string[] = [];
  private clause = clauseAt(0);
  private index = 0;
  private depth = 0;
  /** The depth of brackets that the clause's hours stand in. */
  private hoursDepth = 0;
  private readonly words: Word[];

  constructor(private readonly text: string) {
    this.words = splitIntoWords(text);
    for (let word = this.words[0]; word; word = this.words[++this.index]) this.read(word);
    if (!hasHours(this.clause)) refuse('notUnderstood', text.slice(this.clause.start));
    this.clauses.push(this.clause);
  }

  private read(word: Word): void {
    if (word.kind === '(') this.depth++;
    else if (word.kind === ')') this.depth = Math.max(0, this.depth - 1);
    else if (word.kind === 'days') this.readDays(word);
    else if (word.kind === 'time') this.readTime(word);
    else if (word.kind === 'allDay')
      this.addRange({ open: 0, close: DAY_MINUTES, lastOrder: null }, word, word);
    else if (word.kind === 'lastOrder') this.readLastOrder(word);
    else if (word.kind === 'closed') this.readClosed(word);
    else if (word.kind === 'remark') this.readRemark(word);
    else if (word.kind === 'to') this.refuseFrom(word);
  }

  private ahead(count: number): Word | undefined {
    return this.words[this.index + count];
  }

  /** The word before this one, looking past brackets. */
  private previous(): Word | undefined {
    return this.words.findLast(({ kind }, index) => index < this.index && kind !== '(' && kind !== ')');
  }

  private refuseFrom(word: Word): never {
    const daysAwaitHours = this.clause.days.length > 0 && !hasHours(this.clause);
    return refuse('notUnderstood', this.text.slice(daysAwaitHours ? this.clause.start : word.start));
  }

  private readDays(word: Word & { kind: 'days' }): void {
    const lastSaid = this.words.findLast(
      ({ kind }, index) => index < this.index && !['(', ')', 'newline'].includes(kind),
    );
    // "Lunch: weekdays …, weekends …; dinner …" sorts by meal, and "17:00-23:00 (Fri)" names its days last.
    const afterBracket = this.words.slice(this.index).find(({ kind }) => kind !== 'days');
    const mayLookBack =
      this.clause.days.length === 0 &&
      this.clause.ranges.length > 0 &&
      this.text[word.start - 1] === '(' &&
      afterBracket?.kind === ')';
    if (isLabel(lastSaid) || mayLookBack) refuse('whichDays', this.text.slice(lastSaid?.start));

    if (hasHours(this.clause)) {
      this.clauses.push(this.clause);
      this.clause = clauseAt(word.start);
    }
    this.clause.days.push(...word.days);
    if (word.general) this.clause.generalDays.push(...word.days);
  }

  private readTime(word: Word & { kind: 'time' }): void {
    const [next, end] = [this.ahead(1), this.ahead(2)];
    if (next?.kind === 'lastOrder') {
      this.setLastOrder(word.time);
      this.index += 1;
    } else if (next?.kind !== 'to') {
      this.refuseFrom(word);
    } else if (end?.kind === 'time') {
      const quote = this.text.slice(word.start, end.end);
      const following = this.words.slice(this.index + 3).find(({ kind }) => kind === 'to' || kind === 'days');
      if (couldBeEvening(word.time, end.time) && following?.kind !== 'to') refuse('morningOrEvening', quote);
      this.addRange(rangeBetween(word.time, end.time, quote), word, end);
      this.index += 2;
    } else {
      refuse('noClosingTime', this.text.slice(word.start, (end?.kind === 'remark' ? end : next).end));
    }
  }

  private addRange(range: MinuteRange, first: Word, last: Word): void {
    const quote = this.text.slice(first.start, last.end);
    const previous = this.previous();
    if (previous?.kind === 'evening' && range.open < NOON) refuse('morningOrEvening', quote);
    const leftItsBrackets = this.clause.ranges.length > 0 && this.depth < this.hoursDepth;
    if (this.clause.closed || (leftItsBrackets && this.clause.days.length > 0)) refuse('whichDays', quote);

    const standsApart = isLabel(previous) || previous?.kind === 'newline' || /^[昼夜]/.test(quote);
    if (
      this.clause.ranges.length > 0 &&
      this.depth > this.hoursDepth &&
      !isLabel(previous) &&
      first.kind === 'time'
    ) {
      const isInside = this.clause.ranges.some(({ open, close }) => range.open < close && open < range.close);
      refuse(isInside ? 'rangesOverlap' : 'addOrReplace', quote);
    }
    if (this.clause.ranges.length === 0) this.hoursDepth = this.depth;
    this.clause.ranges.push({ quote, standsApart, ...range });
    this.clause.end = last.end;
  }

  private readLastOrder(word: Word): void {
    const range = this.clause.ranges.at(-1) ?? this.refuseFrom(word);
    const next = this.ahead(1);
    if (next?.kind === 'time' && this.ahead(2)?.kind !== 'to') {
      this.setLastOrder(next.time);
      this.index += 1;
    } else {
      // "17:00-22:00 (L.O.)": the end of the range is the last order.
      range.lastOrder ??= range.close;
    }
  }

  private setLastOrder(time: WrittenTime): void {
    for (const range of this.clause.ranges.toReversed()) {
      const lastOrder = lastOrderIn(range, time);
      if (lastOrder === null) continue;
      // Of the food's and the drinks' last orders, a diner needs the earlier.
      range.lastOrder = Math.min(lastOrder, range.lastOrder ?? lastOrder);
      return;
    }
    refuse('lastOrderOutside', time.text);
  }

  private readClosed(word: Word): void {
    if (hasHours(this.clause) || isLabel(this.previous())) this.refuseFrom(word);
    this.clause.closed = true;
    this.clause.end = word.end;
  }

  private readRemark(word: Word & { kind: 'remark' }): void {
    const range = this.clause.ranges.at(-1);
    const hoursFollow = this.words.slice(this.index).some(({ kind }) => kind === 'time' || kind === 'allDay');
    // Unknown words before a range, or in its brackets, may be its label: a season, say, or the takeaway counter.
    const mayQualifyHours = !word.setOff && (hoursFollow || this.hoursDepth > 0);
    if (!hasHours(this.clause) || mayQualifyHours) this.refuseFrom(word);
    this.remarks.push(hoursFollow && range ? `${range.quote} ${word.remark}` : word.remark);
  }
}

/** Takes NFKC text. */
export function readClauses(text: string): { clauses: Clause[]; remarks: string[] } {
  return new ClauseReader(text);
}
