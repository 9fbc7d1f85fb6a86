import { receiptCode, type ScanOutcome } from '@loyalty/contract/receipts';
import { groupedCode, RECEIPT_CODE_DIGITS, RECEIPT_VALID_DAYS } from '@loyalty/rules/receipt';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Refusal } from '@/api/Refusal';
import { Card } from '@/components/atoms/Card/Card';
import { Field } from '@/components/molecules/Field/Field';
import { OfflineBanner } from '@/components/molecules/OfflineBanner/OfflineBanner';
import { ScreenFrame } from '@/components/templates/ScreenFrame/ScreenFrame';
import { Button } from '@/components/ui/Button/Button';
import { announce } from '@/lib/announce';
import { camera } from '@/lib/camera';
import { haptics } from '@/lib/haptics';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useAddReceipt } from '@/src/hooks/useReceipts';
import { ReceiptGuide } from './ReceiptGuide';
import { Viewfinder } from './Viewfinder';

const RULES = { digits: RECEIPT_CODE_DIGITS, days: RECEIPT_VALID_DAYS };

type RefusedAs = 'NOT_RECOGNIZED' | 'ALREADY_USED' | 'TOO_OLD' | 'RATE_LIMITED';

/** A scanned code goes into the field and is sent from there, so it is kept if sending fails. */
export function ReceiptForm({ onAdded }: { onAdded: (outcome: ScanOutcome) => void }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { add, isPending } = useAddReceipt();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const [isScanning, setIsScanning] = useState(true);

  function refuse(message: string): void {
    setError(message);
    announce(message);
    haptics.error();
  }

  const reasonOf = ({ code, minutesToWait }: Refusal): string =>
    t(`rank.${code as RefusedAs}`, { ...RULES, minutes: minutesToWait });

  async function submit(text: string): Promise<void> {
    const { data: code } = receiptCode.safeParse(text);
    if (!code) return refuse(t('rank.codeInvalid', RULES));
    setTyped(groupedCode(code));
    setError(undefined);
    setIsScanning(false);
    if (!isOnline) return;
    const outcome = await add(code);
    if (outcome.status === 'done') onAdded(outcome.result);
    if (outcome.status === 'refused') refuse(reasonOf(outcome.refusal));
  }

  function scanAgain(): void {
    Keyboard.dismiss();
    setError(undefined);
    setIsScanning(true);
  }

  return (
    <ScreenFrame banner={!isOnline && <OfflineBanner message={t('rank.connect')} />}>
      {!camera && <ReceiptGuide />}
      {camera && isScanning && <Viewfinder camera={camera} onCode={(code) => void submit(code)} />}
      {camera && !isScanning && (
        <Button
          variant="outline"
          icon="camera"
          label={t('rank.useCamera')}
          disabled={isPending}
          onPress={scanAgain}
        />
      )}
      <Card>
        <Field
          label={t('rank.code')}
          hint={t('rank.codeHint', RULES)}
          error={error}
          value={typed}
          placeholder={groupedCode('0'.repeat(RECEIPT_CODE_DIGITS))}
          // All sixteen digits stay in view, to be checked against the paper.
          maxFontSizeMultiplier={1.3}
          inputMode="numeric"
          autoComplete="off"
          returnKeyType="done"
          // Closing the camera lifts the field clear of the keyboard.
          onFocus={() => setIsScanning(false)}
          onChangeText={(text) => {
            setTyped(text);
            setError(undefined);
          }}
          onSubmitEditing={() => void submit(typed)}
        />
        <Button
          large
          label={t('rank.add')}
          busy={isPending}
          disabled={!isOnline}
          onPress={() => void submit(typed)}
        />
      </Card>
    </ScreenFrame>
  );
}
