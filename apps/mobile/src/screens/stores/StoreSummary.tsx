import type { Store } from '@loyalty/contract/stores';
import { distanceKm, formatKm } from '@loyalty/rules/distance';
import type { Holidays } from '@loyalty/rules/hours/schedule';
import { colors } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/atoms/Card/Card';
import { Icon, type IconName } from '@/components/ui/Icon/Icon';
import { Text } from '@/components/ui/Text/Text';
import { Touchable } from '@/components/ui/Touchable/Touchable';
import { useFormat } from '@/lib/format';
import { dial, openDirections } from '@/lib/outsideLinks';
import { useFavorites } from '@/src/hooks/useFavorites';
import { usePosition } from '@/src/hooks/usePosition';
import { notifyFailure } from '@/src/state/toast';
import { statusWords } from './hoursWords';
import { regionName } from './regionName';
import { Star } from './Star';
import { StatusLine } from './StatusLine';

const TILE = 'min-w-20 grow items-center justify-center gap-1 rounded-button bg-accent-tint px-2 py-2.5';

function Caption({ text }: { text: string }): ReactNode {
  return <Text className="text-center text-xs font-semibold text-accent">{text}</Text>;
}

function Tile(props: { icon: IconName; label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable onPress={props.onPress} className={TILE}>
      <Icon name={props.icon} size={22} />
      <Caption text={props.label} />
    </Touchable>
  );
}

export function StoreSummary(props: { store: Store; holidays: Holidays; now: number }): ReactNode {
  const { store, holidays, now } = props;
  const { phone } = store;
  const wording = useTranslation();
  const { t } = wording;
  const { language } = useFormat();
  const { position } = usePosition();
  const { favorites } = useFavorites();
  const region = regionName(store.prefecture, language);
  const call = (): void => void (phone && dial(phone).catch(notifyFailure));
  return (
    <Card>
      <View className="gap-1">
        <Text variant="meta" className="font-semibold">
          {position
            ? `${region} · ${t('stores.away', { distance: formatKm(distanceKm(position, store)) })}`
            : region}
        </Text>
        <Text role="heading" variant="title">
          {store.name}
        </Text>
        <StatusLine {...statusWords(store, holidays, now, wording)} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Tile
          icon="navigation"
          label={t('stores.navigate')}
          onPress={() => void openDirections(store).catch(notifyFailure)}
        />
        {phone && <Tile icon="phone" label={t('stores.call')} onPress={call} />}
        <Star store={store} isFavorite={favorites.has(store.id)} className={TILE}>
          <Caption text={t('stores.favorite')} />
        </Star>
      </View>
      <View className="-mb-2">
        <View className="min-h-touch flex-row items-center gap-3 py-1">
          <Icon name="map-pin" size={18} color={colors.quiet} />
          <Text selectable variant="row" className="flex-1">
            {store.address}
          </Text>
        </View>
        {phone && (
          <Touchable
            aria-label={`${t('stores.phone')} ${phone}`}
            onPress={call}
            className="flex-row items-center gap-3 border-t border-divider"
          >
            <Icon name="phone" size={18} color={colors.quiet} />
            <Text variant="row" className="flex-1 font-semibold text-accent">
              {phone}
            </Text>
          </Touchable>
        )}
      </View>
    </Card>
  );
}
