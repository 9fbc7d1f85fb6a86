import type { Strings } from '../languages';

export const news = {
  none: { en: 'No news yet', ja: 'お知らせはまだありません' },
  event: { en: 'Event', ja: 'イベント' },
  menu: { en: 'New menu', ja: '新メニュー' },
  gone: { en: 'This item is no longer available', ja: 'このお知らせは掲載を終了しました' },
  seeAll: { en: 'See all news', ja: 'お知らせ一覧へ' },
} satisfies Strings;
