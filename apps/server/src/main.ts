#!/usr/bin/env node
import { Command } from 'commander';
import { importCommand } from './commands/import';
import { exitWithError } from './commands/run';
import { serveCommand } from './commands/serve';

await new Command('loyalty')
  .description('The loyalty server. Its settings come from the environment: see docs/operations.md.')
  .addCommand(serveCommand)
  .addCommand(importCommand)
  .parseAsync()
  .catch(exitWithError);
