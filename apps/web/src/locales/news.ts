import { defineText } from '@/lib/i18n';

export const useNewsText = defineText('news', {
  title: { ja: 'お知らせ', en: 'News' },
  lead: { ja: 'アプリのお知らせとホームに表示されます。', en: "Shown on the app's News tab and on Home." },
  write: { ja: 'お知らせを作成', en: 'Write an item' },
  edit: { ja: 'お知らせを編集', en: 'Edit the item' },
  none: { ja: 'お知らせはまだありません', en: 'No news yet' },
  headline: { ja: 'タイトル', en: 'Title' },
  category: { ja: 'カテゴリ', en: 'Category' },
  event: { ja: 'イベント', en: 'Event' },
  menu: { ja: 'メニュー', en: 'Menu' },
  body: { ja: '本文', en: 'Text' },
  publishedAt: { ja: '公開日時', en: 'Publish at' },
  publishedAtHint: {
    ja: '日本時間。空欄ならすぐに公開します。',
    en: 'Japan time. Leave it empty to publish now.',
  },
  state: { ja: '状態', en: 'State' },
  published: { ja: '公開中', en: 'Published' },
  scheduled: { ja: '公開予約', en: 'Scheduled' },
  withdrawn: { ja: '取り下げ済み', en: 'Withdrawn' },
  actions: { ja: '操作', en: 'Actions' },
  withdraw: { ja: '取り下げる', en: 'Withdraw' },
  restore: { ja: '公開に戻す', en: 'Restore' },
  image: { ja: '画像', en: 'Picture' },
  chooseImage: { ja: '画像を選択', en: 'Choose a picture' },
  changeImage: { ja: '画像を変更', en: 'Change the picture' },
  removeImage: { ja: '画像を外す', en: 'Remove the picture' },
  imageHint: {
    ja: '任意。JPEG・PNG・WebP、{{mb}}MBまで。横長がおすすめです。位置情報などは自動で削除されます。',
    en: 'Optional. JPEG, PNG or WebP up to {{mb}} MB; wide ones suit best. Location data is removed.',
  },
});
