import { jst, startOfJstDate } from './jst';

interface BirthdayMonth {
  year: number;
  /** 1 is January. */
  month: number;
  /** 00:00 JST on the next 1st, from which the month's voucher is expired. */
  endsAt: number;
}

export function birthdayMonthAt(now: number): BirthdayMonth {
  const today = jst(now);
  return {
    year: today.year(),
    month: today.month() + 1,
    endsAt: startOfJstDate(today.add(1, 'month').format('YYYY-MM-01')),
  };
}

/** `birthdayYear` is the last year whose voucher has been dealt with. */
export function isBirthdayDue(member: { birthMonth: number; birthdayYear: number }, now: number): boolean {
  const { year, month } = birthdayMonthAt(now);
  return member.birthMonth === month && member.birthdayYear < year;
}
