import type { Strings } from '../languages';

export const account = {
  title: { en: 'Sign in / Register', ja: 'ログイン・会員登録' },
  signIn: { en: 'Sign in', ja: 'ログイン' },
  register: { en: 'Register', ja: '会員登録' },
  next: { en: 'Next', ja: '次へ' },
  finish: { en: 'Finish registering', ja: '登録を完了する' },
  step: { en: 'Step {{step}} of {{steps}}', ja: 'ステップ {{step}} / {{steps}}' },
  connect: { en: 'Connect to continue', ja: '通信が必要です' },
  tooManyTries: {
    en: 'Too many tries. Try again in {{minutes}} min.',
    ja: '操作が続いたため、{{minutes}}分後にお試しください',
  },

  voucher: { en: 'Register to use vouchers in store', ja: 'お食事券を店舗で使うには会員登録が必要です' },
  quests: { en: 'Register to take on quests', ja: 'クエストに挑戦するには会員登録が必要です' },
  rank: { en: 'Register to raise your mascot', ja: 'マスコットを育てるには会員登録が必要です' },
  expired: { en: 'Sign in again to carry on', ja: '続けるには、もう一度ログインしてください' },

  registerTitle: { en: 'Become a member', ja: '新規会員登録' },
  registerLead: {
    en: "It's free, and your points and vouchers come with you.",
    ja: '登録は無料です。ポイントとお食事券はそのまま引き継げます。',
  },
  toSignIn: { en: 'Already a member? Sign in', ja: '会員の方はログイン' },
  signInTitle: { en: 'Welcome back', ja: 'おかえりなさい' },
  toRegister: { en: 'New here? Register', ja: 'はじめての方は会員登録' },
  mergesNothing: {
    en: "Points and vouchers collected as a guest aren't added to an existing account. They stay on this phone, for when you sign out.",
    ja: 'ゲストで貯めたポイントとお食事券は、既存のアカウントには合算されません。この端末に残り、ログアウトすると再び表示されます。',
  },
  welcome: { en: 'Welcome, {{nickname}}!', ja: '{{nickname}}さん、ようこそ！' },
  welcomeGift: {
    en: 'Welcome, {{nickname}}! A {{value}} voucher is yours.',
    ja: '{{nickname}}さん、ようこそ！入会特典の{{value}}券をお届けしました',
  },
  welcomeBack: { en: 'Signed in as {{nickname}}', ja: '{{nickname}}さんでログインしました' },

  email: { en: 'Email', ja: 'メールアドレス' },
  emailInvalid: { en: 'Enter a valid email address', ja: 'メールアドレスを正しく入力してください' },
  emailTaken: { en: 'This address already has an account', ja: 'このメールアドレスは登録済みです' },
  emailUnreachable: { en: "We couldn't mail this address", ja: 'このアドレスに送信できませんでした' },
  password: { en: 'Password', ja: 'パスワード' },
  newPassword: { en: 'New password', ja: '新しいパスワード' },
  currentPassword: { en: 'Current password', ja: '現在のパスワード' },
  passwordHint: { en: 'At least 8 characters', ja: '8文字以上' },
  passwordInvalid: { en: 'Use 8 to 128 characters', ja: '8〜128文字で入力してください' },
  passwordMissing: { en: 'Enter your password', ja: 'パスワードを入力してください' },
  passwordWrong: { en: "That isn't your password", ja: 'パスワードが違います' },
  credentialsWrong: { en: 'Email or password is wrong', ja: 'メールアドレスかパスワードが違います' },
  showPassword: { en: 'Show password', ja: 'パスワードを表示' },
  hidePassword: { en: 'Hide password', ja: 'パスワードを隠す' },

  profileTitle: { en: 'About you', ja: 'プロフィール' },
  nickname: { en: 'Nickname', ja: 'ニックネーム' },
  nicknameHint: { en: 'What the app calls you', ja: 'アプリ内でのお名前です' },
  nicknameInvalid: { en: 'Use 1 to 20 characters', ja: '1〜20文字で入力してください' },
  birthMonth: { en: 'Birth month', ja: 'お誕生月' },
  birthMonthHint: { en: 'For your voucher, once a year', ja: '年に1回、お食事券をプレゼント' },
  birthMonthInvalid: { en: 'Choose your birth month', ja: 'お誕生月を選んでください' },
  birthYear: { en: 'Birth year (optional)', ja: '生まれ年（西暦・任意）' },
  birthYearHint: { en: 'Only kept in your profile', ja: 'プロフィールにのみ使用します' },
  birthYearInvalid: { en: 'Enter a year such as 1990', ja: '1990 のように西暦で入力してください' },

  codeTitle: { en: 'Check your mail', ja: 'メールをご確認ください' },
  codeLead: {
    en: 'We sent a code to {{email}}. It works for {{minutes}} minutes.',
    ja: '{{email}} に確認コードを送信しました。{{minutes}}分以内に入力してください。',
  },
  code: { en: '6-digit code', ja: '確認コード（6桁）' },
  codeInvalid: { en: 'Enter the 6 digits', ja: '6桁の数字を入力してください' },
  codeWrong: { en: 'That code is wrong or has expired', ja: 'コードが違うか、期限が切れています' },
  resend: { en: 'Send a new code', ja: 'コードを再送信' },
  resent: { en: 'A new code is on its way', ja: '新しいコードを送信しました' },

  forgot: { en: 'Forgot your password?', ja: 'パスワードをお忘れの方' },
  resetTitle: { en: 'Reset your password', ja: 'パスワードの再設定' },
  resetLead: { en: "We'll mail you a code.", ja: 'ご登録のメールアドレスに確認コードをお送りします。' },
  resetCodeLead: {
    en: 'If {{email}} has an account, a code is on its way. It works for {{minutes}} minutes.',
    ja: '{{email}} が登録済みの場合、確認コードが届きます。{{minutes}}分以内に入力してください。',
  },
  resetUnavailable: {
    en: "Resetting a password by mail isn't available. Please contact {{chain}}.",
    ja: 'メールでのパスワード再設定はご利用いただけません。{{chain}} までお問い合わせください。',
  },
  sendCode: { en: 'Send code', ja: 'コードを送信' },
  resetAndSignIn: { en: 'Save and sign in', ja: '再設定してログイン' },
  backToSignIn: { en: 'Back to sign-in', ja: 'ログインに戻る' },

  editProfile: { en: 'Edit profile', ja: 'プロフィールの編集' },
  changePassword: { en: 'Change password', ja: 'パスワードの変更' },
  changePasswordLead: {
    en: 'Your other devices will be signed out.',
    ja: '変更すると、ほかの端末ではログアウトされます。',
  },
  passwordChanged: { en: 'Password changed', ja: 'パスワードを変更しました' },
  save: { en: 'Save', ja: '保存' },
  saved: { en: 'Saved', ja: '保存しました' },
  discardTitle: { en: 'Leave without saving?', ja: '入力内容を破棄しますか？' },
  discardText: { en: 'What you typed will be lost.', ja: '入力した内容は保存されません。' },
  discard: { en: 'Leave', ja: '破棄する' },

  expiredTitle: { en: 'Please sign in again', ja: '再度ログインしてください' },
  expiredText: {
    en: 'Your session has ended. Your points and vouchers are kept with your account.',
    ja: 'ログインの有効期限が切れました。ポイントとお食事券はアカウントに保存されています。',
  },
  revokedText: {
    en: 'This phone was signed out, perhaps because the password was changed or the account was deleted.',
    ja: 'パスワードの変更や退会などにより、この端末はログアウトされました。',
  },
} satisfies Strings;
