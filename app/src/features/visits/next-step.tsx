import type { Booking } from '@home-saree/domain/contract';
import { whyTripCannotStart } from '@home-saree/domain/rules/booking-status';
import { changeCutoff } from '@home-saree/domain/rules/cutoffs';
import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { formatMoment, t } from '@home-saree/domain/text';
import { useAtomValue } from 'jotai';
import { useNow } from '@/lib/clock';
import { useOnline } from '@/lib/connection';
import { useAction } from '@/lib/use-action';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { RecordPayment } from './record-payment';
import { positionMissingAtom, useRunningTripId } from './use-trip';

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

function Arrived({ visit, offline }: { visit: Booking; offline?: string }) {
  const arrive = useAction('POST /bookings/:id/arrive');
  return (
    <>
      {useAtomValue(positionMissingAtom) && <Notice tone="warning" message={t('visits.noPosition')} />}
      <Button
        size="big"
        label={t('visits.arrived')}
        busy={arrive.isPending}
        disabledReason={offline}
        onPress={() => arrive.mutate({ params: { id: visit.id } })}
      />
    </>
  );
}

/** The one big button. */
export function NextStep({ visit }: { visit: Booking }) {
  const offline = useOnline() ? undefined : t('words.offline');
  switch (visit.status) {
    case 'assigned':
      return <StartTrip visit={visit} offline={offline} />;
    case 'on_the_way':
      return <Arrived visit={visit} offline={offline} />;
    case 'in_progress':
      return <Button size="big" label={t('visits.finish')} href={screenPaths.finishVisit(visit.id)} />;
    case 'awaiting_balance':
      return <RecordPayment visit={visit} method="cash" size="big" />;
    case 'completed':
      return (
        <Notice
          tone="success"
          message={t(visit.keptSareeIds.length > 0 ? 'visits.handOver' : 'visits.nothingKept')}
        />
      );
    default:
      return <Notice message={t(`words.bookingStatus.${visit.status}`)} />;
  }
}
