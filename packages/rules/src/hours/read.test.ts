import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anyRanges, anyRegularHours } from './arbitraries.test-helper';
import { explainHoursProblem } from './problems';
import { readDayHours, readHours } from './read';
import { writeDayHours, writeHours } from './write';

function read(hours, closed = '') {
  const reading = readHours({ hours, closed });
  if (!reading.ok) throw new Error(explainHoursProblem(reading.problem, 'en'));
  return reading;
}
const inEnglish = (hours, closed) =>
  writeHours(read(hours, closed).regular, 'en').hours.replaceAll('\n', '; ');
const problemOf = (hours, closed = '') => readHours({ hours, closed }).problem;

describe('hours', () => {
  it('keeps a close after midnight as the clock shows it', () => {
    expect(read('17:00～翌2:00（L.O.1:30）').regular.hours[5]).toEqual({
      weekday: 5,
      open: '17:00',
      close: '02:00',
      lastOrder: '01:30',
    });
  });

  it.each([
    ['17:00～翌2:00', '17:00-26:00'],
    ['17時〜26時', '17:00-26:00'],
    ['１７：００－２：００', '17:00-26:00'],
    ['午後5時から午前2時', '17:00-26:00'],
    ['pm5:00より翌26:00', '17:00-26:00'],
    ['5pm - 2am', '17:00-26:00'],
    ['PM5時~11時', '17:00-23:00'],
    ['17:00~深夜12:00', '17:00-24:00'],
    ['11:00-02:00', '11:00-26:00'],
    ['10:00-10:00', '10:00-34:00'],
    ['20:00-36:00', '20:00-36:00'],
    ['11時半〜14時　17時〜23時', '11:30-14:00 / 17:00-23:00'],
    ['ランチ11:30-14:00／ディナー17:00-23:00', '11:30-14:00 / 17:00-23:00'],
    ['11:30~14:0017:00~23:00', '11:30-14:00 / 17:00-23:00'],
    ['17:00-23:00 / 11:30-14:00', '11:30-14:00 / 17:00-23:00'],
    ['6:30~9:30 / 17:00~22:00', '06:30-09:30 / 17:00-22:00'],
    ['17:00-23:00(L.O.22:30)', '17:00-23:00 (L.O. 22:30)'],
    ['17:00-23:00（ラストオーダー22:30）', '17:00-23:00 (L.O. 22:30)'],
    ['17:00-23:00(22時オ-ダ-ストップ)', '17:00-23:00 (L.O. 22:00)'],
    ['17:00-23:00(料理L.O.22:00 ドリンクL.O.22:30)', '17:00-23:00 (L.O. 22:00)'],
    ['11:00-14:00LO 17:00-22:00', '11:00-14:00 (L.O. 14:00) / 17:00-22:00'],
    ['24時間営業', 'Open 24 hours'],
  ])('reads %s for every day', (text, expected) => {
    expect(inEnglish(text)).toBe(`Mon-Sun ${expected}`);
  });

  it.each([
    ['【月〜金】18時〜26時 【土日祝】17時〜26時', '', 'Mon-Fri 18:00-26:00; Sat, Sun, Holidays 17:00-26:00'],
    ['Mon-Fri 18:00-26:00; Sat,Sun 17:00-26:00', '', 'Mon-Fri 18:00-26:00; Sat, Sun 17:00-26:00'],
    ['水から月 17:00-23:00', '火曜日', 'Mon, Wed-Sun 17:00-23:00'],
    ['16:00~00:00 ※土日は11:00~00:00', '', 'Mon-Fri 16:00-24:00; Sat, Sun 11:00-24:00'],
    ['17:00-23:00 祝前17:00-25:00', '', 'Mon-Sun 17:00-23:00; Holiday eves 17:00-25:00'],
    ['平日17-23 金土17-25 日17-22', '', 'Mon-Thu 17:00-23:00; Fri, Sat 17:00-25:00; Sun 17:00-22:00'],
    ['11:00-22:00(平日17:00-22:00)', '', 'Mon-Fri 17:00-22:00; Sat, Sun, Holidays 11:00-22:00'],
    ['平日17:00-23:00 日曜17:00-22:00', '土', 'Mon-Fri 17:00-23:00; Sun 17:00-22:00'],
    ['17:00-23:00 月曜定休', '', 'Tue-Sun 17:00-23:00'],
  ])('reads %s by kind of day', (text, closed, expected) => {
    expect(inEnglish(text, closed)).toBe(expected);
  });

  it.each([
    ['10:00～17:00（季節により変更あり）', '季節により変更あり'],
    ['11:00~17:00\n夜は予約のみ', '夜は予約のみ'],
    ['11:30~14:00(要予約) 17:00~21:00', '11:30~14:00 要予約'],
    ['17:00~22:00 ※2日前までに要予約', '2日前までに要予約'],
    ['17:00~22:00 LO30分前', 'LO30分前'],
    ['17:00~22:00(ディナー)', null],
  ])('takes the note from %s', (text, note) => {
    expect(read(text).note).toBe(note);
  });

  it.each([
    ['17:00～LAST', 'noClosingTime', '17:00~LAST'],
    ['11:30～完売まで', 'noClosingTime', '11:30~完売まで'],
    ['11:30-14:00 18時~', 'noClosingTime', '18時~'],
    ['17:00-23:00 ※日曜は22:00まで', 'notUnderstood', '日曜は22:00まで'],
    ['17:00-23:00 (金曜は夜のみ)', 'notUnderstood', '金曜は夜のみ'],
    ['17:00-23:00 (土日祝~22:00)', 'notUnderstood', '土日祝~22:00'],
    ['17:00-23:00 土日', 'notUnderstood', '土日'],
    ['10~12月 11:00-20:00', 'notUnderstood'],
    ['店内11:00-14:00 持ち帰り17:00-22:00', 'notUnderstood'],
    ['11:00-14:00 14:00-17:00(準備中) 17:00-22:00', 'notUnderstood'],
    ['7:00-18:00(18:00-21:00予約制)', 'addOrReplace'],
    ['要問合せ', 'notUnderstood', '要問合せ'],
    ['11:30-14:00 月~木17:00-23:00 金~日17:00-24:00', 'addOrReplace'],
    ['17:00-23:00 月~木17:00-22:00 金~日17:00-24:00', 'addOrReplace'],
    ['17:00-23:00 日曜12:00-14:00', 'addOrReplace', '日曜12:00-14:00'],
    ['11:00-14:00/18:00-22:00(金土は18:00-24:00)', 'addOrReplace'],
    ['ランチ 平日11:00-14:00 土日11:00-15:00', 'whichDays'],
    ['平日11:00-14:00 土日11:00-15:00 ディナー17:00-22:00', 'whichDays', '17:00-22:00'],
    ['11:00-18:00(水木金) 11:00-14:00', 'whichDays'],
    ['11:00~2:00', 'morningOrEvening'],
    ['17:00~11:00', 'morningOrEvening'],
    ['17時から12時', 'morningOrEvening'],
    ['5:30~11:00', 'morningOrEvening'],
    ['11:00~14:00 7:00~10:00', 'morningOrEvening', '7:00~10:00'],
    ['11:00~22:00 15:00~17:00', 'rangesOverlap', '15:00~17:00'],
    ['11:00-22:00（14:00-17:00休憩）', 'rangesOverlap', '14:00-17:00'],
    ['17:00-23:00(L.O.23:30)', 'lastOrderOutside', '23:30'],
    ['17:00-36:01', 'impossibleTime'],
    ['17:60-23:00', 'impossibleTime', '17:60'],
  ])('refuses %s', (text, cause, quote) => {
    expect(problemOf(text)).toMatchObject(quote ? { cause, quote } : { cause });
  });

  it('names the day that has no hours', () => {
    const problem = problemOf('平日17:00-23:00 日曜17:00-22:00');
    expect(explainHoursProblem(problem, 'en')).toContain('for Saturday.');
    expect(explainHoursProblem(problem, 'ja')).toContain('土曜日の営業時間');
  });

  it('reads back what it writes, in both languages', () => {
    fc.assert(
      fc.property(anyRegularHours, fc.constantFrom('ja', 'en'), (regular, language) => {
        expect(readHours(writeHours(regular, language))).toEqual({ ok: true, regular, note: null });
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('answers any text with hours that read back, or with a reason', () => {
    const pieces =
      '17:00 2:00 11時 半 翌 ~ 月 日 祝 祝前 平日 ( ) ※ LO 休 ランチ 夜 pm 24時間 要予約 / 9 00'.split(' ');
    const jumble = fc.array(fc.constantFrom(...pieces, ' ', '\n', '17:00-23:00'), { maxLength: 9 });
    fc.assert(
      fc.property(jumble, (parts) => {
        const reading = readHours({ hours: parts.join(''), closed: '' });
        if (reading.ok) expect(readHours(writeHours(reading.regular, 'ja')).regular).toEqual(reading.regular);
        else expect(explainHoursProblem(reading.problem, 'en')).not.toContain('""');
      }),
      { seed: 2, numRuns: 5000 },
    );
  });
});

describe('closed days', () => {
  it.each([
    ['月曜日', [1], null],
    ['毎週火・水', [2, 3], null],
    ['Sun, Mon', [0, 1], null],
    ['なし', [], null],
    ['無', [], null],
    ['年中無休', [], null],
    ['不定休', [], '不定休'],
    ['月曜、年末年始', [1], '年末年始は休業'],
  ])('reads %s', (closed, daysOff, note) => {
    expect(read('17:00-23:00', closed)).toMatchObject({ regular: { daysOff }, note });
  });

  it('closes holidays', () => {
    expect(read('17:00-23:00', '日曜・祝日').regular).toMatchObject({ daysOff: [0], holidayHours: [] });
  });

  it.each(['第3月曜', '月曜（祝日の場合は翌日）', '1月1日', '月末', '月曜不定休', '不定休（月曜）'])(
    'refuses %s',
    (closed) => {
      const reading = readHours({ hours: '17:00-23:00', closed });
      expect(reading.field).toBe('closed');
      expect(explainHoursProblem(reading.problem, 'en')).toContain('special dates');
    },
  );
});

describe('a special date', () => {
  it.each(['休業', 'closed', 'Closed', '臨時休業'])('is closed by %s', (text) => {
    expect(readDayHours(text)).toEqual({ ok: true, value: [] });
  });

  it.each(['', '月曜 17:00-22:00', '17:00-22:00(貸切)', '17:00～'])('refuses "%s"', (text) => {
    expect(readDayHours(text).ok).toBe(false);
  });

  it('reads back what it writes', () => {
    fc.assert(
      fc.property(anyRanges, (value) => {
        expect(readDayHours(writeDayHours(value, 'ja'))).toEqual({ ok: true, value });
      }),
      { seed: 3, numRuns: 1000 },
    );
  });
});
