import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import Papa from 'papaparse';

/** Digits that Excel must not turn into a number or a date: make one with `keptAsText`. */
interface KeptText {
  kept: string;
}

export type CsvCell = string | number | null | KeptText;

// Without it, Japanese Excel reads the file as CP932.
const BYTE_ORDER_MARK = '\ufeff';
const STARTS_A_FORMULA = /^'*[=+\-@＝＋－＠\t\r]/;
const NUMBER_LIKE = /^\d[\d.\-E]*$/i;

/** For a code or a phone number, whose leading zeros Excel would drop. It is written as `="001"`. */
export const keptAsText = (text: string | null): CsvCell =>
  text && NUMBER_LIKE.test(text) && !/^[1-9]\d{0,9}$|^0\d+-\d+-\d{3,}$/.test(text) ? { kept: text } : text;

function guarded(cell: CsvCell): string | number | null {
  if (typeof cell === 'string') return STARTS_A_FORMULA.test(cell) ? `'${cell}` : cell;
  return typeof cell === 'object' && cell ? `="${cell.kept}"` : cell;
}

/** Undoes what the writer adds, so that an export imports back unchanged. */
export function unguarded(text: string): string {
  if (text.startsWith("'") && STARTS_A_FORMULA.test(text)) return text.slice(1);
  return /^="([^"]*)"$/.exec(text)?.[1] ?? text;
}

const csvLines = (rows: CsvCell[][]): string => `${Papa.unparse(rows.map((row) => row.map(guarded)))}\r\n`;

/** Streams a file that opens right in Japanese Excel, in which no one's text can become a formula. */
export function csvStream(headings: string[], batches: AsyncIterable<CsvCell[][]>): Readable {
  async function* chunks(): AsyncGenerator<string> {
    yield BYTE_ORDER_MARK + csvLines([headings]);
    for await (const rows of batches) if (rows.length > 0) yield csvLines(rows);
  }
  return Readable.from(chunks(), { objectMode: false });
}

/** The name must be plain ASCII. */
export function nameDownload(reply: FastifyReply, fileName: string): void {
  reply.header('content-disposition', `attachment; filename="${fileName}"`);
}
