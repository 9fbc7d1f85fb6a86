import { colors } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/atoms/IconButton/IconButton';
import { Input } from '@/components/ui/Input/Input';

const MAX_LENGTH = 100;

interface Props {
  typed: string;
  onType: (typed: string) => void;
  onFocus?: () => void;
  className: string;
}

/** For finding a branch. */
export function SearchBox({ typed, onType, ...input }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Input
      label={t('stores.search')}
      placeholder={t('stores.search')}
      icon="search"
      value={typed}
      onChangeText={onType}
      maxLength={MAX_LENGTH}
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
      {...input}
    />
  );
}
