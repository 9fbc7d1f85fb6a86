// Turns a file's bytes into rows of text, in a thread of its own: decoding 10 MB would stall every
// other request, and a small xlsx file can ask for any amount of memory. It is JavaScript because
// Node 20 starts it straight from this file. cells.ts holds the types of what it takes and sends.
import { parentPort, workerData } from 'node:worker_threads';

const { bytes, maxRows, maxColumns, maxUnpackedBytes } = workerData;
const ROWS_PER_BATCH = 200;

class Fault extends Error {
  constructor(fault, row = null) {
    super(fault);
    this.found = { fault, row };
  }
}

function addRow(rows, row, values) {
  const cells = values.map((value) => value.trim());
  cells.length = cells.findLastIndex(Boolean) + 1;
  if (cells.length > maxColumns) throw new Fault('tooLarge', row);
  if (cells.length > 0 && rows.push({ row, cells, width: values.length }) > maxRows) {
    throw new Fault('tooManyRows');
  }
}

async function readCsv() {
  const { default: Encoding } = await import('encoding-japanese');
  const { default: Papa } = await import('papaparse');
  const text = Encoding.convert(bytes, { to: 'UNICODE', from: 'AUTO', type: 'string' });
  const rows = [];
  let row = 0;
  Papa.parse(text.replace(/\r\n?/g, '\n'), {
    newline: '\n',
    step({ data, errors }) {
      row += 1;
      if (errors.some(({ type }) => type === 'Quotes')) throw new Fault('brokenQuotes', row);
      addRow(rows, row, data);
    },
  });
  return [rows];
}

/** Excel keeps 15 digits of a number and zeroes the rest. The exponent shows that, as it does in CSV. */
const numberText = (text) => (/^\d{15}0+$/.test(text) ? Number(text).toExponential(5).toUpperCase() : text);

/** A date cell has no zone: the library gives its wall clock as UTC. */
const dateText = (date) =>
  new Date(Math.round(date.getTime() / 1000) * 1000).toISOString().slice(0, 19).replace('T', ' ');

const cellText = (value) => (value instanceof Date ? dateText(value) : String(value ?? ''));

async function readXlsx() {
  const { unzipSync } = await import('fflate');
  const { default: readWorkbook } = await import('read-excel-file/universal');
  // The library unpacks each part into a buffer of its declared size, so a false size gains nothing.
  let unpackedBytes = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      unpackedBytes += originalSize;
      return false;
    },
  });
  if (unpackedBytes > maxUnpackedBytes) throw new Fault('tooLarge');

  const sheets = await readWorkbook(bytes, { parseNumber: numberText });
  return sheets.map(({ data }) => {
    const rows = [];
    data.forEach((values, index) => addRow(rows, index + 1, values.map(cellText)));
    return rows;
  });
}

/** As JSON in batches, which the main thread parses one at a time, between other requests. */
const inBatches = (rows) =>
  Array.from({ length: Math.ceil(rows.length / ROWS_PER_BATCH) }, (_, index) =>
    JSON.stringify(rows.slice(index * ROWS_PER_BATCH, (index + 1) * ROWS_PER_BATCH)),
  );

const isZip = String.fromCharCode(...bytes.subarray(0, 4)) === 'PK\x03\x04';
try {
  const sheets = await (isZip ? readXlsx() : readCsv());
  parentPort.postMessage({
    sheets: sheets.map((rows) => ({ count: rows.length, batches: inBatches(rows) })),
  });
} catch (error) {
  parentPort.postMessage(error instanceof Fault ? error.found : { fault: 'unreadable', row: null });
}
