import { voidReceipt } from '@loyalty/contract/office/tills';
import type { ReactNode } from 'react';
import { useCallForm } from '@/lib/useCallForm';
import { useTillsText } from '@/locales/tills';
import { TextField } from '@/ui/TextField';
import { FormDialog } from '../components/FormDialog';

export function VoidDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = useTillsText();
  const form = useCallForm(voidReceipt, {
    defaults: { code: '' },
    refusalFields: { NOT_RECOGNIZED: 'code', ALREADY_USED: 'code' },
    done: t('voided'),
    onDone: onClose,
  });
  return (
    <FormDialog title={t('void')} submitLabel={t('voidNow')} form={form} onClose={onClose}>
      <p className="mb-3 text-sm text-label">{t('voidLead')}</p>
      <TextField
        form={form}
        name="code"
        label={t('receiptCode')}
        inputMode="numeric"
        invalid={t('sixteenDigits')}
      />
    </FormDialog>
  );
}
