import { Command } from 'commander';
import { audit, type Finding } from '../operations/audit';
import { appliedMigrations } from '../platform/database/migrate';
import { MIGRATIONS } from '../platform/database/migrations';
import { readSettings } from '../platform/settings';
import { SetupError } from '../platform/setup-error';
import { withExistingDatabase } from './run';

function printFinding({ rule, count, examples }: Finding): void {
  console.log(count === 0 ? `ok      ${rule}` : `BROKEN  ${rule} (${count} found)`);
  for (const example of examples) console.log(`          ${example}`);
}

export const auditCommand = new Command('audit')
  .description('check that points, vouchers and bookings add up; exits with 1 if they do not')
  .action(async () => {
    const findings = await withExistingDatabase(readSettings(process.env), async (db) => {
      if ((await appliedMigrations(db)).length < Object.keys(MIGRATIONS).length)
        throw new SetupError(
          'This database is from an earlier release. Run `loyalty serve` once to upgrade it.',
        );
      return audit(db, Date.now(), printFinding);
    });
    process.exitCode = findings.length > 0 ? 1 : 0;
  });
