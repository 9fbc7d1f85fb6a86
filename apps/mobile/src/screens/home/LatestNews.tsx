import { radii } from '@loyalty/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/atoms/EmptyState/EmptyState';
import { ListFrame } from '@/components/molecules/ListFrame/ListFrame';
import { SkeletonRows } from '@/components/molecules/SkeletonRows/SkeletonRows';
import { Loaded } from '@/components/organisms/Loaded/Loaded';
import { Button } from '@/components/ui/Button/Button';
import { Text } from '@/components/ui/Text/Text';
import { Touchable } from '@/components/ui/Touchable/Touchable';
import { useNews } from '@/src/hooks/useNews';
import { NewsByline, NewsPicture } from '../news/parts';

const SHOWN = 3;
const THUMBNAIL = { width: 72, height: 56, borderRadius: radii.field };

export function LatestNews(): ReactNode {
  const { t } = useTranslation();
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
            {news.length === 0 && <EmptyState message={t('news.none')} />}
            {news.slice(0, SHOWN).map((item) => (
              <Touchable
                key={item.id}
                onPress={() => navigation.navigate('NewsDetail', { id: item.id })}
                className="flex-row items-center gap-3 px-4 py-3"
              >
                <View className="flex-1 gap-1.5">
                  <NewsByline item={item} isShort />
                  <Text variant="row" numberOfLines={2} className="font-medium">
                    {item.title}
                  </Text>
                </View>
                <NewsPicture item={item} style={THUMBNAIL} />
              </Touchable>
            ))}
          </ListFrame>
        )}
      </Loaded>
    </View>
  );
}
