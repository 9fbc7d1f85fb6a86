import type { VoucherSource } from '@loyalty/rules/voucher';

export interface RedemptionTables {
  redemptions: {
    usedAt: string;
    confirmationNumber: string;
    businessDay: string;
    storeId: string;
    title: string;
    source: VoucherSource;
    faceValueYen: number;
  };
  hourlyTotals: { hour: string; measure: string; count: number; yen: number };
  branchDayTotals: { businessDay: string; storeId: string; count: number; yen: number };
}
