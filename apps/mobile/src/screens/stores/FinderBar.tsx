import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/atoms/Chip/Chip';
import { SearchBox } from '@/components/molecules/SearchBox/SearchBox';
import type { StoreFilter } from './listItems';

interface Props {
  typed: string;
  onType: (typed: string) => void;
  onFocus: () => void;
  filter: StoreFilter;
  onFilter: (filter: StoreFilter) => void;
  /** Stands beside the search box. */
  aside?: ReactNode;
}

const FILTERS = [
  ['all', 'common.all'],
  ['favorites', 'stores.favorites'],
  ['open', 'stores.openNow'],
] as const;

export function FinderBar({ typed, onType, onFocus, filter, onFilter, aside }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-1">
      <View className="flex-row gap-2">
        <SearchBox className="flex-1 bg-surface" {...{ typed, onType, onFocus }} />
        {aside}
      </View>
      <View role="radiogroup" aria-label={t('stores.filter')} className="flex-row flex-wrap gap-x-2 pb-1">
        {FILTERS.map(([value, label]) => (
          <Chip key={value} label={t(label)} selected={filter === value} onPress={() => onFilter(value)} />
        ))}
      </View>
    </View>
  );
}
