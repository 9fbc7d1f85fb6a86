import type { Strings } from '../languages';

export const privacy = {
  title: { en: 'Privacy notice', ja: 'プライバシーについて' },
  who: { en: 'Who keeps your data', ja: '情報の管理者' },
  whoText: {
    en: '{{chain}} runs this app and keeps its data. The app has no advertising or tracking.',
    ja: 'このアプリは{{chain}}が運営し、情報を管理しています。広告配信や行動追跡は行いません。',
  },
  guest: { en: 'For everyone', ja: 'すべてのご利用者' },
  guestText: {
    en: "We keep your spins, draws, points, vouchers and favorite branches, to run the service. A guest's are kept under a random number made on this phone.",
    ja: 'サービス提供のため、ルーレットと抽選の結果、ポイント、お食事券、お気に入り店舗を保存します。ゲストの情報は、この端末で作成したランダムな番号で管理します。',
  },
  member: { en: 'For members', ja: '会員の方' },
  memberText: {
    en: 'Your email address signs you in and receives your codes. Your birth month sets your birthday voucher. We also keep your nickname, birth year if you give it, notification settings, quests, scanned receipts, and where you used vouchers. Head office can look these up to help you. Your password is kept only in a form that cannot be read back.',
    ja: 'メールアドレスはログインと確認コードの送信に、お誕生月はお誕生月特典の発行に使用します。このほか、ニックネーム、生まれ年（任意）、通知設定、クエストの進捗、登録したレシート、お食事券の利用店舗を保存し、お問い合わせ対応のために本部が確認することがあります。パスワードは復元できない形で保存します。',
  },
  device: { en: 'Location and camera', ja: '位置情報とカメラ' },
  deviceText: {
    en: 'Your location is used on this phone to find branches near you, and is never sent to us. The camera reads receipt codes; no picture is kept or sent.',
    ja: '位置情報は近くの店舗を探すために端末内でのみ使用し、当社には送信しません。カメラはレシートのコードの読み取りにのみ使用し、画像の保存や送信は行いません。',
  },
  bookings: { en: 'Bookings', ja: 'ご予約' },
  bookingsText: {
    en: 'A booking is not tied to your account. The name and contact details on it go to the branch, and are erased {{days}} days after the visit.',
    ja: 'ご予約はアカウントとは結び付けていません。お名前とご連絡先は店舗が確認し、ご来店の{{days}}日後に消去します。',
  },
  deletion: { en: 'Deleting your account', ja: 'アカウントの削除' },
  deletionText: {
    en: 'You can delete your account at any time, from My Page.',
    ja: 'アカウントはマイページからいつでも削除できます。',
  },
} satisfies Strings;
