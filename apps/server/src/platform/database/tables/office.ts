import type { Generated, JSONColumnType } from 'kysely';

export interface OfficeTables {
  officeUsers: {
    id: string;
    email: string;
    passwordHash: string;
    storeId: string | null;
    tokenEpoch: Generated<number>;
    createdAt: string;
  };
  changes: {
    id: Generated<number>;
    madeAt: string;
    actor: string;
    action: string;
    details: JSONColumnType<Record<string, unknown>>;
    memberId: string | null;
    note: string | null;
  };
  tillKeys: {
    id: string;
    name: string;
    keyHash: string;
    storeId: string | null;
    createdAt: string;
    revokedAt: string | null;
  };
}
