import type { Call } from '@loyalty/contract/call';
import type { ReactNode } from 'react';
import type { Input } from '@/api/client';
import { useAction } from '@/api/hooks';
import { useCommonText } from '@/locales/common';
import { ConfirmDialog, type DialogProps } from '@/ui/Dialog';

interface Props<C extends Call> extends DialogProps {
  call: C;
  input: Input<C>;
  confirmLabel: string;
  /** The toast for success, where "Saved" would not fit. */
  done?: string;
}

/** Asks before a call that cannot be taken back, makes it, and closes when it has worked. */
export function ConfirmCall<C extends Call>({ call, input, done, ...dialog }: Props<C>): ReactNode {
  const t = useCommonText();
  const action = useAction(call, { showsError: true, done: done ?? t('saved'), onDone: dialog.onClose });
  return <ConfirmDialog {...dialog} danger action={action} onConfirm={() => action.mutate(input)} />;
}
