import { tillReceipt, type TillReceipt } from '@loyalty/contract/office/tills';
import { readingsOfDateTime } from '@loyalty/rules/dateTime';
import { formatNumber } from '@loyalty/rules/format';
import { toIso } from '@loyalty/rules/jst';
import { MAX_SKEWERS_PER_RECEIPT, RECEIPT_CODE_DIGITS } from '@loyalty/rules/receipt';
import { EMPTY_CELL, quoteOf, type Wording } from '../../platform/sheets/errors';
import type { Columns } from '../../platform/sheets/read';
import { STORE_COLUMNS } from '../stores/sheet-columns';

export type ReceiptField = keyof TillReceipt;
type Reading = { value: string | number } | { problem: Wording };

export const RECEIPT_COLUMNS: Columns<ReceiptField> = {
  code: {
    headings: ['レシート番号', 'レシートコード', 'レシートNo', 'receipt code', 'receipt number', 'receipt'],
    required: true,
  },
  store: {
    // Alone, コード could as well be the receipt's.
    headings: [...STORE_COLUMNS.code.headings.filter((heading) => heading !== 'コード'), 'branch'],
    required: true,
  },
  skewers: { headings: ['本数', '串本数', '串の本数', '串数', 'skewer count'], required: true },
  visitedAt: { headings: ['来店日時', '会計日時', '日時', 'visit time', 'time of visit'], required: true },
};

export const KEEP_AS_TEXT: Wording = {
  en: "Take the till's file again and import it as it is, or format the column as text before the codes go in.",
  ja: 'レジのファイルをExcelで保存せずにそのまま取り込むか、列の書式を「文字列」にしてから入力し直してください。',
};

const refuse = (cell: string, en: string, ja: string): Reading => ({
  problem: { en: `"${quoteOf(cell)}" ${en}`, ja: `「${quoteOf(cell)}」${ja}` },
});

const READERS: Record<ReceiptField, (cell: string) => Reading> = {
  code(cell) {
    const { data } = tillReceipt.shape.code.safeParse(cell);
    if (data) return { value: data };
    if (/^\d(?:[.,]\d+)?e\+?\d+$/i.test(cell)) {
      return refuse(
        cell,
        `is a code that a spreadsheet has rounded. ${KEEP_AS_TEXT.en}`,
        `は、表計算ソフトで丸められた番号です。${KEEP_AS_TEXT.ja}`,
      );
    }
    return refuse(
      cell,
      `is not ${RECEIPT_CODE_DIGITS} digits. A spreadsheet drops leading zeros unless the column is text.`,
      `は${RECEIPT_CODE_DIGITS}桁の数字ではありません。列の書式が「文字列」でないと、先頭の0が消えます。`,
    );
  },
  store(cell) {
    const { data } = tillReceipt.shape.store.safeParse(cell);
    return data ? { value: data } : refuse(cell, 'is not a branch code.', 'は店舗コードではありません。');
  },
  skewers(cell) {
    const digits = /^(\d+|\d,\d{3})(?:[.,]00?)? ?本?$/.exec(cell.normalize('NFKC'))?.[1];
    const { data } = tillReceipt.shape.skewers.safeParse(Number(digits?.replace(',', '')));
    if (data !== undefined) return { value: data };
    const most = formatNumber(MAX_SKEWERS_PER_RECEIPT);
    return refuse(
      cell,
      `is not a whole number from 0 to ${most}.`,
      `は使えません。0～${most}の整数を入力してください。`,
    );
  },
  visitedAt(cell) {
    const [instant, other] = readingsOfDateTime(cell);
    if (instant === undefined) {
      return refuse(
        cell,
        'is not a date and time, such as 2027/1/5 19:30.',
        'は日時として読み取れません。「2027/1/5 19:30」のように入力してください。',
      );
    }
    if (other === undefined) return { value: toIso(instant) };
    return refuse(
      cell,
      'could mean more than one day. Start with the full year, as in 2027/1/5 19:30.',
      'は年月日の順序を特定できません。「2027/1/5 19:30」のように西暦4桁から入力してください。',
    );
  },
};

export const readCell = (field: ReceiptField, cell = ''): Reading =>
  cell ? READERS[field](cell) : { problem: EMPTY_CELL };
