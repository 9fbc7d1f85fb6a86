import { getDraw, playDraw, type DrawOutcome, type DrawTable } from '@loyalty/contract/draw';
import { request } from '@/api/request';

export const fetchDrawTable = (): Promise<DrawTable> => request(getDraw);

export const sendPlay = (key: string): Promise<DrawOutcome> => request(playDraw, { key });
