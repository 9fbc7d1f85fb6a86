import { Worker } from 'node:worker_threads';
import { MAX_SHEET_BYTES, MAX_SHEET_ROWS } from '@loyalty/contract/sheets';
import { formatNumber } from '@loyalty/rules/format';
import { rowError, sheetRefusal, type Wording } from './errors';

/** A row that is not empty. `width` counts its cells before the empty ones at its end were dropped. */
export interface CellRow {
  row: number;
  cells: string[];
  width: number;
}

/** Kept as text and parsed anew on each pass, since 20,000 rows held as objects would stall the collector. */
export interface CellRows extends Iterable<CellRow> {
  count: number;
}

type Fault = keyof typeof FAULTS;
type Answer = { sheets: { count: number; batches: string[] }[] } | { fault: Fault; row: number | null };

export const MAX_ROWS_BEFORE_DATA = 50;
const MAX_COLUMNS = 1000;
const MAX_UNPACKED_MB = 64;
const MAX_HEAP_MB = 384;
const MAX_READ_MS = 30_000;
const MB = 1024 * 1024;

export const FAULTS = {
  tooManyRows: {
    en: `The sheet has more than ${formatNumber(MAX_SHEET_ROWS)} rows. Split it into several files.`,
    ja: `行数が${formatNumber(MAX_SHEET_ROWS)}行を超えています。ファイルを分けてください。`,
  },
  tooLarge: {
    en: `The file is too large: the limits are ${MAX_SHEET_BYTES / MB} MB, ${MAX_UNPACKED_MB} MB unpacked, and ${formatNumber(MAX_COLUMNS)} columns. Copy the table alone into a new file.`,
    ja: `ファイルが大きすぎます（上限は${MAX_SHEET_BYTES / MB}MB、展開後${MAX_UNPACKED_MB}MB、${formatNumber(MAX_COLUMNS)}列）。表だけを新しいファイルにコピーしてください。`,
  },
  brokenQuotes: {
    en: 'A quotation mark (") in this row is not closed, or stands alone inside a quoted cell.',
    ja: 'この行の引用符（"）の対応が正しくありません。',
  },
  unreadable: {
    en: 'The file cannot be read. Save it again as CSV or xlsx.',
    ja: 'ファイルを読み込めません。CSVまたはxlsx形式で保存し直してください。',
  },
} satisfies Record<string, Wording>;

function askWorker(bytes: Uint8Array): Promise<Answer> {
  const worker = new Worker(new URL('./cells-worker.js', import.meta.url), {
    workerData: {
      bytes,
      maxRows: MAX_SHEET_ROWS + MAX_ROWS_BEFORE_DATA,
      maxColumns: MAX_COLUMNS,
      maxUnpackedBytes: MAX_UNPACKED_MB * MB,
    },
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
    execArgv: [],
  });
  const tooLarge: Answer = { fault: 'tooLarge', row: null };
  let timer: NodeJS.Timeout;
  return new Promise<Answer>((resolve, reject) => {
    timer = setTimeout(resolve, MAX_READ_MS, tooLarge);
    worker.once('message', resolve);
    worker.on('error', (error: NodeJS.ErrnoException) =>
      error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? resolve(tooLarge) : reject(error),
    );
  }).finally(() => {
    clearTimeout(timer);
    void worker.terminate();
  });
}

/** The rows of each sheet in a CSV or xlsx file. */
export async function readCells(bytes: Uint8Array): Promise<CellRows[]> {
  if (bytes.length > MAX_SHEET_BYTES) throw sheetRefusal([rowError(null, FAULTS.tooLarge)]);
  const answer = await askWorker(bytes);
  if ('fault' in answer) throw sheetRefusal([rowError(answer.row, FAULTS[answer.fault])]);

  return answer.sheets.map(({ count, batches }) => ({
    count,
    *[Symbol.iterator](): Generator<CellRow> {
      for (const batch of batches) yield* JSON.parse(batch) as CellRow[];
    },
  }));
}
