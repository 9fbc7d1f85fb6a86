import { VOUCHER_STATES, type VoucherState } from '@loyalty/rules/voucher';
import { vouchersIn } from '@loyalty/rules/wallet';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/atoms/Chip/Chip';
import { EmptyState } from '@/components/atoms/EmptyState/EmptyState';
import { Mascot } from '@/components/atoms/Mascot/Mascot';
import { OfflineBanner } from '@/components/molecules/OfflineBanner/OfflineBanner';
import { Loaded } from '@/components/organisms/Loaded/Loaded';
import { PageFooter } from '@/components/organisms/PageFooter/PageFooter';
import { Ticket } from '@/components/organisms/Ticket/Ticket';
import { ScreenFrame } from '@/components/templates/ScreenFrame/ScreenFrame';
import { Button } from '@/components/ui/Button/Button';
import { Skeleton } from '@/components/ui/Skeleton/Skeleton';
import { Touchable } from '@/components/ui/Touchable/Touchable';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useNow } from '@/src/hooks/useNow';
import { useRefresh } from '@/src/hooks/useRefresh';
import { useVouchers } from '@/src/hooks/useVouchers';

const EMPTY = {
  usable: 'vouchers.noUsable',
  used: 'vouchers.noUsed',
  expired: 'vouchers.noExpired',
} as const;
const SCREENFUL = 8;

export function VouchersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refresh = useRefresh();
  const isOnline = useIsOnline();
  const now = useNow();
  const { query, loadMore } = useVouchers();
  const [group, setGroup] = useState<VoucherState>('usable');
  const shown = vouchersIn(group, query.data ?? [], now);

  // The server sends the usable first, so any other voucher at a page's end means they are all here.
  const hasMore = query.hasNextPage && (group !== 'usable' || query.data?.at(-1)?.state === 'usable');
  // A page may hold none of this group, and then no scrolling would ask for the next.
  const needsMore = hasMore && shown.length < SCREENFUL && !query.isError;
  useEffect(() => {
    if (needsMore) loadMore();
  }, [needsMore, loadMore]);

  const header = (
    <View role="radiogroup" aria-label={t('common.tabVouchers')} className="flex-row flex-wrap gap-x-2">
      {VOUCHER_STATES.map((state) => (
        <Chip
          key={state}
          label={t(`vouchers.${state}`)}
          selected={state === group}
          onPress={() => setGroup(state)}
        />
      ))}
    </View>
  );

  const empty = (
    <Loaded
      query={query}
      skeleton={[0, 1, 2].map((row) => (
        <Skeleton key={row} className="h-[120px] rounded-card" />
      ))}
    >
      {() =>
        !hasMore && (
          <EmptyState art={<Mascot stage={2} size={128} mood="sleep" />} message={t(EMPTY[group])}>
            {group === 'usable' && (
              <Button
                variant="outline"
                icon="gift"
                label={t('vouchers.winOne')}
                onPress={() => navigation.navigate('Tabs', { screen: 'Draw' })}
              />
            )}
          </EmptyState>
        )
      }
    </Loaded>
  );

  return (
    <ScreenFrame scroll={false} header={header} banner={!isOnline && query.data && <OfflineBanner />}>
      <FlashList
        key={group}
        {...refresh}
        data={shown}
        extraData={now}
        keyExtractor={(voucher) => voucher.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 8 }}
        onEndReached={hasMore ? loadMore : undefined}
        ListEmptyComponent={empty}
        ListFooterComponent={hasMore ? <PageFooter query={query} /> : null}
        renderItem={({ item }) => (
          <Touchable className="mb-3" onPress={() => navigation.navigate('VoucherDetail', { id: item.id })}>
            <Ticket voucher={item} now={now} />
          </Touchable>
        )}
      />
    </ScreenFrame>
  );
}
