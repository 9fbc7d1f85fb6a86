import { DELETION_TERMS } from '@loyalty/rules/deletion';
import { defineText } from '@/lib/i18n';

export const useDeletionText = defineText('deletion', {
  title: { ja: 'アカウントの削除（退会）', en: 'Delete your account' },
  signInLead: {
    ja: 'ご本人確認のため、アプリのアカウントでログインしてください。この時点ではまだ削除されません。',
    en: "Sign in with the app's account, to show that it is yours. Nothing is deleted yet.",
  },
  next: { ja: '次へ', en: 'Continue' },
  forgot: { ja: 'パスワードをお忘れの方', en: 'Forgot your password?' },
  contact: {
    ja: 'ログインできない場合のお問い合わせ先：{{contact}}',
    en: "Can't sign in? Contact {{contact}}",
  },
  nickname: { ja: 'ニックネーム', en: 'Nickname' },
  points: { ja: 'ポイント', en: 'Points' },
  confirm: { ja: 'アカウントを削除する', en: 'Delete my account' },
  keep: { ja: '削除しない', en: 'Keep my account' },
  deleted: {
    ja: 'アカウントを削除しました。ご利用ありがとうございました。',
    en: 'Your account has been deleted.',
  },
  ...DELETION_TERMS,
});
