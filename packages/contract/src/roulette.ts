import { z } from 'zod';
import { defineCall } from './call';

export const spinOutcome = z.object({ segment: z.number(), points: z.number(), pointBalance: z.number() });
export type SpinOutcome = z.output<typeof spinOutcome>;

export const spinRoulette = defineCall({
  method: 'POST',
  path: '/roulette/spin',
  access: 'owner',
  summary: "Today's spin. ALREADY_SPUN carries today's segment and points, and the balance",
  keyed: true,
  reply: spinOutcome,
  refusals: ['ALREADY_SPUN'],
});
