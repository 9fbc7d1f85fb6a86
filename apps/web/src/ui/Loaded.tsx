import type { UseQueryResult } from '@tanstack/react-query';
import { RotateCw } from 'lucide-react';
import type { ReactNode } from 'react';
import { reloadAll } from '@/api/hooks';
import { useCommonText } from '@/locales/common';
import { useErrorText } from '@/locales/refusals';
import { Button } from './Button';
import { Notice } from './Notice';

export function Skeleton({ rows = 4 }: { rows?: number }): ReactNode {
  const t = useCommonText();
  return (
    <div role="status" aria-label={t('loading')} className="flex flex-col gap-2">
      {Array.from({ length: rows }, (_, row) => (
        <div
          key={row}
          className="h-touch rounded-skeleton bg-border/60 [animation-duration:1400ms] motion-safe:animate-pulse"
        />
      ))}
    </div>
  );
}

export function Empty({ children }: { children: ReactNode }): ReactNode {
  return <p className="px-4 py-10 text-center text-sm text-quiet">{children}</p>;
}

type Query<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'>;

interface Props<Data> {
  query: Query<Data>;
  skeletonRows?: number;
  children: (data: Data) => ReactNode;
}

/** A skeleton, then the data or a failure with a way to try again. Data that could not be refreshed says so. */
export function Loaded<Data>({ query, skeletonRows, children }: Props<Data>): ReactNode {
  const t = useCommonText();
  const errorText = useErrorText();
  if (query.data !== undefined) {
    return (
      <>
        {query.error && <Notice tone="amber">{t('stale')}</Notice>}
        {children(query.data)}
      </>
    );
  }
  if (!query.error) return <Skeleton rows={skeletonRows} />;
  return (
    <div role="alert" className="flex flex-col items-center gap-1 px-4 py-8 text-center">
      <p className="font-semibold">{t('loadFailed')}</p>
      <p className="mb-3 text-sm text-quiet">{errorText(query.error)}</p>
      <Button variant="outline" icon={RotateCw} busy={query.isFetching} onClick={reloadAll}>
        {t('retry')}
      </Button>
    </div>
  );
}
