import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LoadFailure } from '@/components/molecules/LoadFailure/LoadFailure';
import { SkeletonRows } from '@/components/molecules/SkeletonRows/SkeletonRows';

interface Props<Data> {
  query: { data: Data | undefined; isError: boolean; isPaused: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data if it has any, however old; else that it is offline, failed or loading. */
export function Loaded<Data>({ query, skeleton, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (query.isError || query.isPaused) {
    return <LoadFailure offline={query.isPaused} onRetry={() => void query.refetch()} />;
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {skeleton ?? <SkeletonRows />}
    </View>
  );
}
