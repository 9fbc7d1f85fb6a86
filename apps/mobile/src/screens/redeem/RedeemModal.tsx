import type { Store } from '@loyalty/contract/stores';
import type { Voucher } from '@loyalty/contract/vouchers';
import { lockLeftMs } from '@loyalty/rules/redemption';
import { useState, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Toast } from '@/components/molecules/Toast/Toast';
import { Button } from '@/components/ui/Button/Button';
import { useMe } from '@/src/hooks/useMe';
import { useNow } from '@/src/hooks/useNow';
import type { Redemption } from '@/src/hooks/useRedemption';
import { useToast } from '@/src/state/toast';
import { BranchStep } from './BranchStep';
import { LockedStep, UnsureStep } from './HeldSteps';
import { Sheet } from './Sheet';
import { StaffStep } from './StaffStep';
import { Stamp } from './Stamp';

interface Props {
  voucher: Voucher;
  redemption: Redemption;
  onClose: () => void;
}

/** The sheet, and then the stamp. They share one modal, since iOS cannot present one while another leaves. */
export function RedeemModal({ voucher, redemption, onClose }: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const { toast } = useToast();
  const now = useNow(1000);
  const lockedForMs = lockLeftMs(useMe().data?.pinLockedUntil, now);
  const [branch, setBranch] = useState<Store | null>(null);
  const [isHandedOver, setIsHandedOver] = useState(false);
  // A visitor's phone is in English, and the staff who take it read Japanese.
  const [japanese] = useState(() => i18n.cloneInstance({ lng: 'ja', initAsync: false }));
  const [isInJapanese, setIsInJapanese] = useState(false);
  const { verdict, isPending, dismiss } = redemption;
  // A refetch may show the voucher as used before it is known which phone used it.
  const isUndecided = isPending || verdict?.kind === 'unsure';

  const languageSwitch = i18n.language !== 'ja' && (
    <Button
      variant="link"
      label={isInJapanese ? 'English' : '日本語'}
      onPress={() => setIsInJapanese(!isInJapanese)}
    />
  );

  function handOver(chosen: Store): void {
    dismiss();
    setBranch(chosen);
    setIsHandedOver(true);
  }

  function takeBack(): void {
    setIsHandedOver(false);
    setIsInJapanese(false);
  }

  function step(): ReactNode {
    if (verdict?.kind === 'unsure') return <UnsureStep />;
    if (lockedForMs > 0)
      return <LockedStep leftMs={lockedForMs} afterWrongPin={verdict?.kind === 'wrongPin'} />;
    if (!branch || !isHandedOver) return <BranchStep initial={branch} onHandOver={handOver} />;
    return <StaffStep {...{ voucher, branch, redemption, languageSwitch }} onBack={takeBack} />;
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('vouchers.use')}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <GestureHandlerRootView style={{ flex: 1 }}>
          <I18nextProvider i18n={isInJapanese ? japanese : i18n}>
            {voucher.usedAt && !isUndecided ? (
              <Stamp {...{ voucher, verdict, now, languageSwitch, onClose }} usedAt={voucher.usedAt} />
            ) : (
              <Sheet onClose={onClose}>{step()}</Sheet>
            )}
          </I18nextProvider>
          {/* The app's own toast lies under a modal. */}
          {toast && <Toast {...toast} />}
        </GestureHandlerRootView>
      </SafeAreaProvider>
    </Modal>
  );
}
