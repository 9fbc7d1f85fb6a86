import type { Strings } from '../languages';

export const home = {
  welcome: { en: 'Welcome!', ja: 'いらっしゃいませ！' },
  greeting: { en: 'Hello, {{name}}', ja: '{{name}} さん' },
  openHistory: {
    en: 'Your points: {{balance}}. Open point history',
    ja: '保有ポイント {{balance}}。ポイント履歴を開く',
  },
  openRank: { en: 'Rank: {{name}}', ja: 'ランク：{{name}}' },
  expiringOne: { en: 'Your {{value}} voucher expires {{when}}', ja: '{{value}}券の期限は{{when}}まで' },
  expiringMany: {
    en: '{{count}} vouchers expire soon. The first, {{value}}, on {{when}}',
    ja: '期限が近いお食事券が{{count}}枚あります（{{value}}券は{{when}}まで）',
  },
  quests: { en: 'Quests', ja: 'クエスト' },
  questsActive: { en: '{{count}} active', ja: '{{count}}件 開催中' },
  toClaim: { en: 'Claim {{points}} pt', ja: '未受取 {{points}} pt' },
  usableVouchers: { en: 'Your vouchers', ja: '使えるお食事券' },
  voucherCount: { en: '{{count}} usable', ja: '{{count}}枚' },
  latestNews: { en: 'Latest news', ja: '最新のお知らせ' },
  allNews: { en: 'See all', ja: 'すべて見る' },
} satisfies Strings;
