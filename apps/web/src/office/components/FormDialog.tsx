import type { ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import type { CallForm } from '@/lib/useCallForm';
import { useCommonText } from '@/locales/common';
import { Button } from '@/ui/Button';
import { Dialog, DialogButtons, type DialogProps } from '@/ui/Dialog';
import { ErrorNotice } from '@/ui/Notice';

interface Props<V extends FieldValues> extends DialogProps {
  form: CallForm<V>;
  submitLabel?: string;
  /** Holds the save back, as while a file is on its way. */
  waiting?: boolean;
}

export function FormDialog<V extends FieldValues>({
  form,
  submitLabel,
  waiting,
  onClose,
  children,
  ...dialog
}: Props<V>): ReactNode {
  const t = useCommonText();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const close = (): void => {
    if (!isDirty || confirm(t('discard'))) onClose();
  };
  return (
    <Dialog {...dialog} onClose={close}>
      <form noValidate onSubmit={form.submit} className="flex flex-col gap-1">
        {children}
        <ErrorNotice error={form.failure} />
        <DialogButtons>
          <Button variant="outline" onClick={close}>
            {t('cancel')}
          </Button>
          <Button type="submit" busy={isSubmitting || waiting}>
            {submitLabel ?? t('save')}
          </Button>
        </DialogButtons>
      </form>
    </Dialog>
  );
}
