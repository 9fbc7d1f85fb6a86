import { readFile } from 'node:fs/promises';
import type { ImportReply, SheetError } from '@loyalty/contract/sheets';
import { Command } from 'commander';
import { importStoreSheet } from '../features/stores/import';
import { importReceiptSheet } from '../features/tills/import';
import type { Author } from '../platform/changes';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { SetupError } from '../platform/setup-error';
import { commandLineAuthor, withContext } from './run';

type Importer = (
  context: Context,
  author: Author,
  bytes: Uint8Array,
  options: { dryRun: boolean },
) => Promise<ImportReply>;

// A sheet's text must not be able to steer the terminal.
const printable = (text: string): string => text.replace(/\p{Cc}/gu, ' ');

function describeError({ row, column, message }: SheetError): string {
  const place = [row && `Row ${row}`, column].filter(Boolean).join(', ');
  return printable(place ? `${place}: ${message}` : message);
}

function reportRefusal(error: unknown): void {
  if (!(error instanceof Refusal) || error.body.code !== 'SHEET_REFUSED') throw error;
  const errors = error.body.errors as SheetError[];
  console.error([...errors.map(describeError), error.message].join('\n'));
  // Exiting at once could cut a long list short.
  process.exitCode = 1;
}

function sheetCommand(name: string, description: string, importSheet: Importer): Command {
  return new Command(name)
    .description(description)
    .argument('<file>', 'a CSV or xlsx file')
    .option('--dry-run', 'check and count, and change nothing', false)
    .action(async (file: string, { dryRun }: { dryRun: boolean }) => {
      const bytes = await readFile(file).catch((error: NodeJS.ErrnoException) => {
        throw new SetupError(`Cannot read ${file} (${error.code}).`);
      });
      await withContext(async (context) => {
        const author = commandLineAuthor(context);
        try {
          const { created, updated, unchanged, ignoredColumns } = await importSheet(context, author, bytes, {
            dryRun,
          });
          if (ignoredColumns.length > 0)
            console.log(printable(`Ignored columns: ${ignoredColumns.join(', ')}`));
          console.log(`${created} created, ${updated} updated, ${unchanged} unchanged.`);
          if (dryRun) console.log('This was a dry run: nothing was changed.');
        } catch (error) {
          reportRefusal(error);
        }
      });
    });
}

// prettier-ignore
export const importCommand = new Command('import')
  .description('load a sheet: all of its rows, or with any error, none')
  .addCommand(sheetCommand('stores', 'add and update branches, by code', importStoreSheet))
  .addCommand(sheetCommand('receipts', 'add receipts from the tills', importReceiptSheet));
