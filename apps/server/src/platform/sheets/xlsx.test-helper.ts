import { strToU8, zipSync } from 'fflate';

/** Text, a number, or the XML that stands inside a cell after its address. */
type Cell = string | number | null | { xml: string };

const escaped = (text: string): string => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

function cellXml(cell: Cell, address: string): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  if (typeof cell === 'object') return `<c r="${address}" ${cell.xml}</c>`;
  return `<c r="${address}" t="inlineStr"><is><t>${escaped(cell)}</t></is></c>`;
}

function rowsXml(rows: Cell[][]): string {
  const cellsXml = (cells: Cell[], row: number): string =>
    cells.map((cell, column) => cellXml(cell, `${String.fromCharCode(65 + column)}${row}`)).join('');
  return rows.map((cells, index) => `<row r="${index + 1}">${cellsXml(cells, index + 1)}</row>`).join('');
}

/** A smallest workbook. Each sheet is its rows, or their XML. Style 1 is a date and time. */
export function xlsxOf(...sheets: (Cell[][] | string)[]): Buffer {
  const each = (write: (number: number) => string): string =>
    sheets.map((_, index) => write(index + 1)).join('');
  const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const parts: Record<string, string> = {
    'xl/workbook.xml': `<workbook xmlns:r="${type}"><sheets>${each((n) => `<sheet name="S${n}" sheetId="${n}" r:id="r${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((n) => `<Relationship Id="r${n}" Type="${type}/worksheet" Target="worksheets/sheet${n}.xml"/>`)}</Relationships>`,
    'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
  };
  sheets.forEach((rows, index) => {
    const data = typeof rows === 'string' ? rows : rowsXml(rows);
    parts[`xl/worksheets/sheet${index + 1}.xml`] = `<worksheet><sheetData>${data}</sheetData></worksheet>`;
  });
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]))),
  );
}
