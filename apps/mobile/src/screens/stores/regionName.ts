import type { Language } from '@loyalty/rules/format';
import { prefectureNamed } from '@loyalty/rules/prefectures';

export const regionName = (prefecture: string, language: Language): string =>
  (language === 'en' && prefectureNamed(prefecture)?.english) || prefecture;
