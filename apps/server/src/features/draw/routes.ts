import { getDraw, playDraw } from '@loyalty/contract/draw';
import {
  addPrize,
  editPrize,
  getOfficeDraw,
  removePrize,
  setDrawPaused,
} from '@loyalty/contract/office/draw';
import type { Feature } from '../../platform/feature';
import { deletePrize, readOfficeDraw, savePrize, setPaused } from './manage';
import { play } from './play';
import { describeDraw, drawSetup } from './prizes';

export const draw: Feature = {
  routes(api, context) {
    api.on(getDraw, async ({ now }) => describeDraw(await drawSetup(context, now)));
    api.on(playDraw, (attempt) => play(context, attempt));

    api.on(getOfficeDraw, () => readOfficeDraw(context.db));
    api.on(setDrawPaused, async ({ author, body }) => {
      await setPaused(context, author, body.paused);
      return {};
    });
    api.on(addPrize, ({ author, body }) => savePrize(context, author, body));
    api.on(editPrize, ({ author, body, params }) => savePrize(context, author, body, params.id));
    api.on(removePrize, async ({ author, params }) => {
      await deletePrize(context, author, params.id);
      return {};
    });
  },
};
