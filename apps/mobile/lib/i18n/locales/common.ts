import type { Strings } from '../languages';

export const common = {
  tabHome: { en: 'Home', ja: 'ホーム' },
  tabNews: { en: 'News', ja: 'お知らせ' },
  tabDraw: { en: 'Draw', ja: '抽選' },
  tabVouchers: { en: 'Vouchers', ja: 'お食事券' },
  tabStores: { en: 'Stores', ja: '店舗' },
  tabMyPage: { en: 'My Page', ja: 'マイページ' },

  back: { en: 'Back', ja: '戻る' },
  cancel: { en: 'Cancel', ja: 'キャンセル' },
  close: { en: 'Close', ja: '閉じる' },
  refresh: { en: 'Refresh', ja: '更新' },
  retry: { en: 'Try again', ja: '再読み込み' },
  loading: { en: 'Loading', ja: '読み込み中' },
  all: { en: 'All', ja: 'すべて' },

  failed: { en: 'Something went wrong, try again', ja: 'エラーが発生しました。\nもう一度お試しください' },
  loadFailed: { en: "Couldn't load this", ja: '読み込めませんでした' },
  loadOffline: { en: 'Connect to load this', ja: '通信できる場所で表示してください' },
  offline: {
    en: 'Offline: showing saved data',
    ja: 'オフラインです。保存済みの内容を表示中',
  },

  points_one: { en: '{{count}} point', ja: '{{count}}ポイント' },
  points_other: { en: '{{count}} points', ja: '{{count}}ポイント' },
  pointUnit: { en: 'pt', ja: 'pt' },

  stage1: { en: 'Little Bite', ja: 'ひよっこ串' },
  stage2: { en: 'Apprentice', ja: '見習い串' },
  stage3: { en: 'Regular', ja: '常連串' },
  stage4: { en: 'Grill Master', ja: '串の達人' },
  stage5: { en: 'Skewer Shogun', ja: '串将軍' },
  mascot: { en: 'Mascot, stage {{stage}}: {{name}}', ja: 'マスコット ステージ{{stage}}：{{name}}' },
} satisfies Strings;
