import { defineText } from '@/lib/i18n';

export const useQuestsText = defineText('quests', {
  title: { ja: 'クエスト', en: 'Quests' },
  lead: {
    ja: '期間内に条件を達成した会員が、ポイントを受け取れます。',
    en: 'Members who meet the condition in time can claim the points.',
  },
  create: { ja: 'クエストを作成', en: 'Create a quest' },
  fixed: {
    ja: '作成後は内容を変更できません。途中で終了することはできます。',
    en: 'A quest cannot be changed once created, only ended.',
  },
  none: { ja: 'クエストはまだありません', en: 'No quests yet' },
  name: { ja: 'タイトル', en: 'Title' },
  condition: { ja: '条件', en: 'Condition' },
  spinDays: { ja: 'ルーレットを回した日数', en: 'Days with a spin' },
  draws: { ja: '抽選の回数', en: 'Draws played' },
  skewers: { ja: '食べた串の本数', en: 'Skewers eaten' },
  visits: { ja: '来店回数', en: 'Visits' },
  target: { ja: '目標', en: 'Target' },
  reward: { ja: '報酬ポイント', en: 'Reward points' },
  period: { ja: '期間（日本時間）', en: 'Period (Japan time)' },
  startsAt: { ja: '開始日時', en: 'Starts' },
  startsAtHint: {
    ja: '日本時間。過去の日時なら、それ以降の実績も数えます。',
    en: 'Japan time. If it is past, what was done since counts.',
  },
  endsAt: { ja: '終了日時', en: 'Ends' },
  endsTooSoon: { ja: '開始日時より後にしてください', en: 'Must be after the start' },
  state: { ja: '状態', en: 'State' },
  scheduled: { ja: '開始前', en: 'Scheduled' },
  running: { ja: '開催中', en: 'Running' },
  ended: { ja: '終了', en: 'Ended' },
  actions: { ja: '操作', en: 'Actions' },
  end: { ja: '終了する', en: 'End' },
  endNow: { ja: '今すぐ終了する', en: 'End it now' },
  endTitle: { ja: '「{{title}}」を終了しますか？', en: 'End "{{title}}"?' },
  endLead: {
    ja: '元に戻せません。達成済みの会員は、終了から7日間ポイントを受け取れます。',
    en: 'This cannot be undone. Members who have completed it can still claim for 7 days.',
  },
});
