import type { FieldError } from 'react-hook-form';
import type { z } from 'zod';
import { defineText } from '@/lib/i18n';
import { useErrorText } from './refusals';

const wording = {
  required: { ja: '入力してください', en: 'This is needed' },
  choose: { ja: '選択してください', en: 'Choose one' },
  tooShort: { ja: '{{limit}}文字以上で入力してください', en: 'Use at least {{limit}} characters' },
  tooLong: { ja: '{{limit}}文字以内で入力してください', en: 'Use at most {{limit}} characters' },
  tooSmall: { ja: '{{limit}}以上で入力してください', en: 'Must be {{limit}} or more' },
  tooBig: { ja: '{{limit}}以下で入力してください', en: 'Must be {{limit}} or less' },
  tooMany: { ja: '{{limit}}件までです', en: 'Choose at most {{limit}}' },
  number: { ja: '数字で入力してください', en: 'Enter a number' },
  int: { ja: '整数で入力してください', en: 'Enter a whole number' },
  email: { ja: 'メールアドレスの形式が正しくありません', en: 'Enter a valid email address' },
  url: { ja: 'https:// で始まるURLを入力してください', en: 'Enter a link that starts with https://' },
  invalid: { ja: '入力内容を確認してください', en: 'Check this entry' },
};
type Key = keyof typeof wording;

const useValidationText = defineText('validation', wording);

/** The type of a field's error when its message is a refusal code. */
export const REFUSED = 'refused';

/** Names the problem as `key:limit`. It is put into words when shown, so it follows a change of language. */
export function describeIssue(issue: z.core.$ZodRawIssue): Key | `${Key}:${string}` {
  if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
  switch (issue.code) {
    case 'too_small':
      if (issue.origin === 'array') return 'choose';
      if (issue.origin !== 'string') return `tooSmall:${Number(issue.minimum) + (issue.inclusive ? 0 : 1)}`;
      return `tooShort:${issue.minimum}`;
    case 'too_big':
      if (issue.origin === 'array') return `tooMany:${issue.maximum}`;
      return `${issue.origin === 'string' ? 'tooLong' : 'tooBig'}:${issue.maximum}`;
    case 'invalid_type':
      return (['number', 'int'] as const).find((type) => type === issue.expected) ?? 'invalid';
    case 'invalid_format':
      return (['email', 'url'] as const).find((format) => format === issue.format) ?? 'invalid';
    default:
      return 'invalid';
  }
}

/** `ownRule` words a failure of a rule that the contract wrote itself, whose message is only in English. */
export function useFieldErrorText(): (
  error: FieldError | undefined,
  ownRule?: string,
  isChoice?: boolean,
) => string | undefined {
  const t = useValidationText();
  const errorText = useErrorText();
  return (error, ownRule, isChoice) => {
    if (!error) return undefined;
    if (error.type === REFUSED) return errorText(error.message);
    const [key = '', limit = ''] = (error.message ?? '').split(':');
    if (isChoice && key === 'required') return t('choose');
    return key in wording && key !== 'invalid' ? t(key as Key, { limit }) : (ownRule ?? t('invalid'));
  };
}
