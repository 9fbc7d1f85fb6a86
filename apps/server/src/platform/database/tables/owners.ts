import type { LedgerEntry } from '@loyalty/contract/ledger';
import type { Generated } from 'kysely';

export interface OwnerTables {
  owners: {
    id: string;
    deviceHash: string | null;
    pointBalance: Generated<number>;
    tokenEpoch: Generated<number>;
    createdAt: string;
  };
  members: {
    ownerId: string;
    email: string;
    passwordHash: string;
    nickname: string;
    birthMonth: number;
    birthYear: number | null;
    birthdayYear: Generated<number>;
    skewerTotal: Generated<number>;
    pushToken: string | null;
    notificationsOn: Generated<boolean>;
    pinFailures: Generated<number>;
    pinLockedUntil: string | null;
  };
  ledger: {
    ownerId: string;
    id: Generated<number>;
    delta: number;
    reason: LedgerEntry['reason'];
    refId: string | null;
    note: string | null;
    createdAt: string;
  };
  idempotencyKeys: { ownerId: string; key: string; binding: string; reply: unknown };
}
