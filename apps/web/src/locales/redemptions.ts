import { defineText } from '@/lib/i18n';

export const useRedemptionsText = defineText('redemptions', {
  title: { ja: '使用実績', en: 'Redemptions' },
  businessDays: {
    ja: '営業日は朝5時から翌朝5時までです。',
    en: 'A business day runs from 05:00 to 05:00, Japan time.',
  },
  from: { ja: '開始日', en: 'From' },
  to: { ja: '終了日', en: 'To' },
  thisMonth: { ja: '今月', en: 'This month' },
  lastMonth: { ja: '先月', en: 'Last month' },
  allBranches: { ja: 'すべての店舗', en: 'All branches' },
  csv: { ja: 'CSVをダウンロード', en: 'Download CSV' },
  day: { ja: '営業日', en: 'Business day' },
  count: { ja: '枚数', en: 'Vouchers' },
  yen: { ja: '額面合計', en: 'Total face value' },
  none: { ja: 'この期間の使用実績はありません', en: 'No vouchers were used in this period' },

  report: { ja: 'レポート', en: 'Report' },
  money: { ja: 'お食事券の額面', en: 'Face value of vouchers' },
  issued: { ja: '期間中の発行', en: 'Issued in the period' },
  redeemed: { ja: '期間中の使用', en: 'Redeemed in the period' },
  outstanding: { ja: '未使用残高（{{time}}時点）', en: 'Outstanding at {{time}}' },
  outstandingNote: {
    ja: '未使用残高は、期間にかかわらず現在使えるすべてのお食事券です。',
    en: 'Outstanding is every voucher that can still be used, whatever the period.',
  },
  bySource: { ja: '発行の内訳', en: 'Issued, by source' },
  tiers: { ja: '当選の実績と公表確率', en: 'Tiers won, beside the stated odds' },
  observed: { ja: '実績（{{plays}}回）', en: 'Won ({{plays}})' },
  stated: { ja: '公表確率', en: 'Stated' },
  plays: {
    ja: '期間中の抽選は{{plays}}回です。回数が少ないうちは、実績が公表確率から大きくずれることがあります。',
    en: 'Plays in the period: {{plays}}. With few plays, wide gaps are ordinary chance.',
  },
});
