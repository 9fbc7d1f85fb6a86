import type { Quest } from '@loyalty/contract/quests';

export interface QuestTables {
  quests: Quest;
  questClaims: { ownerId: string; questId: string; claimedAt: string };
}
