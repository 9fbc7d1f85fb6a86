import type { Store } from '@loyalty/contract/stores';
import { nearestFirst } from '@loyalty/rules/distance';
import { formatNumber } from '@loyalty/rules/format';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { EmptyState } from '@/components/atoms/EmptyState/EmptyState';
import { OfflineBanner } from '@/components/molecules/OfflineBanner/OfflineBanner';
import { Loaded } from '@/components/organisms/Loaded/Loaded';
import { ScreenFrame } from '@/components/templates/ScreenFrame/ScreenFrame';
import { Button } from '@/components/ui/Button/Button';
import { Text } from '@/components/ui/Text/Text';
import { hasMap, PinMap } from '@/lib/pinMap';
import { useFavorites } from '@/src/hooks/useFavorites';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useNow } from '@/src/hooks/useNow';
import { locate, usePosition } from '@/src/hooks/usePosition';
import { useStoreSearch } from '@/src/hooks/useStoreSearch';
import { useStores, type Directory } from '@/src/hooks/useStores';
import { FinderBar } from './FinderBar';
import { statusWords } from './hoursWords';
import { filterStores, type StoreFilter } from './listItems';
import { LocationBanner } from './LocationBanner';
import { StoreList } from './StoreList';

const NOTHING_YET: Directory = { stores: [], holidays: new Set() };
const NEAREST_ON_MAP = 5;

const locateAgain = (): void => void locate();

export function StoresScreen(): ReactNode {
  const wording = useTranslation();
  const { t } = wording;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const now = useNow();
  const query = useStores();
  const { favorites, query: favoritesQuery } = useFavorites();
  const { position, obstacle } = usePosition();
  useFocusEffect(locateAgain);
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<StoreFilter>('all');
  const [wantsMap, setWantsMap] = useState(false);

  const { search, prepare } = useStoreSearch();
  const searched = useDeferredValue(typed);
  const { stores, holidays } = query.data ?? NOTHING_YET;
  const sorted = nearestFirst(stores, position);
  const found = filterStores(search(sorted, searched), filter, { favorites, holidays, now });

  function open({ id }: Store): void {
    Keyboard.dismiss();
    navigation.navigate('StoreDetail', { id });
  }

  function showAll(): void {
    setTyped('');
    setFilter('all');
  }

  function describe(store: Store): string {
    const { state, detail } = statusWords(store, holidays, now, wording);
    return state + detail;
  }

  const bar = (
    <FinderBar
      typed={typed}
      onType={setTyped}
      onFocus={() => void prepare(stores)}
      filter={filter}
      onFilter={setFilter}
      aside={
        hasMap() && (
          <Button
            variant="outline"
            icon={wantsMap ? 'list' : 'map'}
            label={t(wantsMap ? 'stores.showList' : 'stores.showMap')}
            onPress={() => setWantsMap(!wantsMap)}
          />
        )
      }
    />
  );

  const header = (
    <View className="gap-2 pb-2">
      {obstacle && <LocationBanner isBlocked={obstacle === 'blocked'} />}
      {found.length > 0 && (
        <View className="flex-row flex-wrap justify-between gap-x-3 px-1 pt-1">
          <Text variant="meta" aria-live="polite">
            {t('stores.count', { count: found.length, number: formatNumber(found.length) })}
          </Text>
          <Text variant="meta">
            {t(position ? 'stores.byDistance' : obstacle ? 'stores.byRegion' : 'stores.locating')}
          </Text>
        </View>
      )}
    </View>
  );

  // Favorites that could not be loaded must not look like having none.
  const awaited = filter === 'favorites' && query.data ? favoritesQuery : query;
  const empty = (
    <Loaded<unknown> query={awaited}>
      {() => (
        <View role="status">
          <EmptyState message={t('stores.noMatch')}>
            {filter === 'favorites' && favorites.size === 0 && (
              <Text variant="quiet" className="text-center">
                {t('stores.starHint')}
              </Text>
            )}
            {stores.length > 0 && <Button variant="outline" label={t('stores.showAll')} onPress={showAll} />}
          </EmptyState>
        </View>
      )}
    </Loaded>
  );

  return (
    <ScreenFrame scroll={false} header={bar} banner={!isOnline && query.data && <OfflineBanner />}>
      {wantsMap && found.length > 0 ? (
        <PinMap
          places={found}
          framed={position ? found.slice(0, NEAREST_ON_MAP) : found}
          showsUser={position !== null}
          describe={describe}
          onOpen={open}
        />
      ) : (
        <StoreList
          // Recycled rows keep their old place in the reading order, so a new order gets a new list.
          key={position ? 'distance' : 'region'}
          stores={found}
          holidays={holidays}
          now={now}
          position={position}
          favorites={favorites}
          question={`${filter} ${searched}`}
          header={header}
          empty={empty}
          onOpen={open}
        />
      )}
    </ScreenFrame>
  );
}
