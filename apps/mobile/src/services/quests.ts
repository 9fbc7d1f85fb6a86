import { claimQuest, listQuests, type ClaimOutcome, type OwnQuest } from '@loyalty/contract/quests';
import { request } from '@/api/request';

export const fetchQuests = async (): Promise<OwnQuest[]> => (await request(listQuests)).items;

export const sendClaim = (id: string, key: string): Promise<ClaimOutcome> =>
  request(claimQuest, { params: { id }, key });
