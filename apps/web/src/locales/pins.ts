import { defineText } from '@/lib/i18n';

export const usePinsText = defineText('pins', {
  title: { ja: '暗証番号', en: 'Branch PINs' },
  lead: {
    ja: 'お食事券の使用時にスタッフが入力する4桁の番号です。設定後は表示できません。',
    en: 'The four digits that staff enter to accept a voucher. Once set, a PIN cannot be shown again.',
  },
  search: { ja: '店名・店舗コードで検索', en: 'Search by name or code' },
  none: { ja: '該当する店舗がありません', en: 'No branches match' },
  noBranches: {
    ja: '先に「店舗」で店舗を登録してください。',
    en: 'Add your branches first, under Branches.',
  },
  pin: { ja: '暗証番号', en: 'PIN' },
  isSet: { ja: '設定済み', en: 'Set' },
  missing: { ja: '未設定', en: 'No PIN' },
  set: { ja: '設定', en: 'Set PIN' },
  change: { ja: '変更', en: 'Change PIN' },
  setFor: { ja: '{{name}}の暗証番号', en: 'PIN for {{name}}' },
  newPin: { ja: '新しい暗証番号', en: 'New PIN' },
  hint: {
    ja: '保存すると、以前の番号はすぐに使えなくなります',
    en: 'The old PIN stops working as soon as you save',
  },
  fourDigits: { ja: '4桁の数字で入力してください', en: 'Enter four digits' },
  missingCount: {
    ja: '{{count}}店舗が未設定のため、お食事券を受け付けられません。',
    en: '{{count}} branches have no PIN, so they cannot take vouchers.',
  },
  missingCount_one: {
    ja: '1店舗が未設定のため、お食事券を受け付けられません。',
    en: '1 branch has no PIN, so it cannot take vouchers.',
  },
  generate: { ja: '未設定の店舗に一括発行', en: 'Generate missing PINs' },
  generateLead: {
    ja: '未設定の店舗それぞれに暗証番号を発行します。一覧は一度しか表示されないため、印刷するか控えてください。',
    en: 'Each branch without a PIN gets one of its own. The list is shown only once, so be ready to print it.',
  },
  generateNow: { ja: '発行する', en: 'Generate' },
  newPins: { ja: '発行した暗証番号', en: 'New PINs' },
  shownOnce: {
    ja: 'この一覧は二度と表示されません。印刷し、各店舗には自店の番号だけを伝えてください。',
    en: 'This list will not be shown again. Print it, and give each branch only its own PIN.',
  },
  print: { ja: '印刷', en: 'Print' },
  finish: { ja: '控えたので閉じる', en: 'I have kept them' },
});
