import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { requestPasswordReset } from '@loyalty/contract/accounts';
import { setBookingStop } from '@loyalty/contract/office/reservations';
import { setSpecialDate } from '@loyalty/contract/office/stores';
import { DAY_MS, jstDate } from '@loyalty/rules/jst';
import manifest from '../../../package.json' with { type: 'json' };
import { backUp } from '../src/operations/backup';
import { allRows } from './all-rows';
import { startMailbox } from './mailbox';
import { becomeRegular, openForBusiness } from './regular';
import { startServer } from './server';
import { embeddedDatabase } from './databases';

// `npm run release:dump` writes this version's files in releases/. They hold invented data and a throwaway secret.
const database = await embeddedDatabase();
const first = await startServer({ env: database.env, demo: true });
const token = await first.officeToken();
const business = await openForBusiness(first.ok, token, first.now());
const regular = await becomeRegular(first.ok, business, first.now());
const params = { id: business.store.id, date: jstDate(first.now() + 40 * DAY_MS) };
await first.ok(setBookingStop, { token, params, body: { stopped: true } });
await first.ok(setSpecialDate, { token, params, body: { hours: '休業' } });
await first.stop();

// A day later, and with mail, the jobs and a reset code fill the remaining tables.
const mailbox = await startMailbox();
const now = first.now() + DAY_MS;
const server = await startServer({ env: { ...database.env, SMTP_URL: mailbox.url }, now });
await server.runJobs();
await server.ok(requestPasswordReset, { body: regular });
await mailbox.next(regular.email);

const counts = Object.entries(await allRows(server.context.db)).map(
  ([table, rows]) => [table, rows.length] as const,
);
const empty = counts.filter(([, count]) => count === 0).map(([table]) => table);
if (empty.length > 0) throw new Error(`Add activity that fills these tables: ${empty.join(', ')}.`);

const folder = join(import.meta.dirname, 'releases');
const name = join(folder, manifest.version);
mkdirSync(folder, { recursive: true });
rmSync(`${name}.backup`, { force: true });
await backUp(server.context.db, server.context.secret, `${name}.backup`);
const { email, password, holds, code } = regular;
const facts = {
  now,
  storeId: business.store.id,
  email,
  password,
  holds,
  code,
  rows: Object.fromEntries(counts.toSorted()),
};
writeFileSync(`${name}.json`, `${JSON.stringify(facts, null, 2)}\n`);
await Promise.all([server.stop(), mailbox.stop()]);
await database.drop();
