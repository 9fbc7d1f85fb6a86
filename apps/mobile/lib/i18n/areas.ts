import { common } from './locales/common';
import { draw } from './locales/draw';
import { home } from './locales/home';
import { points } from './locales/points';
import { roulette } from './locales/roulette';
import { stores } from './locales/stores';
import { vouchers } from './locales/vouchers';

export const areas = {
  common,
  draw,
  home,
  points,
  roulette,
  stores,
  vouchers,
};
