import type { Language } from '@loyalty/rules/format';

/** One area's strings, each in every language. */
export type Strings = Record<string, Record<Language, string>>;
