import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/atoms/Notice/Notice';
import { OfflineBanner } from '@/components/molecules/OfflineBanner/OfflineBanner';
import { Loaded } from '@/components/organisms/Loaded/Loaded';
import { ScreenFrame } from '@/components/templates/ScreenFrame/ScreenFrame';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useNow } from '@/src/hooks/useNow';
import { useRefresh } from '@/src/hooks/useRefresh';
import { useStores } from '@/src/hooks/useStores';
import { DeadLink } from '../DeadLink';
import type { ScreenProps } from '../routes';
import { HoursCards } from './HoursCards';
import { ReserveButton } from './ReserveButton';
import { StoreSummary } from './StoreSummary';

export function StoreDetailScreen({ route }: ScreenProps<'StoreDetail'>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const refresh = useRefresh();
  const now = useNow();
  const { data, isFetching, isError, isPaused, refetch } = useStores();
  const store = data?.stores.find(({ id }) => id === route.params.id);

  if (data && store) {
    return (
      <ScreenFrame
        {...refresh}
        banner={!isOnline && <OfflineBanner />}
        footer={<ReserveButton store={store} />}
      >
        <StoreSummary store={store} holidays={data.holidays} now={now} />
        {store.note && <Notice message={store.note} />}
        <HoursCards store={store} holidays={data.holidays} now={now} />
      </ScreenFrame>
    );
  }

  // A link may name a branch that is newer than the saved list, so only a fresh list can say it is gone.
  const freshData = isFetching || isError || isPaused ? undefined : data;
  return (
    <ScreenFrame {...refresh}>
      <Loaded query={{ data: freshData, isError, isPaused, refetch }}>
        {() => <DeadLink message={t('stores.gone')} tab="Stores" label={t('stores.showAll')} />}
      </Loaded>
    </ScreenFrame>
  );
}
