import type { Strings } from '../languages';

export const quests = {
  lead: { en: 'Clear quests, earn points', ja: 'クリアして\nポイントをもらおう' },
  none: { en: 'No quests right now', ja: '現在開催中のクエストはありません' },
  connect: { en: "You're offline. Connect to claim", ja: 'オフラインです。受け取りには通信が必要です' },

  spinDays_one: { en: 'Spin the roulette once', ja: 'ルーレットを{{target}}日回す' },
  spinDays_other: { en: 'Spin the roulette on {{target}} days', ja: 'ルーレットを{{target}}日回す' },
  draws_one: { en: 'Play the draw once', ja: '抽選に{{target}}回挑戦する' },
  draws_other: { en: 'Play the draw {{target}} times', ja: '抽選に{{target}}回挑戦する' },
  skewers_one: { en: 'Eat a skewer and scan the receipt', ja: '串を{{target}}本食べてレシートを登録する' },
  skewers_other: {
    en: 'Eat {{target}} skewers and scan the receipts',
    ja: '串を{{target}}本食べてレシートを登録する',
  },
  visits_one: { en: 'Visit once and scan the receipt', ja: '{{target}}回来店してレシートを登録する' },
  visits_other: {
    en: 'Visit {{target}} times and scan the receipts',
    ja: '{{target}}回来店してレシートを登録する',
  },

  until: { en: 'Until {{when}}', ja: '{{when}}まで' },
  claimBy: { en: 'Ended. Claim by {{when}}', ja: '終了しました。受け取りは{{when}}まで' },
  cleared: { en: 'Cleared!', ja: 'クリア！' },
  claim: { en: 'Claim', ja: '受け取る' },
  registerToClaim: { en: 'Register to claim', ja: '会員登録して受け取る' },
  claimed: { en: 'Claimed', ja: '受け取り済み' },
  earned: { en: 'You earned {{points}}!', ja: '{{points}}を受け取りました！' },
  notClaimable: {
    en: 'This reward has been claimed, or its time has passed',
    ja: 'この報酬は受け取り済みか、期限を過ぎています',
  },
} satisfies Strings;
