import type { Strings } from '../languages';

export const points = {
  balance: { en: 'Your points', ja: '保有ポイント' },
  untilDraw_one: { en: '{{count}} more point to play the draw', ja: '抽選まであと{{count}}ポイント' },
  untilDraw_other: { en: '{{count}} more points to play the draw', ja: '抽選まであと{{count}}ポイント' },
  plays_one: { en: 'You can play the draw once', ja: '抽選に{{number}}回チャレンジできます' },
  plays_other: { en: 'You can play the draw {{number}} times', ja: '抽選に{{number}}回チャレンジできます' },

  notUpdated: {
    en: "Couldn't update your points. Try again",
    ja: '残高を更新できません。タップで再試行',
  },

  history: { en: 'Point history', ja: 'ポイント履歴' },
  neverExpire: { en: 'Points never expire.', ja: 'ポイントに有効期限はありません' },
  noHistory: { en: 'No points yet', ja: 'ポイント履歴はまだありません' },
  roulette: { en: 'Daily roulette', ja: 'ルーレット' },
  quest: { en: 'Quest reward', ja: 'クエスト達成' },
  draw: { en: 'Prize draw', ja: '抽選' },
  merge: { en: 'Brought over at registration', ja: '会員登録時の引き継ぎ' },
  adjust: { en: 'Adjusted by head office', ja: '運営による調整' },
} satisfies Strings;
