/** What a member is told before deleting their account, in the app and on the web alike. */
export const DELETION_TERMS = {
  whatGoes: {
    en: 'Your profile, points, vouchers, rank, favorites and history are erased for good. This cannot be undone.',
    ja: 'プロフィール、ポイント、お食事券、ランク、お気に入り、履歴はすべて削除され、元に戻せません。',
  },
  whatStays: {
    en: 'Three things stay, and none names you:',
    ja: '次の3点のみ、氏名などを含まない形で残ります。',
  },
  staysAddress: {
    en: 'A one-way code made from your email address, so that welcome and birthday vouchers are not given twice',
    ja: 'メールアドレスを復元できない形に変換した値（入会・お誕生月特典の重複を防ぐため）',
  },
  staysReceipts: { en: 'The numbers of receipts already scanned', ja: '登録済みのレシート番号' },
  staysRedemptions: {
    en: 'When and where vouchers were used, for our books',
    ja: 'お食事券の利用日時と店舗（会計記録のため）',
  },
};

export const KEPT_AFTER_DELETION = ['staysAddress', 'staysReceipts', 'staysRedemptions'] as const;
