import { spinRoulette } from '@loyalty/contract/roulette';
import type { Feature } from '../../platform/feature';
import { spin } from './spin';

export const roulette: Feature = {
  routes(api, context) {
    api.on(spinRoulette, (attempt) => spin(context, attempt));
  },
};
