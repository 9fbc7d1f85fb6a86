import type { LedgerEntry } from '@loyalty/contract/ledger';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/atoms/Card/Card';
import { EmptyState } from '@/components/atoms/EmptyState/EmptyState';
import { PointFigure } from '@/components/atoms/PointFigure/PointFigure';
import { ListCell } from '@/components/molecules/ListFrame/ListFrame';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { OfflineBanner } from '@/components/molecules/OfflineBanner/OfflineBanner';
import { Loaded } from '@/components/organisms/Loaded/Loaded';
import { PageFooter } from '@/components/organisms/PageFooter/PageFooter';
import { ScreenFrame } from '@/components/templates/ScreenFrame/ScreenFrame';
import { Button } from '@/components/ui/Button/Button';
import type { IconName } from '@/components/ui/Icon/Icon';
import { Text } from '@/components/ui/Text/Text';
import { useFormat } from '@/lib/format';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useLedger } from '@/src/hooks/useLedger';
import { useMe } from '@/src/hooks/useMe';
import { useRefresh } from '@/src/hooks/useRefresh';

const ICONS: Record<LedgerEntry['reason'], IconName> = {
  roulette: 'sun',
  quest: 'flag',
  draw: 'gift',
  merge: 'user-plus',
  adjust: 'edit-3',
};

function EntryRow({ entry: { reason, delta, createdAt } }: { entry: LedgerEntry }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ListRow
      icon={ICONS[reason]}
      title={t(`points.${reason}`)}
      detail={format.dateTime(createdAt)}
      trailing={
        <Text variant="value" className={delta > 0 ? 'text-teal-ink' : undefined}>
          {`${delta < 0 ? '−' : '+'}${format.number(Math.abs(delta))} ${t('common.pointUnit')}`}
        </Text>
      }
    />
  );
}

export function PointHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refresh = useRefresh();
  const isOnline = useIsOnline();
  const balance = useMe().data?.pointBalance;
  const { query, loadMore } = useLedger();
  const entries = query.data ?? [];
  return (
    <ScreenFrame scroll={false} banner={!isOnline && query.data && <OfflineBanner />}>
      <FlashList
        {...refresh}
        data={entries}
        keyExtractor={(entry) => String(entry.id)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: 16 }}
        onEndReached={loadMore}
        ListHeaderComponent={
          <Card className="mb-4 items-center gap-1">
            <Text variant="label">{t('points.balance')}</Text>
            <PointFigure points={balance} size="text-4xl" />
            <Text variant="meta" className="text-center">
              {t('points.neverExpire')}
            </Text>
          </Card>
        }
        ListEmptyComponent={
          <Loaded query={query}>
            {() => (
              <EmptyState message={t('points.noHistory')}>
                <Button
                  variant="outline"
                  label={t('roulette.open')}
                  onPress={() => navigation.navigate('Roulette')}
                />
              </EmptyState>
            )}
          </Loaded>
        }
        ListFooterComponent={<PageFooter query={query} />}
        renderItem={({ item, index }) => (
          <ListCell index={index} count={entries.length}>
            <EntryRow entry={item} />
          </ListCell>
        )}
      />
    </ScreenFrame>
  );
}
