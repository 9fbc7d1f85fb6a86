import { type StoreField, storeFields } from '@loyalty/contract/office/store-input';
import { EMPTY_CELL, quoteOf, type Wording } from '../../platform/sheets/errors';
import type { Columns } from '../../platform/sheets/read';

// 備考 and メモ are left out on purpose: they often hold what diners must not see.
export const STORE_COLUMNS: Columns<StoreField> = {
  code: {
    headings: [
      '店舗コード',
      '店コード',
      '店舗番号',
      '店番',
      '店舗ID',
      '店舗CD',
      'コード',
      'store code',
      'branch code',
    ],
    required: true,
  },
  name: { headings: ['店名', '店舗名', '店舗名称', '名称', 'store name', 'branch name'] },
  kana: {
    headings: [
      'フリガナ',
      'ふりがな',
      'カナ',
      'よみがな',
      '店名カナ',
      '店舗名カナ',
      '店名(カナ)',
      '店舗名(カナ)',
      'furigana',
    ],
  },
  prefecture: { headings: ['都道府県', '都道府県名', 'pref'] },
  address: { headings: ['住所', '所在地', '店舗住所'] },
  lat: { headings: ['緯度', 'latitude'] },
  lng: { headings: ['経度', 'longitude', 'lon', 'long'] },
  phone: { headings: ['電話番号', '電話', 'tel', 'telephone', 'phone number'] },
  hours: { headings: ['営業時間', 'opening hours', 'business hours'] },
  closed: { headings: ['定休日', '休業日', '店休日', 'closed days', 'days off'] },
  notice: { headings: ['お客様へのお知らせ'] },
  reservationUrl: { headings: ['予約URL', '予約ページ', '予約ページURL', '予約サイト', 'booking url'] },
  bookingSeats: { headings: ['予約席数', '予約可能席数'] },
};

export const STORE_FIELDS = Object.keys(STORE_COLUMNS) as StoreField[];

/** A file without these can update branches, but not add one. */
export const NEEDED_FIELDS: StoreField[] = ['code', 'name', 'address', 'lat', 'lng'];

const NUMBER_FIELDS: StoreField[] = ['lat', 'lng', 'bookingSeats'];
const MULTILINE_FIELDS: StoreField[] = ['hours', 'closed', 'notice'];
const MEANS_NONE = /^(?:[-‐-―−ー]|なし|無し?|none|n\/a)?$/i;

function valueOf(field: StoreField, cell: string): string | number | null {
  // In the hours, なし could as well mean that the branch does not open.
  const isNone = MULTILINE_FIELDS.includes(field)
    ? /^[-－ー]?$/.test(cell)
    : MEANS_NONE.test(cell.normalize('NFKC'));
  if (isNone) return null;
  if (MULTILINE_FIELDS.includes(field)) return cell;
  if (!NUMBER_FIELDS.includes(field)) return cell.replace(/\s*[\n\t]\s*/g, ' ');

  const plain = cell.normalize('NFKC');
  // No coordinate has thousands, so its comma is a decimal one.
  const digits =
    field === 'bookingSeats' ? plain.replace(/[席名]$|,(?=\d{3})/g, '') : plain.replace(',', '.');
  const number = /^[-+]?\d+(?:\.\d+)?(?:e[-+]?\d+)?$/i.test(digits) ? Number(digits) : NaN;
  return field === 'bookingSeats' && number === 0 ? null : number;
}

const DEGREES: Wording = { en: 'a number of degrees, such as 35.6909', ja: '「35.6909」のような10進数の度' };
const EXPECTED: Partial<Record<StoreField, Wording>> = {
  code: {
    en: 'a code of up to 32 letters, digits, ".", "_" and "-"',
    ja: '32文字以内の文字・数字と「.」「_」「-」',
  },
  lat: DEGREES,
  lng: DEGREES,
  phone: {
    en: 'a phone number that starts with 0 or + (a spreadsheet drops the 0 from a number without hyphens)',
    ja: '0または+で始まる電話番号（ハイフンがないと、Excelは先頭の0を消します）',
  },
  reservationUrl: {
    en: 'a link that starts with https:// or http://',
    ja: 'https:// または http:// で始まるURL',
  },
  bookingSeats: { en: 'a whole number of seats, up to 2,000', ja: '2,000以下の整数' },
};

/** A cell's value by the form's own rule for that field, or why it has none. */
export function readCell(field: StoreField, cell: string): { value: unknown } | { problem: Wording } {
  const result = storeFields.shape[field].safeParse(valueOf(field, cell));
  if (result.success) return { value: result.data };
  if (!cell) return { problem: EMPTY_CELL };

  const [issue] = result.error.issues;
  const quote = quoteOf(cell);
  const expected = EXPECTED[field];
  if (expected) {
    return {
      problem: {
        en: `"${quote}" is not ${expected.en}.`,
        ja: `「${quote}」は使えません。${expected.ja}を入力してください。`,
      },
    };
  }
  if (issue?.code === 'too_big') {
    return {
      problem: {
        en: `Use at most ${issue.maximum} characters.`,
        ja: `${issue.maximum}文字以内で入力してください。`,
      },
    };
  }
  return {
    problem: {
      en: `"${quote}" cannot be used here, or holds a control character.`,
      ja: `「${quote}」は使えないか、制御文字を含んでいます。`,
    },
  };
}
