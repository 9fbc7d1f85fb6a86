import { voucherStateAt } from '@loyalty/rules/voucher';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '@/components/molecules/OfflineBanner/OfflineBanner';
import { Loaded } from '@/components/organisms/Loaded/Loaded';
import { ScreenFrame } from '@/components/templates/ScreenFrame/ScreenFrame';
import { Button } from '@/components/ui/Button/Button';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useNow } from '@/src/hooks/useNow';
import { useVoucher } from '@/src/hooks/useVouchers';
import { useIsMember } from '@/src/state/session';
import type { ScreenProps } from '../routes';
import { VoucherFacts } from './VoucherFacts';

export function VoucherDetailScreen({ route }: ScreenProps<'VoucherDetail'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isMember = useIsMember();
  const now = useNow();
  const query = useVoucher(route.params.id);
  const isUsable = query.data && voucherStateAt(query.data, now) === 'usable';

  function startUsing(): void {
    if (!isMember) navigation.navigate('SignIn', { reason: 'voucher' });
  }

  return (
    <ScreenFrame
      footer={
        isUsable && (
          <>
            {!isOnline && <OfflineBanner message={t('vouchers.connect')} />}
            <Button large label={t('vouchers.use')} disabled={!isOnline} onPress={startUsing} />
          </>
        )
      }
    >
      <Loaded query={query}>{(voucher) => <VoucherFacts voucher={voucher} now={now} />}</Loaded>
    </ScreenFrame>
  );
}
