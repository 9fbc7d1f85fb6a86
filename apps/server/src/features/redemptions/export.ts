import type { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Redemption, Selection } from '@loyalty/contract/office/redemptions';
import { jst } from '@loyalty/rules/jst';
import type { VoucherSource } from '@loyalty/rules/voucher';
import type { Context } from '../../platform/context';
import { csvStream, keptAsText, type CsvCell } from '../../platform/sheets/csv';
import { linesAfter, positionOf } from './books';

const BATCH_ROWS = 80;

const SOURCE_NAMES: Record<VoucherSource, string> = {
  draw: '抽選',
  birthday: 'お誕生月',
  welcome: '入会',
  replacement: '再発行',
};

const COLUMNS: Record<string, (line: Redemption) => CsvCell> = {
  営業日: (line) => line.businessDay,
  使用日時: (line) => jst(line.usedAt).toISOString().slice(0, 19).replace('T', ' '),
  店舗コード: (line) => keptAsText(line.storeCode),
  店名: (line) => line.storeName,
  確認番号: (line) => line.confirmationNumber,
  券名: (line) => line.title,
  発行理由: (line) => SOURCE_NAMES[line.source],
  額面: (line) => line.faceValueYen,
};
const CELLS = Object.values(COLUMNS);

/** No connection is held between batches, and the pause lets waiting spins go first. */
async function* batches(context: Context, selection: Selection): AsyncGenerator<CsvCell[][]> {
  let last: Redemption | undefined;
  do {
    const lines = await linesAfter(context, selection, last ? positionOf(last) : null, BATCH_ROWS);
    yield lines.map((line) => CELLS.map((cell) => cell(line)));
    last = lines[BATCH_ROWS - 1];
    await sleep(2);
  } while (last);
}

export const redemptionSheet = (context: Context, selection: Selection): Readable =>
  csvStream(Object.keys(COLUMNS), batches(context, selection));
