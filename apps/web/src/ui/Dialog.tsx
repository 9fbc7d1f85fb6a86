import { X } from 'lucide-react';
import { type ReactNode, useId, useLayoutEffect, useRef } from 'react';
import { useCommonText } from '@/locales/common';
import { Button } from './Button';
import { ErrorNotice } from './Notice';

export interface DialogProps {
  title: string;
  onClose: () => void;
  wide?: boolean;
  children: ReactNode;
}

/**
 * Open for as long as it is rendered. The browser's own dialog holds the focus and gives it back.
 * Without `onClose` it cannot be dismissed, and hides the page.
 */
export function Dialog({
  title,
  onClose,
  wide,
  children,
}: Omit<DialogProps, 'onClose'> & Partial<DialogProps>): ReactNode {
  const t = useCommonText();
  const titleId = useId();
  const ref = useRef<HTMLDialogElement>(null);
  useLayoutEffect(() => {
    const dialog = ref.current;
    dialog?.showModal();
    dialog?.querySelector<HTMLElement>('input:not([readonly]), select, textarea')?.focus();
    return () => dialog?.close();
  }, []);

  return (
    <dialog
      ref={ref}
      aria-labelledby={titleId}
      onCancel={(event) => {
        // A file picker inside the dialog, or a dialog above it, sends a `cancel` of its own.
        if (event.target !== event.currentTarget) return;
        event.preventDefault();
        onClose?.();
      }}
      // A second Escape closes a dialog whatever the page says, so it is opened again.
      onClose={({ currentTarget }) =>
        currentTarget.isConnected && !currentTarget.open && currentTarget.showModal()
      }
      className={`w-[calc(100%-24px)] whitespace-normal rounded-dialog bg-surface text-left text-strong ${onClose ? 'backdrop:bg-shade/50' : 'backdrop:bg-page'} ${wide ? 'max-w-3xl' : 'max-w-md'}`}
    >
      <div className="flex flex-col gap-3 p-5 pt-3">
        <div className="flex min-h-touch items-center justify-between gap-2">
          <h2 id={titleId} className="min-w-0 text-[min(1.125rem,9vw)] font-bold">
            {title}
          </h2>
          {onClose && (
            <Button
              variant="plain"
              icon={X}
              aria-label={t('close')}
              className="-mr-3 shrink-0 self-start"
              onClick={onClose}
            />
          )}
        </div>
        {children}
      </div>
    </dialog>
  );
}

export function DialogButtons({ children }: { children: ReactNode }): ReactNode {
  return <div className="mt-1 flex flex-wrap justify-end gap-2 max-sm:*:grow">{children}</div>;
}

interface ConfirmProps extends DialogProps {
  confirmLabel: string;
  /** For where "Cancel" would be misread. */
  keepLabel?: string;
  danger?: boolean;
  /** From `useAction(call, { showsError: true })`. */
  action: { isPending: boolean; error: unknown };
  onConfirm: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  keepLabel,
  danger,
  action,
  onConfirm,
  children,
  ...dialog
}: ConfirmProps): ReactNode {
  const t = useCommonText();
  return (
    <Dialog {...dialog}>
      <div className="text-sm text-label">{children}</div>
      <ErrorNotice error={action.error} />
      <DialogButtons>
        <Button variant="outline" onClick={dialog.onClose}>
          {keepLabel ?? t('cancel')}
        </Button>
        <Button variant={danger ? 'danger' : 'solid'} busy={action.isPending} onClick={onConfirm}>
          {confirmLabel}
        </Button>
      </DialogButtons>
    </Dialog>
  );
}
