import type { Strings } from '../languages';

export const redeem = {
  whichBranch: { en: 'Which branch are you at?', ja: 'ご利用の店舗を選択' },
  lastUsed: { en: 'Last used', ja: '前回利用' },
  notAccepting: { en: 'Not taking vouchers yet', ja: 'お食事券は準備中' },
  searchForMore: { en: 'Search to find other branches', ja: 'ほかの店舗は検索してください' },
  handOver: { en: 'Hand to staff', ja: 'スタッフに渡す' },
  changeBranch: { en: 'Change branch', ja: '店舗を変更' },

  forStaff: { en: 'For staff', ja: 'スタッフ確認' },
  enterPin: { en: 'Enter the branch PIN', ja: '店舗の暗証番号を入力' },
  entered: { en: '{{entered}} of {{digits}} digits entered', ja: '{{digits}}桁中{{entered}}桁を入力済み' },
  erase: { en: 'Delete the last digit', ja: '1文字消す' },
  sending: { en: 'Checking…', ja: '確認中…' },
  wrongPin: { en: 'PIN incorrect', ja: '暗証番号が違います' },
  triesLeft_one: { en: '1 try left. Is the branch right?', ja: 'あと1回。店舗は合っていますか？' },
  triesLeft_other: {
    en: '{{count}} tries left. Is the branch right?',
    ja: 'あと{{count}}回。店舗は合っていますか？',
  },
  notReady: { en: "This branch can't take vouchers", ja: 'この店舗では利用できません' },
  notUsed: { en: 'The voucher was not used', ja: 'お食事券は使用されていません' },
  stillUsable: { en: 'It is still usable. Try again.', ja: '引き続き使えます。もう一度お試しください' },

  locked: { en: 'Locked after {{tries}} wrong PINs', ja: '{{tries}}回間違えたためロック中です' },
  lockLifts: {
    en: 'It unlocks by itself. The voucher has not been used.',
    ja: '時間がたつと自動で解除されます。お食事券は使用されていません。',
  },
  unsure: { en: 'Finding out whether it was used', ja: '使用されたか確認しています' },
  unsureAdvice: {
    en: "No reply came. Don't give the discount yet: the answer shows here as soon as the phone connects.",
    ja: '応答がありませんでした。値引きはまだ行わないでください。通信が戻りしだい、結果を表示します。',
  },

  used: { en: 'Used', ja: '使用済み' },
  usedEarlier: { en: 'Used earlier', ja: '以前に使用済み' },
  usedElsewhere: { en: 'Already used on another device', ja: '別の端末で使用済み' },
  takeOff: { en: 'Take this off the bill', ja: 'お会計から値引きしてください' },
  notANewUse: { en: 'This is not a new use', ja: '今回の使用ではありません' },
  wentThrough: {
    en: 'The last try on this phone did go through',
    ja: 'この端末での前回の操作は完了しています',
  },
  timeNow: { en: 'Time now', ja: '現在時刻' },
  liveHint: { en: 'Valid only while this clock is running', ja: '時計が動いている画面のみ有効です' },
  showStamp: { en: 'Show the stamp', ja: '使用済み画面を表示' },
  done: { en: 'Done', ja: '完了' },
} satisfies Strings;
