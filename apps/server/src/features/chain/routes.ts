import { getChain, getHealth } from '@loyalty/contract/chain';
import { databaseAnswers } from '../../platform/database/health';
import type { Feature } from '../../platform/feature';
import { forgetEndedLimits } from '../../platform/limits';
import { Refusal } from '../../platform/refusal';
import { chainOf } from './chain';

export const chain: Feature = {
  jobs: [forgetEndedLimits],
  routes(api, { settings, db }) {
    api.on(getChain, async () => chainOf(settings));
    api.on(getHealth, async () => {
      if (!(await databaseAnswers(db))) throw new Refusal('UNAVAILABLE');
      return { status: 'ready' as const };
    });
  },
};
