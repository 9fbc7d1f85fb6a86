#!/usr/bin/env node
import { Command } from 'commander';
import manifest from '../../../package.json' with { type: 'json' };
import { auditCommand } from './commands/audit';
import { backupCommand, restoreCommand } from './commands/backup';
import { importCommand } from './commands/import';
import { exitWithError } from './commands/run';
import { serveCommand } from './commands/serve';
import { usersCommand } from './commands/users';

await new Command('loyalty')
  .description('The loyalty server. Its settings come from the environment: see docs/operations.md.')
  .version(manifest.version)
  .addCommand(serveCommand)
  .addCommand(importCommand)
  .addCommand(usersCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .addCommand(auditCommand)
  .parseAsync()
  .catch(exitWithError);
