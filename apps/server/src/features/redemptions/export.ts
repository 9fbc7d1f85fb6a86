import type { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Redemption, Selection } from '@loyalty/contract/office/redemptions';
import type { Language } from '@loyalty/rules/format';
import { jst } from '@loyalty/rules/jst';
import type { VoucherSource } from '@loyalty/rules/voucher';
import type { Context } from '../../platform/context';
import { csvStream, keptAsText, type CsvCell } from '../../platform/sheets/csv';
import type { Wording } from '../../platform/sheets/errors';
import { linesAfter, positionOf } from './books';

const BATCH_ROWS = 80;

const SOURCE_NAMES: Record<VoucherSource, Wording> = {
  draw: { ja: '抽選', en: 'Draw' },
  birthday: { ja: 'お誕生月', en: 'Birthday' },
  welcome: { ja: '入会', en: 'Welcome' },
  replacement: { ja: '再発行', en: 'Replacement' },
};

const COLUMNS: (Wording & { cell: (line: Redemption, language: Language) => CsvCell })[] = [
  { ja: '営業日', en: 'Business day', cell: (line) => line.businessDay },
  {
    ja: '使用日時',
    en: 'Used at (JST)',
    cell: (line) => jst(line.usedAt).toISOString().slice(0, 19).replace('T', ' '),
  },
  { ja: '店舗コード', en: 'Branch code', cell: (line) => keptAsText(line.storeCode) },
  { ja: '店名', en: 'Branch', cell: (line) => line.storeName },
  { ja: '確認番号', en: 'Confirmation no.', cell: (line) => line.confirmationNumber },
  { ja: '券名', en: 'Voucher', cell: (line) => line.title },
  { ja: '発行理由', en: 'Source', cell: (line, language) => SOURCE_NAMES[line.source][language] },
  { ja: '額面', en: 'Face value (yen)', cell: (line) => line.faceValueYen },
];

/** No connection is held between batches, and the pause lets waiting spins go first. */
async function* batches(
  context: Context,
  selection: Selection,
  language: Language,
): AsyncGenerator<CsvCell[][]> {
  let last: Redemption | undefined;
  do {
    const lines = await linesAfter(context, selection, last ? positionOf(last) : null, BATCH_ROWS);
    yield lines.map((line) => COLUMNS.map(({ cell }) => cell(line, language)));
    last = lines[BATCH_ROWS - 1];
    await sleep(2);
  } while (last);
}

export const redemptionSheet = (context: Context, selection: Selection, language: Language): Readable =>
  csvStream(
    COLUMNS.map((column) => column[language]),
    batches(context, selection, language),
  );
