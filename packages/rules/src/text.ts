/** Digits as people type them: full-width, and grouped by spaces or any kind of hyphen. */
export const plainDigits = (typed: string): string => typed.normalize('NFKC').replace(/[\s\-‐-―−ー]/g, '');

export const plainEmail = (typed: string): string => typed.normalize('NFKC').trim().toLowerCase();

/** The inbox behind an address: `taro+2@example.jp` reaches `taro@example.jp`. */
export const mailboxOf = (email: string): string => email.replace(/\+[^@]*/, '');
