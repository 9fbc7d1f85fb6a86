import type { Store } from '@loyalty/contract/stores';
import { distanceKm, formatKm, type Position } from '@loyalty/rules/distance';
import type { Holidays } from '@loyalty/rules/hours/schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text/Text';
import { Touchable } from '@/components/ui/Touchable/Touchable';
import { statusWords } from './hoursWords';
import { Star } from './Star';
import { StatusLine } from './StatusLine';

interface Props {
  store: Store;
  holidays: Holidays;
  now: number;
  position: Position | null;
  isFavorite: boolean;
  onOpen: (store: Store) => void;
}

export function StoreRow({ store, holidays, now, position, isFavorite, onOpen }: Props): ReactNode {
  const wording = useTranslation();
  return (
    <View testID="store-row">
      <Touchable onPress={() => onOpen(store)} className="gap-0.5 px-4 py-3">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2 pr-9">
          <Text variant="value" className="shrink">
            {store.name}
          </Text>
          {position && (
            <Text variant="row" className="font-semibold text-accent">
              {formatKm(distanceKm(position, store))}
            </Text>
          )}
        </View>
        <Text variant="meta" numberOfLines={1} className="mb-0.5 pr-9">
          {store.address}
        </Text>
        <StatusLine {...statusWords(store, holidays, now, wording)} />
      </Touchable>
      <Star
        store={store}
        isFavorite={isFavorite}
        className="absolute right-0 top-0 h-12 w-[52px] items-center justify-center"
      />
    </View>
  );
}
