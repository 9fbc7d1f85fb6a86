import { art, colors } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Touchable } from '@/components/ui/Touchable/Touchable';
import { haptics } from '@/lib/haptics';
import { setFavorite } from '@/src/hooks/useFavorites';

interface Props {
  store: { id: string; name: string };
  isFavorite: boolean;
  className: string;
  /** A caption. */
  children?: ReactNode;
}

// Drawn here because the icon set has no filled star.
const OUTLINE = 'M12 2.5l2.9 6.2 6.6.8-4.9 4.6 1.3 6.7-5.9-3.3-5.9 3.3 1.3-6.7-4.9-4.6 6.6-.8z';

export function Star({ store, isFavorite, className, children }: Props): ReactNode {
  const { t } = useTranslation();

  function toggle(): void {
    haptics.tap();
    setFavorite(store.id, !isFavorite);
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isFavorite}
      aria-label={t('stores.star', { name: store.name })}
      onPress={toggle}
      className={className}
    >
      <View aria-hidden>
        <Svg width={22} height={22} viewBox="0 0 24 24">
          <Path
            d={OUTLINE}
            fill={isFavorite ? art.gold : 'none'}
            stroke={isFavorite ? art.goldDeep : children ? colors.accent.DEFAULT : colors.quiet}
            strokeWidth={1.8}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      {children}
    </Touchable>
  );
}
