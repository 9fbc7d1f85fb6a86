import { MAX_SHEET_ROWS, type SheetError } from '@loyalty/contract/sheets';
import { batchesOf } from '@loyalty/rules/batches';
import { type CellRow, type CellRows, FAULTS, MAX_ROWS_BEFORE_DATA, readCells } from './cells';
import { unguarded } from './csv';
import { rowError, sheetRefusal, type Wording } from './errors';
import { forEachInSlices } from './slices';

/** A column answers to its own name and to these headings. The first is its Japanese one. */
export type Columns<Name extends string> = Record<Name, { headings: readonly string[]; required?: true }>;

export interface SheetRow<Name extends string> {
  /** As a spreadsheet numbers it. */
  row: number;
  /** Trimmed text. A column that the file lacks is undefined; an empty cell is ''. */
  cells: Partial<Record<Name, string>>;
}

export interface Sheet<Name extends string> {
  headingRow: number;
  /** The columns that the file has. */
  columns: Name[];
  rows: Iterable<SheetRow<Name>>;
  ignoredColumns: string[];
  /** Rows that could not be split into their columns. They are not in `rows`; add your own errors here. */
  errors: SheetError[];
  errorAt(row: number, column: Name, wording: Wording): SheetError;
}

interface Table<Name extends string> {
  heading: CellRow;
  /** The column under each of the heading's cells. */
  names: (Name | undefined)[];
  rows: CellRows;
  /** How many of them come after the heading. */
  bodyCount: number;
}

const MAX_HEADING_LENGTH = 100;

const headingKey = (heading: string): string =>
  heading
    .slice(0, MAX_HEADING_LENGTH)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[([【]?(?:必須|任意|required|optional)[)\]】]?|[\s_\-.*※:]/g, '');

const countNamed = ({ names }: Table<string>): number => new Set(names.filter(Boolean)).size;

/** The heading is the early row that names the most columns, so titles above it do no harm. */
function findTable<Name extends string>(rows: CellRows, byKey: Map<string, Name>): Table<Name> | undefined {
  const [early = []] = batchesOf(rows, MAX_ROWS_BEFORE_DATA);
  return early
    .map((heading, index) => ({
      heading,
      names: heading.cells.map((cell) => byKey.get(headingKey(cell))),
      rows,
      bodyCount: rows.count - index - 1,
    }))
    .sort((a, b) => countNamed(b) - countNamed(a))[0];
}

export const missingColumn = <Name extends string>(columns: Columns<Name>, name: Name): Wording => ({
  en: `There is no "${name}" (${columns[name].headings[0]}) column.`,
  ja: `「${columns[name].headings[0]}」（${name}）の列がありません。`,
});

function chooseTable<Name extends string>(sheets: CellRows[], columns: Columns<Name>): Table<Name> {
  const names = Object.keys(columns) as Name[];
  const byKey = new Map(
    names.flatMap((name) =>
      [name, ...columns[name].headings].map((text) => [headingKey(text), name] as const),
    ),
  );
  const [table, rival] = sheets
    .flatMap((rows) => findTable(rows, byKey) ?? [])
    .sort((a, b) => countNamed(b) - countNamed(a));

  if (!table || countNamed(table) === 0) {
    const expected = names.slice(0, 2);
    const en = `No heading row was found. The file must be CSV or xlsx, with headings such as ${expected.join(', ')}.`;
    const ja = `見出しの行が見つかりません。「${expected.map((name) => columns[name].headings[0]).join('」「')}」などの見出しがあるCSVまたはxlsxファイルを選んでください。`;
    throw sheetRefusal([rowError(null, { en, ja })]);
  }
  if (rival?.bodyCount && countNamed(rival) === countNamed(table)) {
    const en = 'More than one sheet in the workbook has these headings. Import one sheet at a time.';
    const ja = '同じ見出しのシートが複数あります。シートを1枚ずつ取り込んでください。';
    throw sheetRefusal([rowError(null, { en, ja })]);
  }
  if (table.bodyCount > MAX_SHEET_ROWS) throw sheetRefusal([rowError(null, FAULTS.tooManyRows)]);
  return table;
}

const REPEATED_COLUMN: Wording = {
  en: 'Two columns have this meaning. Remove or rename one.',
  ja: '同じ意味の列が2つあります。どちらかを削除するか、見出しを変えてください。',
};
const TOO_MANY_CELLS: Wording = {
  en: 'The row has more cells than there are headings. Put quotation marks around text that holds a comma.',
  ja: '見出しより多くのセルがあります。カンマを含む文字列は引用符（"）で囲んでください。',
};

const isTooWide = ({ row, cells }: CellRow, heading: CellRow): boolean =>
  row > heading.row && cells.length > heading.width;

function* dataRows<Name extends string>({ heading, names, rows }: Table<Name>): Generator<SheetRow<Name>> {
  for (const line of rows) {
    const { row, cells: texts } = line;
    const repeatsHeading =
      texts.length === names.length && texts.every((text, index) => text === heading.cells[index]);
    if (row <= heading.row || repeatsHeading || isTooWide(line, heading)) continue;
    const cells: SheetRow<Name>['cells'] = {};
    names.forEach((name, index) => name && (cells[name] = unguarded(texts[index] ?? '')));
    if (Object.values(cells).some(Boolean)) yield { row, cells };
  }
}

/** Reads a CSV or xlsx file by its headings. A fault of the file or its headings is thrown as the 422. */
export async function readSheet<Name extends string>(
  bytes: Uint8Array,
  columns: Columns<Name>,
): Promise<Sheet<Name>> {
  const table = chooseTable(await readCells(bytes), columns);
  const { heading, names } = table;
  const sheet: Sheet<Name> = {
    headingRow: heading.row,
    columns: names.filter((name) => name !== undefined),
    rows: { [Symbol.iterator]: () => dataRows(table) },
    ignoredColumns: heading.cells.filter((cell, index) => cell && !names[index]),
    errors: [],
    errorAt: (row, column, wording) => ({
      ...rowError(row, wording),
      column,
      heading: heading.cells[names.indexOf(column)] ?? null,
    }),
  };

  const headingErrors = (Object.keys(columns) as Name[]).flatMap((name) => {
    if (columns[name].required && !names.includes(name)) {
      return sheet.errorAt(heading.row, name, missingColumn(columns, name));
    }
    return names.indexOf(name) === names.lastIndexOf(name)
      ? []
      : sheet.errorAt(heading.row, name, REPEATED_COLUMN);
  });
  if (headingErrors.length > 0) throw sheetRefusal(headingErrors, { ignoredColumns: sheet.ignoredColumns });

  await forEachInSlices(table.rows, (line) => {
    if (isTooWide(line, heading)) sheet.errors.push(rowError(line.row, TOO_MANY_CELLS));
  });
  return sheet;
}
