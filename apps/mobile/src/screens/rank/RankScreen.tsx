import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/atoms/EmptyState/EmptyState';
import { ListCell, ListFrame } from '@/components/molecules/ListFrame/ListFrame';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { OfflineBanner } from '@/components/molecules/OfflineBanner/OfflineBanner';
import { Loaded } from '@/components/organisms/Loaded/Loaded';
import { PageFooter } from '@/components/organisms/PageFooter/PageFooter';
import { ScreenFrame } from '@/components/templates/ScreenFrame/ScreenFrame';
import { Button } from '@/components/ui/Button/Button';
import { Skeleton } from '@/components/ui/Skeleton/Skeleton';
import { Text } from '@/components/ui/Text/Text';
import { isWeb } from '@/lib/env';
import { useFormat } from '@/lib/format';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useMe } from '@/src/hooks/useMe';
import { useReceipts } from '@/src/hooks/useReceipts';
import { useRefresh } from '@/src/hooks/useRefresh';
import { useIsMember } from '@/src/state/session';
import { RegisterPrompt } from '../account/RegisterPrompt';
import { RankCard } from './RankCard';
import { skewersText } from './skewersText';
import { Stages } from './Stages';

function Standing({ total }: { total: number }): ReactNode {
  return (
    <>
      <RankCard total={total} />
      <Stages total={total} />
    </>
  );
}

function MembersRank(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const refresh = useRefresh();
  const isOnline = useIsOnline();
  const me = useMe();
  const { query, loadMore } = useReceipts();
  const entries = query.data ?? [];

  return (
    <ScreenFrame
      scroll={false}
      banner={!isOnline && <OfflineBanner message={t('rank.connect')} />}
      footer={
        <Button
          large
          icon="maximize"
          label={t('rank.scan')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('ScanReceipt')}
        />
      }
    >
      <FlashList
        {...refresh}
        tabIndex={isWeb ? 0 : undefined}
        data={entries}
        keyExtractor={(entry) => entry.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: 16 }}
        onEndReached={loadMore}
        ListHeaderComponent={
          <View className="gap-4 pb-2">
            <Loaded query={me} skeleton={<Skeleton className="h-[352px] rounded-dialog" />}>
              {({ member }) => <Standing total={member?.skewerTotal ?? 0} />}
            </Loaded>
            <Text role="heading" variant="subheading">
              {t('rank.history')}
            </Text>
          </View>
        }
        ListEmptyComponent={
          <Loaded query={query}>
            {() => (
              <ListFrame>
                <EmptyState message={t('rank.noHistory')} />
              </ListFrame>
            )}
          </Loaded>
        }
        ListFooterComponent={<PageFooter query={query} />}
        renderItem={({ item, index }) => (
          <ListCell index={index} count={entries.length}>
            <ListRow
              title={item.storeName}
              detail={format.date(item.visitedAt)}
              trailing={
                <Text variant="value" className="text-teal-ink">{`+${skewersText(t, item.skewers)}`}</Text>
              }
            />
          </ListCell>
        )}
      />
    </ScreenFrame>
  );
}

export function RankScreen(): ReactNode {
  if (useIsMember()) return <MembersRank />;
  return (
    <ScreenFrame footer={<RegisterPrompt reason="rank" />}>
      <Standing total={0} />
    </ScreenFrame>
  );
}
