import type { Generated } from 'kysely';

export interface PlatformTables {
  installation: { secretFingerprint: string | null; revision: Generated<number> };
  jobRuns: { name: string; doneOn: string | null; leasedUntil: string | null };
  limitCounters: { key: string; count: number; resetsAt: string };
}
