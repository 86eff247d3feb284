import type { Booking } from '@home-saree/domain/contract';
import { whyTripCannotStart } from '@home-saree/domain/rules/booking-status';
import { changeCutoff } from '@home-saree/domain/rules/cutoffs';
import { formatRupees } from '@home-saree/domain/rules/money';
import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { formatMoment, t } from '@home-saree/domain/text';
import { useAtomValue } from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useUnsentSteps } from '@/features/step-queue';
import { useNow } from '@/lib/clock';
import { useOfflineReason } from '@/lib/connection';
import { useAction } from '@/lib/use-action';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { HandOver } from './hand-over';
import { RecordPayment } from './record-payment';
import { positionMissingAtom, useRunningTripId } from './use-trip';
import { useTakeStep } from './use-visits';

function StartTrip({ visit, offline }: { visit: Booking; offline?: string }) {
  const start = useAction('POST /bookings/:id/start-trip');
  const stylist = { packedCount: visit.pieces.length, isOnAnotherTrip: Boolean(useRunningTripId()) };
  const refusal = whyTripCannotStart(visit, stylist, useNow());
  const reason =
    refusal === 'trip_too_early'
      ? t('visits.opensAt', { moment: formatMoment(changeCutoff(visit.startsAt)) })
      : refusal && t(`refusals.${refusal}`);
  return (
    <Button
      size="big"
      label={t('visits.startTrip')}
      busy={start.isPending}
      disabledReason={reason ?? offline}
      onPress={() => start.mutate({ params: { id: visit.id } })}
    />
  );
}

function Arrived({ visit }: { visit: Booking }) {
  const arrive = useTakeStep();
  return (
    <>
      {useAtomValue(positionMissingAtom) && <Notice tone="warning" message={t('visits.noPosition')} />}
      {arrive.error && <Notice tone="danger" message={arrive.error.message} />}
      <Button
        size="big"
        label={t('visits.arrived')}
        busy={arrive.isPending}
        onPress={() => arrive.mutate({ kind: 'arrive', bookingId: visit.id })}
      />
    </>
  );
}

function BigButton({ visit }: { visit: Booking }) {
  const offline = useOfflineReason();
  switch (visit.status) {
    case 'assigned':
      return <StartTrip visit={visit} offline={offline} />;
    case 'on_the_way':
      return <Arrived visit={visit} />;
    case 'in_progress':
      return <Button size="big" label={t('visits.finish')} href={screenPaths.finishVisit(visit.id)} />;
    case 'awaiting_balance':
      return <RecordPayment visit={visit} method="cash" atDoor />;
    case 'completed':
      return visit.keptSareeIds.length > 0 ? (
        <HandOver />
      ) : (
        <Notice tone="success" message={t('visits.nothingKept')} />
      );
    default:
      return <Notice message={t(`words.bookingStatus.${visit.status}`)} />;
  }
}

/** The one big button, and what has yet to reach the shop. */
export function NextStep({ visit }: { visit: Booking }) {
  const unsent = useUnsentSteps().filter((step) => step.bookingId === visit.id);
  const steps = unsent.map((step) =>
    t(`visits.queue.${step.kind}`, { amount: 'amountPaise' in step ? formatRupees(step.amountPaise) : '' }),
  );
  return (
    <>
      {steps.length > 0 && (
        <Notice
          tone="warning"
          icon={CloudOff}
          message={t('visits.queue.notSent', { steps: steps.join(', ') })}
        />
      )}
      <BigButton visit={visit} />
    </>
  );
}
