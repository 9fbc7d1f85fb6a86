import { defineText } from '@/lib/i18n';

export const useOfficeText = defineText('office', {
  console: { ja: '管理コンソール', en: 'Console' },
  headOffice: { ja: '本部', en: 'Head office' },
  menu: { ja: 'メニュー', en: 'Menu' },
  signIn: { ja: 'ログイン', en: 'Sign in' },
  signInLead: { ja: '本部・店舗スタッフ用', en: 'For head office and branch staff' },
  signInAgain: { ja: 'もう一度ログインしてください', en: 'Sign in again' },
  signInAgainLead: {
    ja: 'ログインの有効期限が切れました。入力中の内容は残っています。',
    en: 'Your sign-in has ended. What you were typing is still there.',
  },
  signOut: { ja: 'ログアウト', en: 'Sign out' },
  back: { ja: '戻る', en: 'Back' },
  branch: { ja: '店舗', en: 'Branch' },
  groupBranches: { ja: '店舗運営', en: 'Branches' },
  groupLoyalty: { ja: '会員・特典', en: 'Loyalty' },
  groupContent: { ja: 'コンテンツ', en: 'Content' },
  groupAdmin: { ja: '管理', en: 'Admin' },
});
