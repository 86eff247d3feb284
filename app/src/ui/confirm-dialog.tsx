import { t } from '@home-saree/domain/text';
import type { ReactNode } from 'react';
import { Button } from './button';
import { Notice } from './notice';
import { Sheet } from './sheet';
import { Stack } from './stack';
import { Text } from './text';
import { useLayout } from './use-layout';

interface ConfirmDialogProps {
  open: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  /** The dialog stays open until its owner closes it, so that a failure can be shown in it. */
  onConfirm: () => void;
  destructive?: boolean;
  busy?: boolean;
  error?: string;
  disabledReason?: string | null;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { open, onClose, title, message, children, error, cancelLabel = t('ui.goBack') } = props;
  const { wide } = useLayout();
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={title}
      footer={
        <Stack gap="sm" style={wide && { flexDirection: 'row-reverse', flexWrap: 'wrap' }}>
          <Button
            label={props.confirmLabel}
            variant={props.destructive ? 'danger' : 'primary'}
            busy={props.busy}
            disabledReason={props.disabledReason}
            onPress={props.onConfirm}
          />
          <Button label={cancelLabel} variant="quiet" onPress={onClose} />
        </Stack>
      }
    >
      {message ? <Text>{message}</Text> : null}
      {children}
      {error ? <Notice tone="danger" message={error} /> : null}
    </Sheet>
  );
}
