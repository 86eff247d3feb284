import type { Booking } from '@home-saree/domain/contract';
import { bookingAllows } from '@home-saree/domain/rules/booking-status';
import { balancePaise, formatRupees, sumOf } from '@home-saree/domain/rules/money';
import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { t } from '@home-saree/domain/text';
import { Redirect } from 'expo-router';
import { useAtom } from 'jotai';
import { useState } from 'react';
import { bookingTitle, isFinished } from '@/features/bookings';
import { tagAndPrice } from '@/features/sarees';
import { deviceAtom } from '@/lib/device-state';
import { photoProps } from '@/lib/photo-url';
import { toggled } from '@/lib/toggled';
import { AmountRows } from '@/ui/amount-rows';
import { Button } from '@/ui/button';
import { ChoiceRow } from '@/ui/choice-row';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Photo } from '@/ui/photo';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { Stack } from '@/ui/stack';
import { useLayout } from '@/ui/use-layout';
import { useTakeStep, useVisit } from './use-visits';

/** The ticks outlast a phone call that closes the app. */
const ticksAtom = deviceAtom('kept-ticks', { visitId: '', sareeIds: [] as string[] });

function FinishBar({ visit, keptSareeIds }: { visit: Booking; keptSareeIds: string[] }) {
  // With large text the sum would leave no room for the sarees.
  const { cramped } = useLayout();
  const [asking, setAsking] = useState(false);
  const finish = useTakeStep();
  const kept = visit.pieces.filter((piece) => keptSareeIds.includes(piece.sareeId));
  const keptPaise = sumOf(kept, (piece) => piece.pricePaise);
  const balance = balancePaise(keptPaise, visit.depositPaise);
  const credit = [
    { label: t('bookings.bill.kept'), paise: keptPaise },
    { label: t('bookings.bill.deposit'), paise: balance - keptPaise },
  ];
  return (
    <>
      <AmountRows
        rows={kept.length > 0 && !cramped ? credit : []}
        total={{ label: t('bookings.bill.due'), paise: balance }}
      />
      <Button size="big" label={t('visits.picker.finish')} onPress={() => setAsking(true)} />
      <ConfirmDialog
        open={asking}
        onClose={() => setAsking(false)}
        title={t('visits.picker.confirmTitle', { count: kept.length })}
        message={
          kept.length > 0
            ? t('visits.picker.confirmKept', {
                names: kept.map(({ name }) => name).join(', '),
                amount: formatRupees(balance),
              })
            : t('visits.picker.confirmNone', { deposit: formatRupees(visit.depositPaise) })
        }
        confirmLabel={t(balance > 0 ? 'visits.picker.send' : 'visits.picker.close')}
        busy={finish.isPending}
        error={finish.error?.message}
        onConfirm={() =>
          finish.mutate({
            kind: 'finish',
            bookingId: visit.id,
            keptSareeIds: kept.map(({ sareeId }) => sareeId),
          })
        }
      />
    </>
  );
}

export function KeptSareesScreen() {
  const query = useVisit();
  const visit = query.data;
  const [ticks, setTicks] = useAtom(ticksAtom);
  // A copy from before she arrived may still be on its way to being replaced.
  if (visit && !bookingAllows(visit.status, 'finish') && (isFinished(visit) || !query.isFetching))
    return <Redirect href={screenPaths.visit(visit.id)} />;

  const keptIds = ticks.visitId === visit?.id ? ticks.sareeIds : [];
  return (
    <Screen
      title={t('visits.picker.title')}
      subtitle={bookingTitle(visit)}
      back
      footer={visit && <FinishBar visit={visit} keptSareeIds={keptIds} />}
    >
      <QueryView query={query}>
        {({ id, pieces }) => (
          <Stack gap="sm">
            {pieces.map(({ sareeId, name, sku, pricePaise, photo }) => (
              <ChoiceRow
                key={sareeId}
                role="checkbox"
                title={name}
                detail={tagAndPrice({ sku, pricePaise })}
                leading={<Photo {...photoProps(photo, 'thumb')} alt="" width={60} />}
                selected={keptIds.includes(sareeId)}
                onPress={() => setTicks({ visitId: id, sareeIds: toggled(keptIds, sareeId) })}
              />
            ))}
          </Stack>
        )}
      </QueryView>
    </Screen>
  );
}
