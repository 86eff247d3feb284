import { formatRupees } from '@home-saree/domain/rules/money';
import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { formatSlot, t } from '@home-saree/domain/text';
import { Redirect, router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { OrderLines } from '@/features/records';
import { askToNotify } from '@/platform/notify';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { TempleBorder } from '@/ui/temple-border';
import { usePayable, type Payable } from './use-payable';

function Confirmed({ payable: { owner, record, amountPaise } }: { payable: Payable }) {
  // Now she has something to be told about, so the question makes sense.
  useEffect(() => void askToNotify(), []);
  const values = { amount: formatRupees(amountPaise), slot: record.slot ? formatSlot(record.slot) : '' };
  const lines =
    'lines' in record
      ? record.lines
      : record.pieces.filter((piece) => piece.kept).map((piece) => ({ ...piece, qty: 1 }));
  return (
    <>
      <EmptyState
        icon={CircleCheck}
        title={t(`checkout.done.${owner.ownerType}.title`)}
        message={t(`checkout.done.${owner.ownerType}.body`, values)}
      />
      <TempleBorder />
      <OrderLines lines={lines} />
    </>
  );
}

export function ConfirmationScreen() {
  const query = usePayable();
  const payable = query.data;
  if (payable && payable.stage !== 'paid' && query.isFresh) return <Redirect href={payable.path} />;
  return (
    <Screen
      title={t('checkout.done.title')}
      subtitle={payable?.name}
      back
      footer={
        payable && (
          <>
            <Button
              label={t(
                payable.owner.ownerType === 'order' ? 'checkout.done.viewOrder' : 'checkout.done.viewVisit',
              )}
              onPress={() => router.replace(payable.path)}
            />
            <Button
              label={t('checkout.done.keepBrowsing')}
              variant="quiet"
              onPress={() => router.dismissTo(screenPaths.catalog())}
            />
          </>
        )
      }
    >
      <QueryView query={{ ...query, data: payable?.stage === 'paid' ? payable : undefined }}>
        {(paid) => <Confirmed payable={paid} />}
      </QueryView>
    </Screen>
  );
}
