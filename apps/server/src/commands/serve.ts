import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { Command } from 'commander';
import { buildApp } from '../app';
import { openContext } from '../platform/context';
import { tuneEngine } from '../platform/engine';
import { readSettings } from '../platform/settings';
import { serve } from '../serve';

// In a build, the site lies beside the bundle. Run from source, there is only the API.
const siteDir = join(import.meta.dirname, 'site');

export const serveCommand = new Command('serve')
  .description('serve the API, the app, the console and the booking page')
  .action(async () => {
    tuneEngine();
    const context = await openContext(readSettings(process.env));
    await serve(context, await buildApp(context, existsSync(siteDir) ? siteDir : null));
    context.log.flush();
  });
