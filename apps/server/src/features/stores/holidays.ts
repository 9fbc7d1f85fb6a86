import holidayJp from '@holiday-jp/holiday_jp';
import type { Holidays } from '@loyalty/rules/hours/schedule';

/** Japan's public holidays from 1970 to 2050. The library's own functions go by the server's zone. */
export const HOLIDAYS: Holidays = new Set(Object.keys(holidayJp.holidays).sort());
