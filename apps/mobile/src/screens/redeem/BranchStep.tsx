import type { Store } from '@loyalty/contract/stores';
import { distanceKm, formatKm } from '@loyalty/rules/distance';
import { likelyBranches, type BranchClues } from '@loyalty/rules/likelyBranch';
import { vouchersIn } from '@loyalty/rules/wallet';
import { colors } from '@loyalty/theme/tokens';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { Badge } from '@/components/atoms/Badge/Badge';
import { EmptyState } from '@/components/atoms/EmptyState/EmptyState';
import { Notice } from '@/components/atoms/Notice/Notice';
import { SearchBox } from '@/components/molecules/SearchBox/SearchBox';
import { Loaded } from '@/components/organisms/Loaded/Loaded';
import { Button } from '@/components/ui/Button/Button';
import { Icon } from '@/components/ui/Icon/Icon';
import { BarText, Text } from '@/components/ui/Text/Text';
import { Touchable } from '@/components/ui/Touchable/Touchable';
import { useFavorites } from '@/src/hooks/useFavorites';
import { useNow } from '@/src/hooks/useNow';
import { locate, usePosition } from '@/src/hooks/usePosition';
import { useStoreSearch } from '@/src/hooks/useStoreSearch';
import { useStores } from '@/src/hooks/useStores';
import { useVouchers } from '@/src/hooks/useVouchers';
import { SheetHeader } from './Sheet';

const MOST_LISTED = 20;

interface RowProps {
  store: Store;
  clues: BranchClues;
  isChosen: boolean;
  onPress: () => void;
}

function BranchRow({ store, clues, isChosen, onPress }: RowProps): ReactNode {
  const { t } = useTranslation();
  const distance = clues.position ? `${formatKm(distanceKm(clues.position, store))} · ` : '';
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      disabled={!store.acceptsVouchers}
      onPress={onPress}
      className={`min-h-16 flex-row items-center gap-3 rounded-card border px-3 py-2.5 ${isChosen ? 'border-accent bg-accent-tint' : 'border-border'}`}
    >
      <Icon
        name={isChosen ? 'check-circle' : store.acceptsVouchers ? 'circle' : 'slash'}
        color={isChosen ? undefined : colors.quiet}
      />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="value" className="shrink">
            {store.name}
          </Text>
          {clues.favorites.has(store.id) && <Badge tone="amber" icon="star" label={t('stores.favorite')} />}
          {clues.lastUsedId === store.id && <Badge tone="blue" label={t('redeem.lastUsed')} />}
          {!store.acceptsVouchers && <Badge label={t('redeem.notAccepting')} />}
        </View>
        <Text variant="meta">{distance + store.address}</Text>
      </View>
    </Touchable>
  );
}

interface Props {
  /** The member's earlier choice, when they come back to change it. */
  initial: Store | null;
  onHandOver: (store: Store) => void;
}

export function BranchStep({ initial, onHandOver }: Props): ReactNode {
  const { t } = useTranslation();
  const directory = useStores();
  const [lastUsed] = vouchersIn('used', useVouchers().query.data ?? [], useNow());
  const { favorites } = useFavorites();
  const { position, obstacle } = usePosition();
  const clues = { favorites, position, lastUsedId: lastUsed?.usedStoreId ?? null };
  const { search, prepare } = useStoreSearch();
  const [typed, setTyped] = useState('');
  const [pickedId, setPickedId] = useState(initial?.id);

  const stores = directory.data?.stores ?? [];
  // Head office may have set a branch's PIN a moment ago, with this very member waiting.
  const hasUnready = stores.some((store) => !store.acceptsVouchers);
  const { refetch } = directory;
  useEffect(() => {
    if (hasUnready) void refetch({ cancelRefetch: false });
  }, [hasUnready, refetch]);

  const likely = likelyBranches(stores, clues);
  const matches = search([...new Set([...likely, ...stores])], typed);
  const wantedId = pickedId ?? likely.find((store) => store.acceptsVouchers)?.id;
  // What is handed over must be in sight, so a choice that the search hides does not count.
  const chosen = matches.find(
    (store) => store.acceptsVouchers && (store.id === wantedId || (typed !== '' && matches.length === 1)),
  );
  const firstRows = matches.slice(0, MOST_LISTED);
  const listed = chosen && !firstRows.includes(chosen) ? [chosen, ...firstRows] : firstRows;

  function pick(store: Store): void {
    Keyboard.dismiss();
    setPickedId(store.id);
  }

  return (
    <>
      <SheetHeader title={t('redeem.whichBranch')} />
      <SearchBox
        className="mx-4 mb-3 mt-1"
        typed={typed}
        onType={setTyped}
        onFocus={() => void prepare(stores)}
      />
      <ScrollView
        contentContainerClassName="gap-3 px-4 pb-4"
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      >
        {obstacle === 'askable' && typed === '' && (
          <Notice
            icon="navigation"
            message={t('stores.enableLocation')}
            onPress={() => void locate({ mayPrompt: true })}
          />
        )}
        <Loaded query={directory}>
          {() =>
            listed.length === 0 ? (
              <EmptyState message={t('stores.noMatch')} />
            ) : (
              <View role="radiogroup" aria-label={t('redeem.whichBranch')} className="gap-2">
                {listed.map((store) => (
                  <BranchRow
                    key={store.id}
                    {...{ store, clues }}
                    isChosen={store === chosen}
                    onPress={() => pick(store)}
                  />
                ))}
              </View>
            )
          }
        </Loaded>
        {matches.length > listed.length && <EmptyState message={t('redeem.searchForMore')} />}
      </ScrollView>
      <View className="border-t border-border px-4 py-3">
        <BarText>
          <Button
            large
            label={t('redeem.handOver')}
            disabled={!chosen}
            onPress={() => chosen && onHandOver(chosen)}
          />
        </BarText>
      </View>
    </>
  );
}
