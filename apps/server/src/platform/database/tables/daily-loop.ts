import type { VoucherSource, VoucherState } from '@loyalty/rules/voucher';
import type { Generated } from 'kysely';

export interface DailyLoopTables {
  spins: {
    ownerId: string;
    spunOn: string;
    id: string;
    segment: number;
    points: number;
    streak: number;
    spunAt: string;
  };
  voucherTemplates: {
    id: Generated<string>;
    gift: 'welcome' | 'birthday' | null;
    title: string;
    faceValueYen: number;
    validDays: number;
    minSpendYen: number | null;
  };
  vouchers: {
    id: string;
    ownerId: string;
    templateId: string;
    title: string;
    faceValueYen: number;
    minSpendYen: number | null;
    source: VoucherSource;
    state: Generated<VoucherState>;
    issuedAt: string;
    expiresAt: string;
    usedAt: string | null;
    usedStoreId: string | null;
    confirmationNumber: string | null;
    replacedAt: string | null;
  };
  drawSettings: { paused: boolean };
  drawPrizes: { id: Generated<string>; tier: number; voucherTemplateId: string; weight: number };
  drawPlays: { ownerId: string; playedAt: string; id: string; cost: number; tier: number; voucherId: string };
}
