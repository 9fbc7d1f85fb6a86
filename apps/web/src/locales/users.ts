import { defineText } from '@/lib/i18n';

export const useUsersText = defineText('users', {
  title: { ja: 'ユーザー', en: 'Users' },
  lead: {
    ja: '本部ユーザーはすべての操作ができます。店舗用アカウントは、その店舗の予約台帳と使用実績だけを使えます。',
    en: "Head office can do everything. A branch sign-in sees only that branch's day sheet and redemptions.",
  },
  email: { ja: 'メールアドレス', en: 'Email' },
  access: { ja: '所属', en: 'Works at' },
  headOffice: { ja: '本部', en: 'Head office' },
  you: { ja: 'ログイン中', en: 'You' },
  addedOn: { ja: '追加日', en: 'Added' },
  actions: { ja: '操作', en: 'Actions' },
  add: { ja: 'ユーザーを追加', en: 'Add a user' },
  added: { ja: '追加しました', en: 'Added' },
  password: { ja: 'パスワード', en: 'Password' },
  passwordHint: {
    ja: '8文字以上。本人に直接お伝えください。',
    en: 'At least 8 characters. Tell them in person.',
  },
  reset: { ja: 'パスワード再設定', en: 'Reset password' },
  resetFor: { ja: '{{email}} のパスワード', en: 'Password for {{email}}' },
  newPassword: { ja: '新しいパスワード', en: 'New password' },
  resetHint: {
    ja: '8文字以上。このユーザーはすべての端末でログアウトされます。',
    en: 'At least 8 characters. It signs this user out everywhere.',
  },
  remove: { ja: '削除', en: 'Remove' },
  removeTitle: { ja: '{{email}} を削除しますか？', en: 'Remove {{email}}?' },
  removeLead: {
    ja: 'すぐにログインできなくなります。変更履歴は残ります。',
    en: 'They are signed out at once. Their lines in the record of changes stay.',
  },
  removed: { ja: '削除しました', en: 'Removed' },
});
