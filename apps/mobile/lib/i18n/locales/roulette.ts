import type { Strings } from '../languages';

export const roulette = {
  title: { en: 'Daily roulette', ja: '毎日ルーレット' },
  lead: { en: 'One spin a day. Every spin wins.', ja: '1日1回、ハズレなし！' },
  open: { en: "Spin today's roulette", ja: '今日のルーレットを回す' },
  spin: { en: 'Spin', ja: 'ルーレットを回す' },
  spinning: { en: 'Here we go…', ja: '何ポイント出るかな…' },
  comeBack: { en: 'Come back tomorrow', ja: 'また明日チャレンジ' },
  nextIn: { en: 'Next spin in {{time}}', ja: '次回まで あと{{time}}' },
  renews: { en: 'Resets at 00:00 Japan time', ja: '毎日0時にリセット（日本時間）' },
  connect: { en: 'Connect to spin', ja: 'ルーレットを回すには通信が必要です' },
  won_one: { en: 'You won {{count}} point!', ja: '{{count}}ポイント獲得！' },
  won_other: { en: 'You won {{count}} points!', ja: '{{count}}ポイント獲得！' },
  alreadySpun: { en: "You've already had today's spin", ja: '本日のルーレットは参加済みです' },
  wheel: { en: 'A wheel of eight segments: {{points}} points', ja: '8マスのルーレット：{{points}}ポイント' },
  streak: { en: '{{count}}-day streak', ja: '{{count}}日連続' },
  dayWon: { en: '{{day}}: {{points}}', ja: '{{day}}：{{points}}' },
  dayOpen: { en: '{{day}}: no spin', ja: '{{day}}：未参加' },
} satisfies Strings;
