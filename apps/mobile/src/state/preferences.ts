import type { Language } from '@loyalty/rules/format';
import { applyLanguage } from '@/lib/i18n/i18n';
import { createSavedState } from './savedState';

/** A null language follows the device. */
export const usePreferences = createSavedState<{ language: Language | null }>('preferences', {
  language: null,
});

export async function chooseLanguage(language: Language | null): Promise<void> {
  await Promise.all([usePreferences.setState({ language }), applyLanguage(language)]);
}
