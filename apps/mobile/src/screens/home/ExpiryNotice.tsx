import type { Voucher } from '@loyalty/contract/vouchers';
import { expiresSoon, lastValidInstant } from '@loyalty/rules/wallet';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/atoms/Notice/Notice';
import { useFormat } from '@/lib/format';

/** `usable` comes soonest expiry first. */
export function ExpiryNotice({ usable, now }: { usable: Voucher[]; now: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const expiring = usable.filter((voucher) => expiresSoon(voucher, now));
  const [first] = expiring;
  if (!first) return null;
  const end = lastValidInstant(first);
  return (
    <Notice
      tone="red"
      icon="clock"
      message={t(expiring.length > 1 ? 'home.expiringMany' : 'home.expiringOne', {
        count: expiring.length,
        value: format.yen(first.faceValueYen),
        when: `${format.day(end)} ${format.time(end)}`,
      })}
      onPress={() => navigation.navigate('VoucherDetail', { id: first.id })}
    />
  );
}
