import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button/Button';
import { Dialog } from '@/components/ui/Dialog/Dialog';
import { Text } from '@/components/ui/Text/Text';

interface Props {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  destructive?: boolean;
  busy?: boolean;
  children?: ReactNode;
}

export function ConfirmDialog(props: Props): ReactNode {
  const { t } = useTranslation();
  const actions = (
    <>
      <Button
        variant="outline"
        className="grow"
        label={t('common.cancel')}
        onPress={props.onClose}
        disabled={props.busy}
      />
      <Button
        variant={props.destructive ? 'danger' : 'solid'}
        className="grow"
        label={props.confirmLabel}
        onPress={props.onConfirm}
        busy={props.busy}
      />
    </>
  );
  return (
    <Dialog isOpen={props.isOpen} onClose={props.onClose} title={props.title} actions={actions}>
      <Text variant="row" className="text-label">
        {props.message}
      </Text>
      {props.children}
    </Dialog>
  );
}
