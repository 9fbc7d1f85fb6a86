import { z } from 'zod';
import { defineCall } from '../call';
import { done, id, idParams, pageOf } from '../fields';
import { pin } from '../vouchers';

export const setPin = defineCall({
  method: 'PUT',
  path: '/office/stores/:id/pin',
  access: 'office',
  summary: "Sets a branch's PIN. The one before stops working at once",
  params: idParams,
  body: z.object({ pin }),
  reply: done,
  refusals: ['NOT_FOUND'],
});

const newPin = z.object({ storeId: z.string(), code: z.string(), name: z.string(), pin: z.string() });
export type NewPin = z.output<typeof newPin>;

export const generatePins = defineCall({
  method: 'POST',
  path: '/office/pins',
  access: 'office',
  summary: 'Gives branches random PINs. This reply is the only time that they are shown; never paged',
  body: z.object({
    storeIds: z.array(id).min(1).optional().describe('Without it: every open branch that has no PIN'),
  }),
  reply: pageOf(newPin),
  refusals: ['NOT_FOUND'],
});
