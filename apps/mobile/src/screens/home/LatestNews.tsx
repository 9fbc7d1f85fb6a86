import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/atoms/Badge/Badge';
import { EmptyState } from '@/components/atoms/EmptyState/EmptyState';
import { ListFrame } from '@/components/molecules/ListFrame/ListFrame';
import { SkeletonRows } from '@/components/molecules/SkeletonRows/SkeletonRows';
import { Loaded } from '@/components/organisms/Loaded/Loaded';
import { Button } from '@/components/ui/Button/Button';
import { Text } from '@/components/ui/Text/Text';
import { Touchable } from '@/components/ui/Touchable/Touchable';
import { useFormat } from '@/lib/format';
import { useNews } from '@/src/hooks/useNews';

const SHOWN = 3;

export function LatestNews(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { query } = useNews();
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between">
        <Text role="heading" variant="subheading">
          {t('home.latestNews')}
        </Text>
        <Button
          variant="link"
          label={t('home.allNews')}
          onPress={() => navigation.navigate('Tabs', { screen: 'News' })}
        />
      </View>
      <Loaded query={query} skeleton={<SkeletonRows count={SHOWN} />}>
        {(news) => (
          <ListFrame>
            {news.length === 0 && <EmptyState message={t('common.noNews')} />}
            {news.slice(0, SHOWN).map((item) => (
              <Touchable
                key={item.id}
                onPress={() => navigation.navigate('NewsDetail', { id: item.id })}
                className="flex-row items-center gap-3 px-4 py-3"
              >
                <View className="flex-1 gap-1.5">
                  <View className="flex-row flex-wrap items-center gap-2">
                    <Badge
                      tone={item.category === 'event' ? 'pink' : 'amber'}
                      label={t(item.category === 'event' ? 'common.newsEvent' : 'common.newsMenu')}
                    />
                    <Text variant="meta">{format.day(item.publishedAt)}</Text>
                  </View>
                  <Text variant="row" numberOfLines={2} className="font-medium">
                    {item.title}
                  </Text>
                </View>
              </Touchable>
            ))}
          </ListFrame>
        )}
      </Loaded>
    </View>
  );
}
