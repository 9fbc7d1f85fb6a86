import { defineText } from '@/lib/i18n';

export const useBookingText = defineText('booking', {
  title: { ja: 'お席のご予約', en: 'Reserve a table' },
  noSuchBranch: {
    ja: '店舗が見つかりません。アプリの店舗一覧からお選びください。',
    en: 'There is no such branch. Choose one under Stores in the app.',
  },
  notOnline: {
    ja: 'この店舗ではネット予約を受け付けておりません。',
    en: 'This branch does not take bookings online.',
  },
  call: { ja: '電話する · {{phone}}', en: 'Call · {{phone}}' },
  largeParty: {
    ja: '{{count}}名以上はお電話でご相談ください。',
    en: 'For {{count}} or more, please call the branch.',
  },
  closedMark: { ja: '休', en: 'Off' },
  closed: { ja: '休業', en: 'Closed' },
  unavailable: { ja: '受付なし', en: 'Not bookable online' },
  calendarKey: {
    ja: '休：休業日　－：ネット予約の受付なし',
    en: 'Grey days are closed (Off) or not bookable online (–).',
  },
  holdTime: { ja: 'お席は2時間制です', en: 'Japan time · tables are held for 2 hours' },
  afterMidnight: {
    ja: '{{night}}の深夜 · 日付は{{morning}}',
    en: 'Night of {{night}} (early on {{morning}})',
  },
  dayFull: {
    ja: 'この日は{{count}}名でご案内できる時間がありません。別の日をお選びいただくか、お電話でご相談ください。',
    en: 'No time is free that day for a party of {{count}}. Try another day, or call the branch.',
  },
  timeFull: {
    ja: '{{time}}は満席です。近い時間はこちらです。',
    en: '{{time}} is full. The nearest free times:',
  },
  timeGone: {
    ja: '{{time}}は受付を終了しました。近い時間はこちらです。',
    en: '{{time}} can no longer be booked. The nearest free times:',
  },
  pickTime: { ja: '時間をお選びください', en: 'Choose a time' },
  email: { ja: 'メールアドレス', en: 'Email' },
  emailHint: { ja: '予約確認メールをお送りします', en: 'We will send the confirmation here' },
  requestHint: { ja: 'アレルギー、お子様連れなど', en: 'Allergies, children, anything else' },
  privacy: {
    ja: 'お名前と連絡先はこのご予約にのみ使用し、ご来店日の{{days}}日後に消去します。',
    en: 'Your name and contact details are used only for this booking, and erased {{days}} days after the visit.',
  },
  book: { ja: 'この内容で予約する', en: 'Book this table' },
  comingBooking: { ja: 'ご予約中', en: 'Your coming booking' },

  yourBooking: { ja: 'ご予約内容', en: 'Your booking' },
  booked: { ja: 'ご予約を承りました', en: 'Your table is booked' },
  arrived: { ja: 'ご来店ありがとうございました', en: 'Thank you for coming' },
  noShow: { ja: 'ご予約の時間を過ぎました', en: 'This booking was missed' },
  cancelled: { ja: 'ご予約をキャンセルしました', en: 'This booking is cancelled' },
  noSuchBooking: {
    ja: 'ご予約が見つかりません。リンクが途中で切れていないかご確認ください。',
    en: 'There is no such booking. Check that the whole link was copied.',
  },
  branch: { ja: '店舗', en: 'Branch' },
  address: { ja: '住所', en: 'Address' },
  addToCalendar: { ja: 'カレンダーに追加', en: 'Add to calendar' },
  keepLink: {
    ja: 'このページのリンクから、確認・キャンセルができます。このブラウザにも保存しました。',
    en: 'This page’s link shows and cancels the booking. This browser remembers it too.',
  },
  copyLink: { ja: 'リンクをコピー', en: 'Copy link' },
  copied: { ja: 'コピーしました', en: 'Link copied' },
  notCopied: { ja: 'アドレスバーからコピーしてください', en: 'Copy it from the address bar' },
  bookAgain: { ja: '新しく予約する', en: 'Make another booking' },
});
