import { vouchersIn } from '@loyalty/rules/wallet';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/atoms/Badge/Badge';
import { Card } from '@/components/atoms/Card/Card';
import { ListFrame } from '@/components/molecules/ListFrame/ListFrame';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { OfflineBanner } from '@/components/molecules/OfflineBanner/OfflineBanner';
import { WeekStamps } from '@/components/organisms/WeekStamps/WeekStamps';
import { ScreenFrame } from '@/components/templates/ScreenFrame/ScreenFrame';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useMe } from '@/src/hooks/useMe';
import { useNow } from '@/src/hooks/useNow';
import { useRefresh } from '@/src/hooks/useRefresh';
import { useSpinWeek } from '@/src/hooks/useRoulette';
import { useVouchers } from '@/src/hooks/useVouchers';
import { useIsMember } from '@/src/state/session';
import { StalePointsNotice } from '../points/StalePointsNotice';
import { SpinButton } from '../roulette/SpinButton';
import { ExpiryNotice } from './ExpiryNotice';
import { LatestNews } from './LatestNews';
import { PointsCard } from './PointsCard';
import { QuestBadges } from './QuestBadges';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refresh = useRefresh();
  const isOnline = useIsOnline();
  const isMember = useIsMember();
  const now = useNow();
  const week = useSpinWeek();
  const me = useMe().data;
  const vouchers = useVouchers().query.data;
  const usable = vouchersIn('usable', vouchers ?? [], now);
  const hasSpun = week.todaysSpin !== undefined;
  // A guest who has never been online has nothing yet.
  const balance = me?.pointBalance ?? (isOnline || isMember ? undefined : 0);

  return (
    <ScreenFrame
      {...refresh}
      banner={
        isOnline ? (
          <StalePointsNotice />
        ) : (
          <OfflineBanner message={hasSpun ? undefined : t('roulette.connect')} />
        )
      }
    >
      <PointsCard balance={balance} member={isMember ? me?.member : null} hasSpun={hasSpun} />
      <Card
        icon="sun"
        title={t('roulette.title')}
        aside={
          week.streak > 1 && (
            <Badge tone="amber" icon="zap" label={t('roulette.streak', { count: week.streak })} />
          )
        }
      >
        <WeekStamps week={week} />
        <SpinButton
          label={t('roulette.open')}
          isUsed={hasSpun}
          onPress={() => navigation.navigate('Roulette')}
        />
      </Card>
      <ExpiryNotice usable={usable} now={now} />
      <ListFrame>
        <ListRow
          icon="flag"
          title={t('home.quests')}
          trailing={me && <QuestBadges activeCount={me.activeQuestCount} now={now} />}
          onPress={() => navigation.navigate('Quests')}
        />
        <ListRow
          icon="tag"
          title={t('home.usableVouchers')}
          trailing={
            vouchers && (
              <Badge
                tone={usable.length ? 'green' : undefined}
                label={t('home.voucherCount', { count: usable.length })}
              />
            )
          }
          onPress={() => navigation.navigate('Tabs', { screen: 'Vouchers' })}
        />
      </ListFrame>
      <LatestNews />
    </ScreenFrame>
  );
}
