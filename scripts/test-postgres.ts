import { startPostgres } from './lib/postgres';
import { npm } from './lib/run';

const postgres = await startPostgres();
try {
  await npm(['exec', '--', 'vitest', 'run', '--project', 'server', ...process.argv.slice(2)], {
    TEST_DATABASE_URL: postgres.url,
  });
} finally {
  await postgres.stop();
}
