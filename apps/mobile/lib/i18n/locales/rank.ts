import type { Strings } from '../languages';

export const rank = {
  title: { en: 'Rank', ja: 'ランク' },
  stage: { en: 'Stage {{stage}}', ja: 'ステージ{{stage}}' },
  total: { en: 'Skewers eaten', ja: 'これまでに食べた串' },
  skewers_one: { en: '{{number}} skewer', ja: '{{number}}本' },
  skewers_other: { en: '{{number}} skewers', ja: '{{number}}本' },
  toNext: { en: '{{number}} more to {{name}}', ja: '「{{name}}」まであと{{number}}本' },
  top: { en: 'You have reached the top stage!', ja: '最高ランクに到達しました！' },
  stages: { en: 'Five stages', ja: '5つのステージ' },
  reached: { en: '{{name}}, from {{skewers}}: reached', ja: '{{name}}（{{skewers}}〜）達成済み' },
  ahead: { en: '{{name}}, from {{skewers}}: not yet', ja: '{{name}}（{{skewers}}〜）未達成' },
  history: { en: 'Receipt history', ja: 'レシート履歴' },
  noHistory: {
    en: 'No receipts yet. Scan one after your next visit.',
    ja: 'まだ履歴がありません。ご来店のレシートを登録しましょう。',
  },

  scan: { en: 'Scan receipt', ja: 'レシートを登録' },
  connect: { en: 'Connect to add a receipt', ja: 'レシートの登録には通信が必要です' },
  aim: {
    en: "Point at the receipt's QR code or barcode",
    ja: 'レシートのQRコード・バーコードを写してください',
  },
  otherCode: { en: "That code isn't a receipt code", ja: 'レシートのコードではありません' },
  useCamera: { en: 'Scan with the camera', ja: 'カメラで読み取る' },
  cameraRefused: {
    en: 'The camera is not allowed. Type the code below, or allow it in Settings.',
    ja: 'カメラが許可されていません。番号を入力するか、設定で許可してください。',
  },
  cameraBroken: {
    en: "The camera couldn't start. Type the code below.",
    ja: 'カメラを起動できませんでした。番号を入力してください。',
  },
  whereCode: {
    en: 'Type the {{digits}} digits printed on your receipt',
    ja: 'レシートに印字された{{digits}}桁の番号を入力してください',
  },
  code: { en: 'Receipt code', ja: 'レシート番号' },
  codeHint: {
    en: 'Good once, within {{days}} days of your visit',
    ja: 'ご来店から{{days}}日以内・1回限り有効',
  },
  codeInvalid: { en: 'A receipt code has {{digits}} digits', ja: '{{digits}}桁の数字で入力してください' },
  add: { en: 'Add skewers', ja: '登録する' },

  NOT_RECOGNIZED: {
    en: 'Receipt not recognized. Check the digits, or try later if you have just paid.',
    ja: 'レシートを確認できません。番号をお確かめください。お会計の直後は、時間をおいてお試しください。',
  },
  ALREADY_USED: { en: 'This receipt was already used.', ja: 'このレシートは登録済みです。' },
  TOO_OLD: {
    en: "This receipt is over {{days}} days old, so it can't be added.",
    ja: 'ご来店から{{days}}日を過ぎたレシートは登録できません。',
  },
  RATE_LIMITED: {
    en: 'Too many wrong codes. Try again in {{minutes}} min.',
    ja: '番号の誤りが続いたため、登録を一時停止しています。{{minutes}}分後にお試しください。',
  },

  added: { en: '{{skewers}} added', ja: '{{skewers}}を追加しました' },
  grew: { en: 'Your mascot grew!', ja: 'ランクアップ！' },
  thanks: { en: 'Thanks for coming!', ja: 'ご来店ありがとうございます！' },
  another: { en: 'Add another receipt', ja: '続けて登録する' },
  done: { en: 'Done', ja: '完了' },
} satisfies Strings;
