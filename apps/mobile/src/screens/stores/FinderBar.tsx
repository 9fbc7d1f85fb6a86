import { colors } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/atoms/Chip/Chip';
import { IconButton } from '@/components/atoms/IconButton/IconButton';
import { Input } from '@/components/ui/Input/Input';
import type { StoreFilter } from './listRows';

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

const MAX_SEARCH_LENGTH = 100;

export function FinderBar({ typed, onType, onFocus, filter, onFilter, aside }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-1">
      <View className="flex-row gap-2">
        <Input
          label={t('stores.search')}
          placeholder={t('stores.search')}
          icon="search"
          className="flex-1 bg-surface"
          value={typed}
          onChangeText={onType}
          onFocus={onFocus}
          maxLength={MAX_SEARCH_LENGTH}
          enterKeyHint="search"
          autoCapitalize="none"
          autoComplete="off"
          trailing={
            typed !== '' && (
              <IconButton
                icon="x"
                color={colors.quiet}
                label={t('stores.clearSearch')}
                onPress={() => onType('')}
              />
            )
          }
        />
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
