import type { Db } from './database/schema';

const REVISION_CHECK_MS = 1000;

export interface Loaded<Value> {
  value: Value;
  /** For a value that goes stale by itself, such as news before the next item is due. */
  until?: number;
}

/**
 * Keeps what only head office changes. A change empties it at once in the process that made it,
 * and within a second in the others. Keys must come from a fixed set, as nothing is evicted.
 */
export interface Cache {
  get<Value>(key: string, now: number, load: () => Promise<Loaded<Value>>): Promise<Value>;
  clear(): void;
}

export function createCache(db: Db): Cache {
  const entries = new Map<string, Promise<Loaded<unknown>>>();
  let revision = -1;
  let checkedAt = -Infinity;
  let check = Promise.resolve();

  async function dropIfRevised(): Promise<void> {
    const latest = await db.selectFrom('installation').select('revision').executeTakeFirstOrThrow();
    if (latest.revision !== revision) entries.clear();
    revision = latest.revision;
  }

  return {
    clear: () => entries.clear(),
    async get<Value>(key: string, now: number, load: () => Promise<Loaded<Value>>): Promise<Value> {
      if (performance.now() - checkedAt > REVISION_CHECK_MS) {
        checkedAt = performance.now();
        check = dropIfRevised();
      }
      await check;
      const kept = entries.get(key) as Promise<Loaded<Value>> | undefined;
      if (kept) {
        const { value, until = Infinity } = await kept;
        if (now < until) return value;
      }
      if (entries.get(key) === kept || !entries.has(key)) {
        const loading = load();
        entries.set(key, loading);
        loading.catch(() => entries.delete(key));
      }
      return ((await entries.get(key)) as Loaded<Value>).value;
    },
  };
}
