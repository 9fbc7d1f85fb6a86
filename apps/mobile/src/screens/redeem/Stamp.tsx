import type { Voucher } from '@loyalty/contract/vouchers';
import { jst } from '@loyalty/rules/jst';
import { liveStampLeftMs } from '@loyalty/rules/redemption';
import { art, colors } from '@loyalty/theme/tokens';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LabelledValue } from '@/components/atoms/LabelledValue/LabelledValue';
import { Button } from '@/components/ui/Button/Button';
import { BarText, Text } from '@/components/ui/Text/Text';
import { announce } from '@/lib/announce';
import { isWeb } from '@/lib/env';
import { useFormat } from '@/lib/format';
import { haptics } from '@/lib/haptics';
import type { Verdict } from '@/src/hooks/useRedemption';
import { useOwnStamp } from '@/src/state/stamp';
import { Hanko } from './Hanko';

interface Props {
  voucher: Voucher;
  usedAt: string;
  verdict: Verdict | null;
  now: number;
  languageSwitch: ReactNode;
  onClose: () => void;
}

function RunningClock({ now }: { now: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="items-center rounded-card bg-red-fill px-3 py-1.5">
      <View className="flex-row flex-wrap items-center justify-center gap-x-3">
        <Text variant="label" className="text-red-ink">
          {t('redeem.timeNow')}
        </Text>
        <Text
          role="timer"
          variant="display"
          className="text-red-ink"
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {jst(now).format('HH:mm:ss')}
        </Text>
      </View>
      <Text variant="meta" className="text-center text-red-ink">
        {t('redeem.liveHint')}
      </Text>
    </View>
  );
}

/** Red, with a running clock, for two minutes on the phone that used the voucher. Grey and still otherwise. */
export function Stamp({ voucher, usedAt, verdict, now, languageSwitch, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isOurs = useOwnStamp().voucherId === voucher.id;
  const isLive = isOurs && liveStampLeftMs(usedAt, now) > 0;

  const pastTitle = verdict?.kind === 'usedElsewhere' ? 'redeem.usedElsewhere' : 'redeem.usedEarlier';
  const pastNote = verdict?.kind === 'usedAfterAll' ? 'redeem.wentThrough' : 'redeem.notANewUse';
  const title = t(isLive ? 'redeem.used' : pastTitle);
  const value = format.yen(voucher.faceValueYen);
  const spoken = [title, value, voucher.usedStoreName, format.time(usedAt)].join(', ');
  useEffect(() => announce(spoken), [spoken]);
  useEffect(() => {
    if (isLive) haptics.success();
  }, [isLive]);

  return (
    <View className="flex-1 bg-surface" style={{ paddingTop: top, paddingBottom: bottom }}>
      <ScrollView
        tabIndex={isWeb ? 0 : undefined}
        contentContainerClassName="w-full max-w-[440px] grow justify-evenly gap-2 self-center px-4 py-2"
      >
        <View className="items-center gap-1">
          <Hanko
            {...{ usedAt, isLive }}
            size={Math.min(290, Math.max(130, (height - top - bottom - 350) * 0.64))}
            ink={isLive ? art.vermilion : colors.quiet}
          />
          <Text
            role="heading"
            variant="title"
            className={`text-center ${isLive ? 'text-red-ink' : 'text-label'}`}
          >
            {title}
          </Text>
          <Text
            maxFontSizeMultiplier={1.2}
            className={`text-5xl font-extrabold leading-tight ${isLive ? 'text-strong' : 'text-quiet'}`}
          >
            {value}
          </Text>
          {isLive && (
            <Text variant="label" className="text-center">
              {t('redeem.takeOff')}
            </Text>
          )}
        </View>
        {isLive ? (
          <RunningClock now={now} />
        ) : (
          <Text variant="value" className="rounded-card bg-tile p-4 text-center">
            {t(pastNote)}
          </Text>
        )}
        <View className="gap-1.5 px-1">
          <LabelledValue label={t('vouchers.usedStore')} value={voucher.usedStoreName ?? ''} />
          <LabelledValue label={t('vouchers.usedAt')} value={format.dateTime(usedAt)} />
          <View className="flex-row flex-wrap items-center justify-between gap-x-4">
            <Text variant="quiet">{t('vouchers.confirmation')}</Text>
            <Text variant="heading" className="tracking-widest">
              {voucher.confirmationNumber}
            </Text>
          </View>
        </View>
      </ScrollView>
      <View className="w-full max-w-[440px] flex-row gap-2 self-center px-4 pb-3 pt-1">
        <BarText>
          {languageSwitch}
          <Button large variant="outline" className="flex-1" label={t('redeem.done')} onPress={onClose} />
        </BarText>
      </View>
    </View>
  );
}
