import type { Voucher } from '@loyalty/contract/vouchers';
import { ownTitle, voucherStateAt } from '@loyalty/rules/voucher';
import { daysLeft, expiresSoon, lastValidInstant } from '@loyalty/rules/wallet';
import { art, colors } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/atoms/Badge/Badge';
import { Text } from '@/components/ui/Text/Text';
import { useIsCramped } from '@/lib/cramped';
import { useFormat } from '@/lib/format';
import { Stub, stubWidth } from './Stub';

interface Props {
  voucher: Voucher;
  now: number;
  /** The colour behind the ticket, which shows through its notches. */
  ground?: string;
}

function Seal({ label, color }: { label: string; color: string }): ReactNode {
  return (
    <View
      className="rounded-skeleton border-2 p-px"
      style={{ borderColor: color, transform: [{ rotate: '-6deg' }] }}
    >
      <View className="rounded-[3px] border px-1.5 py-0.5" style={{ borderColor: color }}>
        <Text className="text-xs font-extrabold uppercase tracking-wider" style={{ color }}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function Ticket({ voucher, now, ground = colors.page }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isCramped = useIsCramped();
  const state = voucherStateAt(voucher, now);
  const isSpent = state !== 'usable';
  const days = daysLeft(voucher, now);
  const notch = { left: stubWidth(isCramped) - 8, backgroundColor: ground };
  return (
    <View className="overflow-hidden">
      <View className="min-h-[116px] flex-row overflow-hidden rounded-card bg-surface">
        <Stub yen={voucher.faceValueYen} isSpent={isSpent} isSlim={isCramped} />
        <View className="flex-1 justify-center gap-0.5 rounded-r-card border-y border-r border-border py-3 pl-4 pr-3">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text variant="meta" className="font-semibold">
              {t(`vouchers.${voucher.source}`)}
            </Text>
            {isSpent ? (
              <Seal label={t(`vouchers.${state}`)} color={state === 'used' ? art.vermilion : colors.quiet} />
            ) : (
              <Badge
                tone={expiresSoon(voucher, now) ? 'red' : 'green'}
                label={days ? t('vouchers.daysLeft', { count: days }) : t('vouchers.lastDay')}
              />
            )}
          </View>
          <Text variant="display" className={isSpent ? 'text-quiet' : 'text-accent'}>
            {format.yen(voucher.faceValueYen)}
          </Text>
          <Text variant="label">{ownTitle(voucher) ?? t('vouchers.kind')}</Text>
          {!isSpent && voucher.minSpendYen && (
            <Text variant="meta" className="font-semibold text-label">
              {t('vouchers.minSpend', { amount: format.yen(voucher.minSpendYen) })}
            </Text>
          )}
          <Text variant="meta">
            {voucher.usedAt
              ? t('vouchers.usedOn', { when: format.dateTime(voucher.usedAt) })
              : t('vouchers.until', { when: format.dateTime(lastValidInstant(voucher)) })}
          </Text>
          {voucher.usedStoreName && <Text variant="meta">{voucher.usedStoreName}</Text>}
        </View>
      </View>
      <View className="absolute -top-[8px] size-[16px] rounded-pill" style={notch} />
      <View className="absolute -bottom-[8px] size-[16px] rounded-pill" style={notch} />
    </View>
  );
}
