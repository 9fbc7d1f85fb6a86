import { DELETION_TERMS } from '@loyalty/rules/deletion';
import type { Strings } from '../languages';

export const myPage = {
  nickname: { en: '{{nickname}}', ja: '{{nickname}} さん' },
  monthOfYear: { en: '{{month}} {{year}}', ja: '{{year}}年{{month}}' },
  memberSince: { en: 'Member since', ja: '入会日' },
  inviteTitle: { en: "You're browsing as a guest", ja: 'ゲストとしてご利用中です' },
  inviteLead: { en: 'Membership is free.', ja: '会員登録（無料）で、もっとお得に。' },
  inviteVouchers: { en: 'Use your vouchers in store', ja: 'お食事券を店舗で使える' },
  inviteGifts: { en: 'Welcome and birthday vouchers', ja: '入会時とお誕生月にお食事券' },
  inviteRank: { en: 'Quests and a growing mascot', ja: 'クエストとマスコット育成' },
  inviteSafe: { en: 'Keep it all on a new phone', ja: '機種変更してもデータそのまま' },

  settings: { en: 'Settings', ja: '設定' },
  notifications: { en: 'Notifications', ja: 'プッシュ通知' },
  notificationsIdle: {
    en: "This version sends none. We'll remember your choice.",
    ja: '現在、通知の配信は行っていません。設定は保存されます。',
  },
  language: { en: 'Language', ja: '言語' },
  deviceLanguage: { en: 'Auto', ja: '自動' },
  about: { en: 'Points and notices', ja: 'ポイント・規約' },
  account: { en: 'Account', ja: 'アカウント' },

  signOut: { en: 'Sign out', ja: 'ログアウト' },
  signOutTitle: { en: 'Sign out?', ja: 'ログアウトしますか？' },
  signOutText: {
    en: 'Your points and vouchers are kept with your account, and nothing of it stays on this phone.',
    ja: 'ポイントとお食事券はアカウントに保存されています。この端末に会員情報は残りません。',
  },
  unsentFavorites: {
    en: "Your latest favorites aren't saved yet. Without a connection, signing out loses them.",
    ja: '未保存のお気に入りがあります。通信できないままログアウトすると、変更は失われます。',
  },
  signedOut: { en: 'Signed out', ja: 'ログアウトしました' },

  delete: { en: 'Delete account', ja: 'アカウントを削除（退会）' },
  deleteTitle: { en: 'Delete your account?', ja: 'アカウントを削除しますか？' },
  deleteConfirm: { en: 'Delete', ja: '削除する' },
  deleted: { en: 'Your account has been deleted', ja: 'アカウントを削除しました' },
  ...DELETION_TERMS,
} satisfies Strings;
