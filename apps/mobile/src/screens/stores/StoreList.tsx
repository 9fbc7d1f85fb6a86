import type { Store } from '@loyalty/contract/stores';
import type { Position } from '@loyalty/rules/distance';
import type { Holidays } from '@loyalty/rules/hours/schedule';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ListCell } from '@/components/molecules/ListFrame/ListFrame';
import { Text } from '@/components/ui/Text/Text';
import { isWeb } from '@/lib/env';
import { useFormat } from '@/lib/format';
import { useRefresh } from '@/src/hooks/useRefresh';
import { plainItems, itemsByRegion, type ListItem } from './listItems';
import { regionName } from './regionName';
import { StoreRow } from './StoreRow';

interface Props {
  stores: Store[];
  holidays: Holidays;
  now: number;
  position: Position | null;
  favorites: ReadonlySet<string>;
  /** The list goes back to its top when this changes. */
  question: string;
  header: ReactElement;
  empty: ReactElement;
  onOpen: (store: Store) => void;
}

const keyOf = (item: ListItem): string => item.key;
const kindOf = (item: ListItem): string => item.kind;

export function StoreList(props: Props): ReactNode {
  const { stores, holidays, now, position, favorites, question, header, empty, onOpen } = props;
  const { language } = useFormat();
  const refresh = useRefresh();
  const list = useRef<FlashListRef<ListItem>>(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [question]);

  const renderItem = ({ item, index }: { item: ListItem; index: number }): ReactElement =>
    item.kind === 'region' ? (
      <Text role="heading" variant="label" className={`px-1 pb-2 font-bold ${index > 0 ? 'pt-5' : ''}`}>
        {regionName(item.prefecture, language)}
      </Text>
    ) : (
      <>
        {item.stores.map((store, row) => (
          // Keyed by place, so that a recycled block keeps its views.
          <ListCell key={row} index={item.start + row} count={item.count}>
            <StoreRow
              store={store}
              holidays={holidays}
              now={now}
              position={position}
              isFavorite={favorites.has(store.id)}
              onOpen={onOpen}
            />
          </ListCell>
        ))}
      </>
    );

  return (
    <FlashList
      {...refresh}
      ref={list}
      testID="store-list"
      data={position ? plainItems(stores) : itemsByRegion(stores)}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={renderItem}
      // A block takes longer to draw than a row, so it starts further ahead.
      drawDistance={500}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      keyboardShouldPersistTaps="handled"
      // On the web any scroll counts as a drag, the jump to the top after a keystroke included.
      keyboardDismissMode={isWeb ? 'none' : 'on-drag'}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
    />
  );
}
