import { account } from './locales/account';
import { common } from './locales/common';
import { draw } from './locales/draw';
import { home } from './locales/home';
import { myPage } from './locales/myPage';
import { news } from './locales/news';
import { points } from './locales/points';
import { privacy } from './locales/privacy';
import { quests } from './locales/quests';
import { rank } from './locales/rank';
import { redeem } from './locales/redeem';
import { roulette } from './locales/roulette';
import { stores } from './locales/stores';
import { vouchers } from './locales/vouchers';

export const areas = {
  account,
  common,
  draw,
  home,
  myPage,
  news,
  points,
  privacy,
  quests,
  rank,
  redeem,
  roulette,
  stores,
  vouchers,
};
