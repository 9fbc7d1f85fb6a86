import type { ImportReply, SheetError } from '@loyalty/contract/sheets';
import type { Language } from '@loyalty/rules/format';
import { Refusal } from '../refusal';

export type Wording = Record<Language, string>;

const MAX_QUOTE_LENGTH = 40;

export const EMPTY_CELL: Wording = {
  en: 'This cell must not be empty.',
  ja: '必須項目です。入力してください。',
};

/** The start of a cell, for a message. */
export const quoteOf = (cell: string): string =>
  [...cell.slice(0, MAX_QUOTE_LENGTH * 2)].slice(0, MAX_QUOTE_LENGTH).join('');

/** An error of a whole row, or with `row` null, of the whole file. */
export const rowError = (row: number | null, { en, ja }: Wording): SheetError => ({
  row,
  column: null,
  heading: null,
  message: en,
  messageJa: ja,
});

/** The 422 of an import. Its errors are put in row order. */
export function sheetRefusal<Reply extends Partial<ImportReply>>(
  errors: SheetError[],
  reply?: Reply,
): Refusal {
  return new Refusal('SHEET_REFUSED', {
    created: 0,
    updated: 0,
    unchanged: 0,
    ignoredColumns: [],
    ...reply,
    errors: errors.toSorted((a, b) => (a.row ?? 0) - (b.row ?? 0)),
  });
}
