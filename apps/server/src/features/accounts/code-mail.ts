import { CODE_MINUTES } from '@loyalty/contract/accounts';
import type { Language } from '@loyalty/rules/format';
import type { Mail } from '../../platform/mail/mail';
import type { Settings } from '../../platform/settings';
import type { CodePurpose } from './codes';

const WORDS = {
  ja: {
    confirm: ['会員登録の確認コード', '会員登録を続けるには、アプリに次のコードを入力してください。'],
    reset: ['パスワード再設定の確認コード', 'パスワードを再設定するには、次のコードを入力してください。'],
    caution: `コードの有効期限は${CODE_MINUTES}分です。ほかの人には教えないでください。\nお心当たりのない場合は、このメールを破棄してください。`,
  },
  en: {
    confirm: ['Your code to register', 'To finish registering, enter this code in the app.'],
    reset: ['Your code to reset your password', 'To choose a new password, enter this code.'],
    caution: `It works for ${CODE_MINUTES} minutes. Keep it to yourself.\nIf you did not ask for it, you can ignore this mail.`,
  },
} as const;

/** It leaves out the nickname, which whoever named the address may have typed. */
export function codeMail(
  { CHAIN_NAME, CHAIN_CONTACT }: Settings,
  purpose: CodePurpose,
  { email, language }: { email: string; language: Language },
  code: string,
): Mail {
  const [subject, lead] = WORDS[language][purpose];
  return {
    to: email,
    subject: language === 'ja' ? `【${CHAIN_NAME}】${subject}` : `${CHAIN_NAME}: ${subject}`,
    text: [lead, code, WORDS[language].caution, `${CHAIN_NAME}\n${CHAIN_CONTACT}`].join('\n\n'),
  };
}
