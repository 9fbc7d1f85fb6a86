import { defineText } from '@/lib/i18n';

export const useCommonText = defineText('common', {
  save: { ja: '保存', en: 'Save' },
  saved: { ja: '保存しました', en: 'Saved' },
  email: { ja: 'メールアドレス', en: 'Email' },
  password: { ja: 'パスワード', en: 'Password' },
  cancel: { ja: 'キャンセル', en: 'Cancel' },
  close: { ja: '閉じる', en: 'Close' },
  edit: { ja: '編集', en: 'Edit' },
  all: { ja: 'すべて', en: 'All' },
  optional: { ja: '任意', en: 'Optional' },
  loading: { ja: '読み込み中', en: 'Loading' },
  loadFailed: { ja: '読み込めませんでした', en: 'This could not be loaded' },
  stale: {
    ja: '更新できませんでした。表示が古い可能性があります。',
    en: 'Could not refresh. This may be out of date.',
  },
  retry: { ja: '再試行', en: 'Try again' },
  loadMore: { ja: 'さらに表示', en: 'Load more' },
  discard: { ja: '入力した内容を破棄しますか？', en: 'Discard what you typed?' },
  japanTime: { ja: '日本時間', en: 'Japan time' },
});
