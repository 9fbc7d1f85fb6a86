import { formatNumber } from '@loyalty/rules/format';
import type { TFunction } from 'i18next';

export const skewersText = (t: TFunction, count: number): string =>
  t('rank.skewers', { count, number: formatNumber(count) });
