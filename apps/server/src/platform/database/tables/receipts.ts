import type { Generated } from 'kysely';

interface Visit {
  storeId: string;
  skewers: number;
  visitedAt: string;
  businessDay: string;
}

export interface ReceiptTables {
  receipts: Visit & { code: string; spent: Generated<boolean>; voided: Generated<boolean> };
  receiptEntries: Visit & { id: string; ownerId: string; receiptCode: string; scannedAt: string };
}
