import { common } from './locales/common';
import { home } from './locales/home';

export const areas = {
  common,
  home,
};
