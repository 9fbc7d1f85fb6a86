import type { DrawOutcome } from '@loyalty/contract/draw';
import { DRAW_COST } from '@loyalty/rules/draw';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Notice } from '@/components/atoms/Notice/Notice';
import { ListFrame } from '@/components/molecules/ListFrame/ListFrame';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { OfflineBanner } from '@/components/molecules/OfflineBanner/OfflineBanner';
import { SkeletonRows } from '@/components/molecules/SkeletonRows/SkeletonRows';
import { Loaded } from '@/components/organisms/Loaded/Loaded';
import { ScreenFrame } from '@/components/templates/ScreenFrame/ScreenFrame';
import { Button } from '@/components/ui/Button/Button';
import { Skeleton } from '@/components/ui/Skeleton/Skeleton';
import { haptics } from '@/lib/haptics';
import { wantsShow } from '@/lib/motion';
import { useDrawTable, usePlay } from '@/src/hooks/useDraw';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useMe } from '@/src/hooks/useMe';
import { useRefresh } from '@/src/hooks/useRefresh';
import { StalePointsNotice } from '../points/StalePointsNotice';
import { DrawBanner } from './DrawBanner';
import { PrizeList } from './PrizeList';
import { Reveal } from './Reveal';
import { Shortfall } from './Shortfall';

export function DrawScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refresh = useRefresh();
  const isOnline = useIsOnline();
  const table = useDrawTable();
  const balance = useMe().data?.pointBalance;
  const { play, isPending, isUnanswered } = usePlay();
  const [shown, setShown] = useState<{ outcome: DrawOutcome; withShow: boolean } | null>(null);

  const cost = table.data?.cost ?? DRAW_COST;
  const missing = balance === undefined ? 0 : Math.max(0, cost - balance);
  const canPlay = isOnline && table.data?.paused === false && balance !== undefined && missing === 0;
  const price = `${cost} ${t('common.pointUnit')}`;

  async function start(): Promise<void> {
    haptics.tap();
    const [outcome, withShow] = await Promise.all([play(), wantsShow()]);
    setShown(outcome && { outcome, withShow });
  }

  function viewVoucher(id: string): void {
    setShown(null);
    navigation.navigate('VoucherDetail', { id });
  }

  const footer = isUnanswered ? (
    <>
      <Notice message={t('draw.unanswered')} />
      <Button large label={t('draw.finish')} disabled={!isOnline} onPress={start} />
    </>
  ) : (
    <>
      {table.data?.paused && <Notice icon="pause-circle" message={t('draw.paused')} />}
      {missing > 0 && <Shortfall missing={missing} />}
      <Button
        large
        label={t('draw.play')}
        cost={price}
        disabled={!canPlay}
        busy={isPending}
        onPress={start}
      />
    </>
  );

  return (
    <ScreenFrame
      {...refresh}
      banner={isOnline ? table.data && <StalePointsNotice /> : <OfflineBanner message={t('draw.connect')} />}
      footer={footer}
    >
      <Loaded
        query={table}
        skeleton={
          <>
            <Skeleton className="h-56 rounded-dialog" />
            <SkeletonRows />
          </>
        }
      >
        {(data) => (
          <>
            <DrawBanner table={data} balance={balance} />
            <PrizeList tiers={data.tiers} />
          </>
        )}
      </Loaded>
      <ListFrame>
        <ListRow icon="file-text" title={t('draw.rules')} onPress={() => navigation.navigate('DrawRules')} />
      </ListFrame>
      {shown && (
        <Modal
          aria-label={t('common.tabDraw')}
          statusBarTranslucent
          navigationBarTranslucent
          onRequestClose={() => setShown(null)}
        >
          {/* It covers the tab bar, so it measures the safe area for itself. */}
          <SafeAreaProvider>
            <Reveal key={shown.outcome.voucher.id} {...shown}>
              <Button
                large
                label={t('draw.viewVoucher')}
                onPress={() => viewVoucher(shown.outcome.voucher.id)}
              />
              <View className="flex-row flex-wrap gap-2">
                <Button
                  variant="outline"
                  className="grow"
                  label={t('common.close')}
                  onPress={() => setShown(null)}
                />
                {(canPlay || isPending) && (
                  <Button
                    variant="outline"
                    className="grow"
                    label={t('draw.again')}
                    cost={price}
                    busy={isPending}
                    onPress={start}
                  />
                )}
              </View>
            </Reveal>
          </SafeAreaProvider>
        </Modal>
      )}
    </ScreenFrame>
  );
}
