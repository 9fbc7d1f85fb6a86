import { getDraw, playDraw } from '@loyalty/contract/draw';
import type { Feature } from '../../platform/feature';
import { play } from './play';
import { describeDraw, drawSetup } from './prizes';

export const draw: Feature = {
  routes(api, context) {
    api.on(getDraw, async ({ now }) => describeDraw(await drawSetup(context, now)));
    api.on(playDraw, (attempt) => play(context, attempt));
  },
};
