import { voucherStateAt } from '@loyalty/rules/voucher';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '@/api/Refusal';
import { Notice } from '@/components/atoms/Notice/Notice';
import { OfflineBanner } from '@/components/molecules/OfflineBanner/OfflineBanner';
import { Loaded } from '@/components/organisms/Loaded/Loaded';
import { ScreenFrame } from '@/components/templates/ScreenFrame/ScreenFrame';
import { Button } from '@/components/ui/Button/Button';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useNow } from '@/src/hooks/useNow';
import { useRedemption } from '@/src/hooks/useRedemption';
import { useVoucher } from '@/src/hooks/useVouchers';
import { useIsMember } from '@/src/state/session';
import { DeadLink } from '../DeadLink';
import { RedeemModal } from '../redeem/RedeemModal';
import type { ScreenProps } from '../routes';
import { VoucherFacts } from './VoucherFacts';

function VoucherDetail({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isMember = useIsMember();
  const now = useNow();
  const query = useVoucher(id);
  const redemption = useRedemption(id);
  const [isOpen, setIsOpen] = useState(false);

  const voucher = query.data;
  const state = voucher && voucherStateAt(voucher, now);
  const kind = redemption.verdict?.kind;
  // An answer that comes after the sheet was closed, or after a restart, still brings up the stamp.
  const showsModal = state === 'used' ? isOpen || kind?.startsWith('used') : state === 'usable' && isOpen;

  function open(): void {
    if (isMember) setIsOpen(true);
    else navigation.navigate('SignIn', { reason: 'voucher' });
  }

  function close(): void {
    setIsOpen(false);
    redemption.dismiss();
  }

  if (isRefusal(query.error, 'NOT_FOUND', 'INVALID_INPUT')) {
    return (
      <ScreenFrame>
        <DeadLink message={t('vouchers.notYours')} tab="Vouchers" label={t('vouchers.seeAll')} />
      </ScreenFrame>
    );
  }

  const footer = {
    usable: (
      <>
        {!isOpen && kind === 'unsure' && <Notice icon="clock" message={t('redeem.unsure')} />}
        {!isOpen && kind === 'stillUsable' && <Notice message={t('redeem.notUsed')} />}
        <Button large label={t('vouchers.use')} disabled={!isOnline} onPress={open} />
      </>
    ),
    used: <Button large variant="outline" label={t('redeem.showStamp')} onPress={open} />,
    expired: null,
  };

  return (
    <ScreenFrame
      banner={!isOnline && state === 'usable' && <OfflineBanner message={t('vouchers.connect')} />}
      footer={state && footer[state]}
    >
      <Loaded query={query}>{(loaded) => <VoucherFacts voucher={loaded} now={now} />}</Loaded>
      {voucher && showsModal && <RedeemModal voucher={voucher} redemption={redemption} onClose={close} />}
    </ScreenFrame>
  );
}

/** A link can bring another voucher to this screen, and nothing of the last one may carry over. */
export function VoucherDetailScreen({ route }: ScreenProps<'VoucherDetail'>): ReactNode {
  return <VoucherDetail key={route.params.id} id={route.params.id} />;
}
