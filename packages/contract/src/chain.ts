import { z } from 'zod';
import { defineCall } from './call';

export const chain = z.object({
  name: z.string(),
  contact: z.string(),
  sendsMail: z.boolean().describe('Whether registration confirms the address, and passwords can be reset'),
});
export type Chain = z.output<typeof chain>;

export const getChain = defineCall({
  method: 'GET',
  path: '/chain',
  access: 'public',
  summary: "The chain's name and contact",
  reply: chain,
});

export const getHealth = defineCall({
  method: 'GET',
  path: '/health',
  access: 'public',
  summary: 'Answers 200 while the server can reach its database',
  reply: z.object({ status: z.literal('ready') }),
  refusals: ['UNAVAILABLE'],
});
