import type { Strings } from '../languages';

export const vouchers = {
  title: { en: 'Voucher', ja: 'お食事券' },
  kind: { en: 'Meal voucher', ja: 'お食事券' },
  usable: { en: 'Usable', ja: '利用可能' },
  used: { en: 'Used', ja: '使用済み' },
  expired: { en: 'Expired', ja: '期限切れ' },
  noUsable: { en: 'No vouchers to use yet', ja: '使えるお食事券はまだありません' },
  noUsed: { en: 'No used vouchers', ja: '使用済みのお食事券はありません' },
  noExpired: { en: 'No expired vouchers', ja: '期限切れのお食事券はありません' },
  notYours: { en: "We couldn't find this voucher among yours", ja: 'このお食事券は見つかりません' },
  seeAll: { en: 'See your vouchers', ja: 'お食事券の一覧へ' },
  winOne: { en: 'Win one in the draw', ja: '抽選で当てる' },

  draw: { en: 'Draw prize', ja: '抽選の賞品' },
  birthday: { en: 'Birthday gift', ja: 'お誕生月特典' },
  welcome: { en: 'Welcome gift', ja: '入会特典' },
  replacement: { en: 'Replacement', ja: '再発行' },

  until: { en: 'Until {{when}}', ja: '{{when}}まで' },
  usedOn: { en: 'Used {{when}}', ja: '{{when}} 使用' },
  lastDay: { en: 'Last day', ja: '本日まで' },
  daysLeft_one: { en: '{{count}} day left', ja: 'あと{{count}}日' },
  daysLeft_other: { en: '{{count}} days left', ja: 'あと{{count}}日' },

  validUntil: { en: 'Valid until', ja: '有効期限' },
  issued: { en: 'Received', ja: '獲得日時' },
  usedAt: { en: 'Used on', ja: '使用日時' },
  usedStore: { en: 'Branch', ja: '使用店舗' },
  confirmation: { en: 'Confirmation no.', ja: '確認番号' },
  japanTime: { en: 'All times are Japan time.', ja: '日時はすべて日本時間です。' },
  conditions: { en: 'Conditions', ja: 'ご利用条件' },
  minSpend: { en: 'On bills of {{amount}} or more', ja: '{{amount}}以上のお会計で利用可' },
  noMinSpend: { en: 'No minimum spend', ja: 'お会計金額の条件なし' },
  onePerBill: { en: 'One voucher per bill', ja: '1回のお会計につき1枚まで' },
  noChange: {
    en: 'No change is given, and it cannot be exchanged for cash',
    ja: 'おつりは出ません。換金もできません',
  },
  membersOnly: {
    en: 'For registered members. Show it to staff when you pay',
    ja: 'ご利用には会員登録が必要です。お会計時にスタッフへご提示ください',
  },
  use: { en: 'Use at store', ja: 'お店で使う' },
  connect: { en: 'Connect to use this voucher', ja: 'お食事券を使うには通信が必要です' },
} satisfies Strings;
