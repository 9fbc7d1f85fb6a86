import type { NewsItem } from '@loyalty/contract/news';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfflineBanner } from '@/components/molecules/OfflineBanner/OfflineBanner';
import { Loaded } from '@/components/organisms/Loaded/Loaded';
import { ScreenFrame } from '@/components/templates/ScreenFrame/ScreenFrame';
import { Text } from '@/components/ui/Text/Text';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useNewsItem } from '@/src/hooks/useNews';
import { DeadLink } from '../DeadLink';
import type { ScreenProps } from '../routes';
import { CARD_RATIO, NewsByline, NewsPicture } from './parts';

function Article({ item }: { item: NewsItem }): ReactNode {
  // The list crops a poster. Here it is shown whole.
  const [aspectRatio, setAspectRatio] = useState(CARD_RATIO);
  return (
    <View className="overflow-hidden rounded-card border border-border bg-surface">
      <View className="gap-2 p-4">
        <NewsByline item={item} />
        <Text role="heading" variant="heading">
          {item.title}
        </Text>
      </View>
      <NewsPicture
        item={item}
        style={item.imageUrl ? { aspectRatio } : { height: 36 }}
        onLoad={setAspectRatio}
      />
      <Text selectable variant="paragraph" className="p-4 text-base leading-7">
        {item.body}
      </Text>
    </View>
  );
}

export function NewsDetailScreen({ route }: ScreenProps<'NewsDetail'>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useNewsItem(route.params.id);
  return (
    <ScreenFrame banner={!isOnline && query.data && <OfflineBanner />}>
      <Loaded query={query}>
        {(item) =>
          item ? (
            <Article key={item.id} item={item} />
          ) : (
            <DeadLink message={t('news.gone')} tab="News" label={t('news.seeAll')} />
          )
        }
      </Loaded>
    </ScreenFrame>
  );
}
