import type { RouteKey } from '@home-saree/domain/contract';
import { td } from '@home-saree/domain/text/desk';
import { useState, type ReactNode } from 'react';
import type { ApiInput } from '@/lib/api';
import { hasCode } from '@/lib/api-error';
import { useOfflineReason } from '@/lib/connection';
import { noToast, useAction } from '@/lib/use-action';
import { Button, type ButtonProps } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Field } from '@/ui/field';

interface StepProps<Key extends RouteKey> extends Pick<ButtonProps, 'label' | 'variant'> {
  route: Key;
  alsoRefetch?: string[];
}

/** A step that takes one tap. */
export function StepButton<Key extends RouteKey>({
  route,
  input,
  alsoRefetch,
  variant = 'secondary',
  label,
}: StepProps<Key> & { input: ApiInput<Key> }) {
  const action = useAction(route, { alsoRefetch });
  const disabledReason = useOfflineReason();
  return (
    <Button
      label={label}
      variant={variant}
      busy={action.isPending}
      disabledReason={disabledReason}
      onPress={() => action.mutate(input)}
    />
  );
}

interface StepDialogProps<Key extends RouteKey> extends StepProps<Key> {
  /** `confirmClash` is true once she has read of a stylist's clash and goes on. */
  input: (answers: { reason: string; confirmClash: boolean }) => ApiInput<Key>;
  message?: string;
  children?: ReactNode;
  reason?: 'required' | 'optional';
  destructive?: boolean;
  disabledReason?: string;
  onDone?: () => void;
}

/** A step that asks first. */
export function StepDialog<Key extends RouteKey>(props: StepDialogProps<Key>) {
  const { route, label, variant = 'secondary', alsoRefetch } = props;
  const [open, setOpen] = useState(false);
  const [reason, setReason] = useState('');
  const offline = useOfflineReason();
  const action = useAction(route, {
    alsoRefetch,
    onError: noToast,
    onSuccess() {
      setOpen(false);
      setReason('');
      props.onDone?.();
    },
  });
  // A clash is confirmed only for the very choice that it was named for.
  const isUnchanged =
    JSON.stringify(action.variables) === JSON.stringify(props.input({ reason, confirmClash: false }));
  const confirmClash = hasCode(action.error, 'stylist_clash') && isUnchanged;
  const needsReason = props.reason === 'required' && !reason.trim() ? td('records.needReason') : undefined;

  function show() {
    action.reset();
    setOpen(true);
  }
  return (
    <>
      <Button label={label} variant={variant} disabledReason={offline} onPress={show} />
      <ConfirmDialog
        open={open}
        onClose={() => setOpen(false)}
        title={label}
        message={props.message}
        confirmLabel={td(confirmClash ? 'records.confirmAnyway' : 'records.confirm')}
        destructive={props.destructive}
        busy={action.isPending}
        error={action.error?.message}
        disabledReason={offline ?? props.disabledReason ?? needsReason}
        onConfirm={() => action.mutate(props.input({ reason, confirmClash }))}
      >
        {props.children}
        {props.reason && (
          <Field label={td(`records.reason.${props.reason}`)} value={reason} onChangeText={setReason} />
        )}
      </ConfirmDialog>
    </>
  );
}
