import { getMe, type Me } from '@loyalty/contract/owner';
import { request } from '@/api/request';
import { correctClock } from '@/src/state/clock';

export async function fetchMe(): Promise<Me> {
  const me = await request(getMe);
  correctClock(me.serverTime);
  return me;
}
