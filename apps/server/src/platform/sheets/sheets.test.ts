import { buffer } from 'node:stream/consumers';
import Encoding from 'encoding-japanese';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { csvStream, keptAsText } from './csv';
import { readSheet } from './read';
import { xlsxOf } from './xlsx.test-helper';

const COLUMNS = {
  code: { headings: ['店舗コード'], required: true },
  name: { headings: ['店名', '店舗名'] },
};
async function read(file) {
  const sheet = await readSheet(typeof file === 'string' ? Buffer.from(file) : file, COLUMNS);
  return { ...sheet, rows: [...sheet.rows] };
}
const errorsOf = (file) =>
  read(file).then(
    ({ errors }) => errors,
    ({ body }) => body.errors,
  );
const csvOf = (rows) => buffer(csvStream(['code', 'name'], [rows]));

describe('reading', () => {
  const text =
    '店舗一覧,,\r\n,,\r\n店舗名,担当,店舗コード\r\n"髙円寺\r\n①号店",佐藤,001\r\n,,\r\n京都店,,002\r\n';

  it.each([
    ['UTF-8', Buffer.from(text)],
    ['UTF-8 with a BOM', Buffer.from(`\ufeff${text}`)],
    ['CP932', Buffer.from(Encoding.convert(Encoding.stringToCode(text), { from: 'UNICODE', to: 'SJIS' }))],
    ['UTF-16 with tabs', Buffer.from(`\ufeff${text.replaceAll(',', '\t')}`, 'utf16le')],
    ['semicolons', Buffer.from(text.replaceAll(',', ';'))],
    [
      'xlsx after a cover sheet',
      xlsxOf(
        [['表紙']],
        [
          ['店舗一覧'],
          [],
          ['店舗名', '担当', '店舗コード'],
          ['髙円寺\n①号店', '佐藤', '001'],
          [],
          ['京都店', null, '002'],
        ],
      ),
    ],
  ])('finds the same rows, by their spreadsheet numbers, in %s', async (_, file) => {
    expect(await read(file)).toMatchObject({
      ignoredColumns: ['担当'],
      errors: [],
      rows: [
        { row: 4, cells: { code: '001', name: '髙円寺\n①号店' } },
        { row: 6, cells: { code: '002', name: '京都店' } },
      ],
    });
  });

  it('keeps the digits of an xlsx number, shows rounding, and gives a date as its wall clock', async () => {
    const file = xlsxOf([
      ['Code', 'NAME'],
      [{ xml: '><v>9007199254740993</v>' }, { xml: 's="1"><v>46393.8125</v>' }],
      [1234567890123450, null],
    ]);
    expect((await read(file)).rows.map(({ cells }) => cells)).toEqual([
      { code: '9007199254740993', name: '2027-01-06 19:30:00' },
      { code: '1.23457E+15', name: '' },
    ]);
  });

  it('takes 20,000 rows and no more', async () => {
    const file = `code,name\n${'1,a\n'.repeat(20_000)}`;
    expect((await read(file)).rows).toHaveLength(20_000);
    expect((await errorsOf(`${file}1,a\n`))[0].message).toContain('20,000 rows');
  });

  const table = [['code'], ['1']];
  const farCell = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
  it.each([
    ['an empty file', '', null, 'No heading row'],
    ['a missing column', 'name\nA', 1, 'no "code"'],
    ['a repeated column', 'code,店名,店舗名\n1,A,B', 1, 'Two columns'],
    ['an unquoted comma', 'code,name\n1,A,B', 2, 'more cells'],
    ['an unclosed quote', 'code,name\n1,A\n2,"B\n3,C', 3, 'quotation mark'],
    ['a cut-off xlsx', xlsxOf(table).subarray(0, 200), null, 'cannot be read'],
    ['two sheets of rows', xlsxOf(table, table), null, 'More than one sheet'],
    ['an xlsx that unpacks to 65 MB', xlsxOf(' '.repeat(65 * 1024 * 1024)), null, 'too large'],
    ['an xlsx with a cell in the far corner', xlsxOf(farCell), null, 'too large'],
  ])('refuses %s', async (_, file, row, words) => {
    expect(await errorsOf(file)).toMatchObject([{ row, message: expect.stringContaining(words) }]);
  });
});

describe('writing', () => {
  it('keeps text from becoming a formula, and codes from losing their zeros', async () => {
    const file = await csvOf([
      [keptAsText('001'), '=1+1\n'],
      [keptAsText('12'), -5],
    ]);
    expect(file.toString()).toBe(`\ufeffcode,name\r\n"=""001""","'=1+1\n"\r\n12,-5\r\n`);
  });

  it('writes any text so that it reads back the same', async () => {
    const piece = fc.constantFrom(...`=+-@'",;\n 01E串＝`, '="1"');
    const texts = fc.sample(fc.string({ unit: piece, maxLength: 6 }), { seed: 1, numRuns: 2000 });
    const trimmed = texts.map((text) => text.trim()).filter(Boolean);
    const { rows } = await read(await csvOf(trimmed.map((text) => [keptAsText(text), text])));
    expect(rows.map(({ cells }) => cells)).toEqual(trimmed.map((text) => ({ code: text, name: text })));
  });
});
