import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button/Button';
import { notify } from '@/src/state/toast';
import { notifyError } from './useCheckedForm';

export function ResendButton({ mailCode }: { mailCode: () => Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: mailCode,
    onSuccess: () => notify(t('account.resent')),
    onError: notifyError,
  });
  return (
    <Button variant="link" className="-mb-3" label={t('account.resend')} busy={isPending} onPress={mutate} />
  );
}
