import { wasRolledBack } from './errors';

// While one batch waits for the disk, the next can already run.
const BATCHES_IN_FLIGHT = 2;
const MAX_BATCH = 200;

interface Owned {
  ownerId: string;
}

interface Waiting<Request, Result> {
  request: Request;
  resolve(result: Result | undefined): void;
  reject(error: unknown): void;
}

/**
 * Runs the requests that arrive together as one statement, with one commit. No timer is involved:
 * an idle server runs a batch of one at once. A batch holds an owner at most once, in id order,
 * so that rows are always locked in the same order.
 */
export function gather<Request extends Owned, Result extends Owned>(
  runBatch: (requests: Request[]) => Promise<Result[]>,
): (request: Request) => Promise<Result | undefined> {
  let queue: Waiting<Request, Result>[] = [];
  const busyOwners = new Set<string>();
  let inFlight = 0;
  let scheduled = false;

  async function settle(batch: Waiting<Request, Result>[]): Promise<void> {
    try {
      const results = await runBatch(batch.map(({ request }) => request));
      const byOwner = new Map(results.map((result) => [result.ownerId, result]));
      for (const { request, resolve } of batch) resolve(byOwner.get(request.ownerId));
    } catch (error) {
      // One owner's failure must not be another's; but what may have been committed is never run again.
      if (batch.length > 1 && wasRolledBack(error)) for (const waiting of batch) await settle([waiting]);
      else for (const { reject } of batch) reject(error);
    }
  }

  function takeBatch(): Waiting<Request, Result>[] {
    const batch: Waiting<Request, Result>[] = [];
    queue = queue.filter((waiting) => {
      if (batch.length === MAX_BATCH || busyOwners.has(waiting.request.ownerId)) return true;
      busyOwners.add(waiting.request.ownerId);
      batch.push(waiting);
      return false;
    });
    return batch.sort((a, b) => (a.request.ownerId < b.request.ownerId ? -1 : 1));
  }

  async function flush(): Promise<void> {
    scheduled = false;
    const batch = takeBatch();
    if (batch.length === 0) return;
    inFlight += 1;
    schedule();
    await settle(batch);
    inFlight -= 1;
    for (const { request } of batch) busyOwners.delete(request.ownerId);
    schedule();
  }

  function schedule(): void {
    if (scheduled || inFlight === BATCHES_IN_FLIGHT || queue.length === 0) return;
    scheduled = true;
    setImmediate(flush);
  }

  return (request) =>
    new Promise((resolve, reject) => {
      queue.push({ request, resolve, reject });
      schedule();
    });
}
