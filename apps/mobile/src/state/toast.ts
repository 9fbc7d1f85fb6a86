import { t } from 'i18next';
import { create } from 'zustand';
import { announce } from '@/lib/announce';

type ToastKind = 'success' | 'error' | 'info';

const SHOWN_MS = 4000;
let timer: ReturnType<typeof setTimeout> | undefined;

export const useToast = create<{ toast: { message: string; kind: ToastKind } | null }>(() => ({
  toast: null,
}));

export function dismissToast(): void {
  clearTimeout(timer);
  useToast.setState({ toast: null });
}

export function notify(message: string, kind: ToastKind = 'success'): void {
  clearTimeout(timer);
  timer = setTimeout(dismissToast, SHOWN_MS);
  useToast.setState({ toast: { message, kind } });
  announce(message);
}

export const notifyFailure = (): void => notify(t('common.failed'), 'error');
