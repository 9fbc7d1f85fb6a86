import { defineText } from '@/lib/i18n';

/** The words that the booking page and the day sheet share. */
export const useReservationText = defineText('reservations', {
  party: { ja: '人数', en: 'Party size' },
  people: { ja: '{{count}}名', en: '{{count}} people' },
  people_one: { ja: '{{count}}名', en: '1 person' },
  date: { ja: '日付', en: 'Date' },
  time: { ja: '時間', en: 'Time' },
  when: { ja: '日時', en: 'When' },
  name: { ja: 'お名前', en: 'Name' },
  phone: { ja: '電話番号', en: 'Phone' },
  badPhone: { ja: '電話番号を市外局番から入力してください', en: 'Include the area code, or +country code' },
  request: { ja: 'ご要望', en: 'Request' },
  number: { ja: '予約番号', en: 'Booking number' },
  full: { ja: '満席', en: 'Full' },
  today: { ja: '今日', en: 'Today' },
  cancelBooking: { ja: '予約をキャンセル', en: 'Cancel booking' },
  cancelQuestion: { ja: 'この予約をキャンセルしますか？', en: 'Cancel this booking?' },
  cancelIsFinal: {
    ja: 'お席はすぐに解放され、元には戻せません。',
    en: 'The seats are freed at once, and this cannot be undone.',
  },
  keepBooking: { ja: 'やめる', en: 'Keep it' },
});
