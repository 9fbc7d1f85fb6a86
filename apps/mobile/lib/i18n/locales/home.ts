import type { Strings } from '../languages';

export const home = {
  balance: { en: 'Your points', ja: '保有ポイント' },
} satisfies Strings;
