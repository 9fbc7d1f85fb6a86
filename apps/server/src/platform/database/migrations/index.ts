import platform from './0001-platform';
import owners from './0002-owners';
import stores from './0003-stores';
import office from './0004-office';
import dailyLoop from './0005-daily-loop';
import accounts from './0006-accounts';
import redemptions from './0007-redemptions';
import news from './0008-news';
import quests from './0009-quests';
import receipts from './0010-receipts';
import reservations from './0011-reservations';

/** Run in name order. A released migration is never edited: add another. */
export const MIGRATIONS: Record<string, string> = {
  '0001-platform': platform,
  '0002-owners': owners,
  '0003-stores': stores,
  '0004-office': office,
  '0005-daily-loop': dailyLoop,
  '0006-accounts': accounts,
  '0007-redemptions': redemptions,
  '0011-reservations': reservations,
  '0008-news': news,
  '0009-quests': quests,
  '0010-receipts': receipts,
};
