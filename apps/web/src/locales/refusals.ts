import type { RefusalCode } from '@loyalty/contract/refusals';
import { Refused } from '@/api/client';
import { defineText, type Wording } from '@/lib/i18n';

const wording = {
  INVALID_INPUT: { ja: '入力内容を確認してください。', en: 'Check what you entered.' },
  UNAUTHORIZED: {
    ja: 'ログインの有効期限が切れていたため、完了していません。',
    en: 'That did not go through, because your sign-in had ended.',
  },
  FORBIDDEN: { ja: 'このアカウントでは操作できません。', en: 'This sign-in may not do that.' },
  NOT_FOUND: { ja: '見つかりませんでした。', en: 'That could not be found.' },
  TOO_LARGE: { ja: 'データが大きすぎます。', en: 'That is too large.' },
  UNSUPPORTED_TYPE: { ja: 'この形式のファイルは使えません。', en: 'That kind of file cannot be used.' },
  RATE_LIMITED: {
    ja: '操作が続いたため、しばらく待ってからお試しください。',
    en: 'Too many tries. Wait a little and try again.',
  },
  SERVER_ERROR: {
    ja: 'エラーが発生しました。もう一度お試しください。',
    en: 'Something went wrong, try again',
  },
  BAD_CREDENTIALS: {
    ja: 'メールアドレスまたはパスワードが違います。',
    en: 'The email address or the password is wrong.',
  },
  EMAIL_TAKEN: { ja: 'このメールアドレスは登録済みです。', en: 'That email address is already in use.' },
  LAST_OFFICE_USER: {
    ja: '最後の本部ユーザーは削除できません。',
    en: 'The last head-office user must stay.',
  },
  CODE_TAKEN: { ja: 'この店舗コードは使用されています。', en: 'Another branch has that code.' },
  SHEET_REFUSED: {
    ja: 'エラーがあるため、何も変更していません。',
    en: 'The sheet has errors, so nothing was changed.',
  },
  KEY_REUSED: {
    ja: '前回の送信は完了しています。この画面を閉じて結果を確認してください。',
    en: 'Your earlier try went through. Close this and check the result.',
  },
  INSUFFICIENT_POINTS: { ja: 'ポイント残高が足りません。', en: 'The balance is too low for that.' },
  STILL_USABLE: { ja: 'このお食事券はまだ使えます。', en: 'That voucher can still be used.' },
  ALREADY_REPLACED: { ja: 'すでに再発行されています。', en: 'That voucher has already been replaced.' },
  TIER_EMPTY: { ja: '各等級に賞品が1つ以上必要です。', en: 'Each tier must keep at least one prize.' },
  IMAGE_UNREADABLE: {
    ja: 'JPEG・PNG・WebPの画像を選んでください。',
    en: 'Choose a JPEG, PNG or WebP picture.',
  },
  IMAGE_TOO_LARGE: { ja: '画像の画素数が多すぎます。', en: 'The picture has too many pixels.' },
  IMAGE_GONE: { ja: '画像をもう一度選択してください。', en: 'Choose the picture again.' },
  NOT_RECOGNIZED: {
    ja: 'この番号のレシートは届いていません。',
    en: 'No receipt with that code has arrived.',
  },
  ALREADY_USED: { ja: 'すでに会員が読み取ったレシートです。', en: 'A member has already scanned it.' },
  SLOT_UNAVAILABLE: { ja: 'この時間はご予約いただけません。', en: 'That time cannot be booked.' },
  RESERVATION_SETTLED: { ja: 'このご予約は変更できません。', en: 'This booking can no longer be changed.' },
  TOO_MANY_BOOKED: {
    ja: '同じ回線からこの日のご予約が続いています。恐れ入りますが、店舗へお電話ください。',
    en: 'Many seats have been booked for that day from this network. Please call the branch.',
  },
  ALREADY_BOOKED: {
    ja: 'この電話番号で、同じ日のご予約がすでにあります。',
    en: 'This number already has a booking here that day.',
  },
} satisfies Partial<Record<RefusalCode, Wording>>;

const useRefusalText = defineText('refusals', {
  ...wording,
  offline: {
    ja: 'インターネットに接続されていません。接続してからもう一度お試しください。',
    en: 'You are offline. Connect, then try again.',
  },
});

const hasWording = (code: string): code is keyof typeof wording => code in wording;

/** Words for a failed call, or for a bare refusal code. */
export function useErrorText(): (error: unknown) => string {
  const t = useRefusalText();
  return (error) => {
    const code = error instanceof Refused ? error.body.code : String(error);
    if (hasWording(code)) return t(code);
    return t(navigator.onLine ? 'SERVER_ERROR' : 'offline');
  };
}
