export const RECEIPT_CODE_DIGITS = 16;
export const RECEIPT_VALID_DAYS = 30;
export const MAX_SKEWERS_PER_RECEIPT = 9999;

/** In fours, as a till prints it. */
export const groupedCode = (digits: string): string => digits.replace(/(\d{4})(?=\d)/g, '$1 ');
