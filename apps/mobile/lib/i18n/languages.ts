export const LANGUAGES = ['ja', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One area's strings, each in every language. */
export type Strings = Record<string, Record<Language, string>>;
