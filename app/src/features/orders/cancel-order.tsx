import type { Order } from '@home-saree/domain/contract';
import { formatRupees } from '@home-saree/domain/rules/money';
import { whyOrderRefuses } from '@home-saree/domain/rules/order-status';
import { t } from '@home-saree/domain/text';
import { useState } from 'react';
import { unpaidWords } from '@/features/records';
import { useNow } from '@/lib/clock';
import { useOfflineReason } from '@/lib/connection';
import { noToast, useAction } from '@/lib/use-action';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';

export function CancelOrder({ order }: { order: Order }) {
  const [asking, setAsking] = useState(false);
  const offline = useOfflineReason();
  const refusal = whyOrderRefuses(order, 'cancel', useNow());
  const cancel = useAction('POST /orders/:id/cancel', {
    onSuccess: () => setAsking(false),
    onError: noToast,
  });
  const disabledReason = refusal ? t(`refusals.${refusal}`) : offline;
  const amount = formatRupees(order.totalPaise);
  return (
    <>
      <Button
        label={t('orders.cancel.action')}
        variant="secondary"
        disabledReason={disabledReason}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        open={asking}
        onClose={() => setAsking(false)}
        title={t('orders.cancel.title', { number: order.number })}
        message={
          order.status === 'awaiting_payment' ? unpaidWords(order) : t('orders.cancel.refund', { amount })
        }
        confirmLabel={t('orders.cancel.confirm')}
        cancelLabel={t('orders.cancel.keep')}
        destructive
        busy={cancel.isPending}
        error={cancel.error?.message}
        disabledReason={disabledReason}
        onConfirm={() => cancel.mutate({ params: { id: order.id } })}
      />
    </>
  );
}
