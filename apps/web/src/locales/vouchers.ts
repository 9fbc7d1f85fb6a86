import { defineText } from '@/lib/i18n';

/** The words that the pages for PINs, members, redemptions and the draw share. */
export const useVoucherText = defineText('vouchers', {
  branch: { ja: '店舗', en: 'Branch' },
  code: { ja: '店舗コード', en: 'Code' },
  state: { ja: '状態', en: 'State' },
  actions: { ja: '操作', en: 'Actions' },
  voucher: { ja: 'お食事券', en: 'Voucher' },
  faceValue: { ja: '額面', en: 'Face value' },
  source: { ja: '発行理由', en: 'Source' },
  usedAt: { ja: '使用日時', en: 'Used on' },
  confirmation: { ja: '確認番号', en: 'Confirmation no.' },
  vouchers: { ja: '{{number}}枚', en: '{{number}} vouchers' },
  vouchers_one: { ja: '1枚', en: '1 voucher' },
  draw: { ja: '抽選', en: 'Draw' },
  birthday: { ja: 'お誕生月', en: 'Birthday' },
  welcome: { ja: '入会', en: 'Welcome' },
  replacement: { ja: '再発行', en: 'Replacement' },
  usable: { ja: '利用可能', en: 'Usable' },
  used: { ja: '使用済み', en: 'Used' },
  expired: { ja: '期限切れ', en: 'Expired' },
  tier: { ja: '{{tier}}等', en: 'Tier {{tier}}' },
});
