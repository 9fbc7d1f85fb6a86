import type { NewsItem } from '@loyalty/contract/news';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/atoms/EmptyState/EmptyState';
import { Mascot } from '@/components/atoms/Mascot/Mascot';
import { OfflineBanner } from '@/components/molecules/OfflineBanner/OfflineBanner';
import { Loaded } from '@/components/organisms/Loaded/Loaded';
import { PageFooter } from '@/components/organisms/PageFooter/PageFooter';
import { ScreenFrame } from '@/components/templates/ScreenFrame/ScreenFrame';
import { Skeleton } from '@/components/ui/Skeleton/Skeleton';
import { Text } from '@/components/ui/Text/Text';
import { Touchable } from '@/components/ui/Touchable/Touchable';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useNews } from '@/src/hooks/useNews';
import { useRefresh } from '@/src/hooks/useRefresh';
import { CARD_RATIO, NewsByline, NewsPicture } from './parts';

const CARD = 'overflow-hidden rounded-card border border-border bg-surface';

function NewsCard({ item }: { item: NewsItem }): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('NewsDetail', { id: item.id })} className={`mb-3 ${CARD}`}>
      <NewsPicture item={item} style={item.imageUrl ? { aspectRatio: CARD_RATIO } : { height: 36 }} />
      <View className="gap-2 p-4">
        <NewsByline item={item} />
        <Text numberOfLines={3} className="font-bold">
          {item.title}
        </Text>
      </View>
    </Touchable>
  );
}

const skeleton = [0, 1].map((index) => (
  <View key={index} className={CARD}>
    <Skeleton className="aspect-video w-full rounded-none" />
    <View className="gap-3 p-4">
      <Skeleton className="h-5 w-1/2" />
      <Skeleton className="h-5 w-5/6" />
    </View>
  </View>
));

export function NewsScreen(): ReactNode {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const isOnline = useIsOnline();
  const { query, loadMore } = useNews();

  return (
    <ScreenFrame scroll={false} banner={!isOnline && query.data && <OfflineBanner />}>
      <FlashList
        {...refresh}
        data={query.data}
        keyExtractor={(item) => item.id}
        getItemType={(item) => (item.imageUrl ? 'picture' : 'text')}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: 16, paddingBottom: 4 }}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        ListEmptyComponent={
          <Loaded query={query} skeleton={skeleton}>
            {() => <EmptyState art={<Mascot stage={2} size={128} mood="sleep" />} message={t('news.none')} />}
          </Loaded>
        }
        ListFooterComponent={<PageFooter query={query} />}
        renderItem={({ item }) => <NewsCard item={item} />}
      />
    </ScreenFrame>
  );
}
