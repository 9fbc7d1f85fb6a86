import { spinRoulette, type SpinOutcome } from '@loyalty/contract/roulette';
import { request } from '@/api/request';

export const sendSpin = (key: string): Promise<SpinOutcome> => request(spinRoulette, { key });
