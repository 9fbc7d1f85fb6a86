import { colors } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { LoadFailure } from '@/components/molecules/LoadFailure/LoadFailure';

interface Props {
  query: {
    hasNextPage: boolean;
    isFetching: boolean;
    isError: boolean;
    isPaused: boolean;
    fetchNextPage: () => unknown;
  };
}

/** The end of a paged list: a spinner while there is more, or why the rest is missing. */
export function PageFooter({ query }: Props): ReactNode {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  if (query.isPaused || (query.isError && !query.isFetching)) {
    return <LoadFailure offline={query.isPaused} onRetry={() => void query.fetchNextPage()} />;
  }
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.accent.DEFAULT} className="py-6" />
  );
}
