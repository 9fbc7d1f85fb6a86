import type { Strings } from '../languages';

export const draw = {
  headline: { en: 'Every play wins', ja: 'ハズレなし！' },
  lead: { en: 'Win a voucher worth up to {{value}}', ja: '最大{{value}}の\nお食事券が当たる' },
  cost: { en: 'One play', ja: '1回あたり' },
  play: { en: 'Play', ja: '抽選する' },
  connect: { en: 'Connect to play', ja: '抽選には通信が必要です' },
  paused: {
    en: 'The draw is paused for now. Your points are safe.',
    ja: '抽選は現在お休み中です。ポイントはそのまま残ります',
  },
  notEnough: { en: "You don't have enough points", ja: 'ポイントが足りません' },
  unanswered: {
    en: "We didn't hear how your last play ended. Finishing it never costs twice.",
    ja: '前回の抽選結果を受け取れませんでした。確認してもポイントが二重に使われることはありません',
  },
  finish: { en: 'Finish last play', ja: '前回の抽選を確認する' },
  prizes: { en: 'Prizes and odds', ja: '賞品と当選確率' },
  tier1: { en: '1st prize', ja: '1等' },
  tier2: { en: '2nd prize', ja: '2等' },
  tier3: { en: '3rd prize', ja: '3等' },
  tier4: { en: '4th prize', ja: '4等' },
  validDays_one: { en: 'Valid {{count}} day', ja: '{{count}}日間有効' },
  validDays_other: { en: 'Valid {{count}} days', ja: '{{count}}日間有効' },

  drawing: { en: 'Drawing…', ja: '抽選中…' },
  skip: { en: 'Skip', ja: 'スキップ' },
  cheer1: { en: 'Jackpot!', ja: '大当たり！' },
  cheer2: { en: 'What luck!', ja: 'お見事！' },
  cheer3: { en: 'Nice one!', ja: 'おめでとう！' },
  cheer4: { en: 'On the house!', ja: '当たり！' },
  result: { en: '{{tier}}: you won a {{value}} voucher', ja: '{{tier}}：{{value}}のお食事券が当たりました' },
  viewVoucher: { en: 'View voucher', ja: 'お食事券を見る' },
  again: { en: 'Play again', ja: 'もう一度' },

  rules: { en: 'Draw rules', ja: '抽選のルール' },
  sponsor: { en: 'Sponsor', ja: '主催' },
  sponsorText: {
    en: 'The roulette and the draw are run by {{chain}}. Apple and Google are not sponsors, and are not involved in any way.',
    ja: 'ルーレットと抽選は{{chain}}が主催しています。AppleおよびGoogleはスポンサーではなく、一切関与していません。',
  },
  contact: { en: 'Contact', ja: 'お問い合わせ' },
  entering: { en: 'Taking part', ja: '参加方法' },
  enteringText: {
    en: 'It costs no money and needs no purchase. One play of the draw uses {{cost}} points. Points come from the roulette and from quests; they never expire, and cannot be bought or exchanged for cash. The draw may be paused at times.',
    ja: '参加は無料で、商品の購入も必要ありません。抽選1回につき{{cost}}ポイントを使います。ポイントはルーレットやクエストで貯まり、有効期限はありません。購入や換金はできません。抽選は一時休止することがあります。',
  },
  rouletteOdds: { en: 'Roulette odds', ja: 'ルーレットの確率' },
  rouletteText: {
    en: 'One spin a day. The day changes at 00:00 Japan time.',
    ja: '1日1回まで。日本時間の0時に切り替わります。',
  },
  oddsText: {
    en: 'Our server picks each result at random. The odds are the same for everyone, on every play.',
    ja: '結果はサーバーが無作為に決定します。確率はどなたでも、毎回同じです。',
  },
} satisfies Strings;
