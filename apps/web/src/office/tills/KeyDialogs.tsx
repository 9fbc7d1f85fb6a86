import { addTillKey, revokeTillKey, type TillKey } from '@loyalty/contract/office/tills';
import { Copy } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useCallForm } from '@/lib/useCallForm';
import { useTillsText } from '@/locales/tills';
import { Button } from '@/ui/Button';
import { Dialog, DialogButtons } from '@/ui/Dialog';
import { Field } from '@/ui/Field';
import { Notice } from '@/ui/Notice';
import { TextField } from '@/ui/TextField';
import { ConfirmCall } from '../components/ConfirmCall';
import { FormDialog } from '../components/FormDialog';
import { BranchField } from '../stores/BranchField';

function NewKey({ name, secret, onClose }: { name: string; secret: string; onClose: () => void }): ReactNode {
  const t = useTillsText();
  const [isCopied, setCopied] = useState(false);
  return (
    <Dialog title={name} onClose={onClose}>
      <Notice tone="amber">{t('shownOnce')}</Notice>
      <Field label={t('key')} hint={isCopied ? t('copied') : undefined}>
        {(control) => (
          <textarea
            {...control}
            readOnly
            rows={2}
            value={secret}
            className={`${control.className} resize-none break-all font-mono [field-sizing:content]`}
            onFocus={({ target }) => target.select()}
          />
        )}
      </Field>
      <DialogButtons>
        {/* A page served without TLS has no clipboard. The key is selected, ready for the keyboard. */}
        {isSecureContext && (
          <Button
            variant="outline"
            icon={Copy}
            onClick={() => navigator.clipboard.writeText(secret).then(() => setCopied(true))}
          >
            {t('copy')}
          </Button>
        )}
        <Button onClick={onClose}>{t('finish')}</Button>
      </DialogButtons>
    </Dialog>
  );
}

export function IssueDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = useTillsText();
  const [issued, setIssued] = useState<{ name: string; key: string } | null>(null);
  // An empty id is refused, so a key for all branches is never issued unasked.
  const form = useCallForm(addTillKey, { defaults: { name: '', storeId: '' }, onDone: setIssued });
  if (issued) return <NewKey name={issued.name} secret={issued.key} onClose={onClose} />;
  return (
    <FormDialog title={t('issue')} submitLabel={t('issueNow')} form={form} onClose={onClose}>
      <TextField form={form} name="name" label={t('name')} hint={t('nameHint')} />
      <BranchField
        form={form}
        name="storeId"
        label={t('branch')}
        hint={t('branchHint')}
        whole={t('allBranches')}
      />
    </FormDialog>
  );
}

export function RevokeDialog({ till, onClose }: { till: TillKey; onClose: () => void }): ReactNode {
  const t = useTillsText();
  return (
    <ConfirmCall
      call={revokeTillKey}
      input={{ params: till }}
      title={t('revokeTitle', { name: till.name })}
      confirmLabel={t('revokeNow')}
      onClose={onClose}
    >
      {t('revokeLead')}
    </ConfirmCall>
  );
}
