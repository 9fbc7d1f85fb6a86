import type { Database, Statement } from './database';
import { gather } from './gather';

type Runner = Pick<Database, 'run'>;
type Request = { ownerId: string; values: unknown[] };

/** A statement about one owner, which runs once for all the owners that ask together. */
interface Gathered<Row> {
  (database: Runner, ownerId: string, ...values: unknown[]): Promise<Row | undefined>;
  statement: Statement;
}

/**
 * `write` is handed the table `asked`, which has `owner_id` and then `columns` (name: SQL type).
 * Its statement gives at most one row for each owner, with an `"ownerId"`.
 */
export function defineGathered<Row extends { ownerId: string }>(
  name: string,
  columns: Record<string, string>,
  write: (asked: string) => string,
): Gathered<Row> {
  const all = Object.entries({ owner_id: 'uuid', ...columns });
  // The sub-selects hide the batch's size from the planner, which would otherwise plan every batch anew.
  const arrays = all.map(([, type], index) => `(select $${index + 1}::${type}[])`);
  const asked = `unnest(${arrays.join(', ')}) as asked (${all.map(([column]) => column).join(', ')})`;
  const statement = { name, text: write(asked) };
  const gatherers = new WeakMap<Runner, (request: Request) => Promise<Row | undefined>>();

  function run(database: Runner, ownerId: string, ...values: unknown[]): Promise<Row | undefined> {
    const gatherer =
      gatherers.get(database) ??
      gather((batch: Request[]) =>
        database.run<Row>(
          statement,
          all.map((_, column) => batch.map((request) => request.values[column])),
        ),
      );
    gatherers.set(database, gatherer);
    return gatherer({ ownerId, values: [ownerId, ...values] });
  }

  return Object.assign(run, { statement });
}
