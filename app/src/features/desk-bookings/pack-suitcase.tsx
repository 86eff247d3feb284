import type { Booking, SareeLine } from '@home-saree/domain/contract';
import { limits } from '@home-saree/domain/rules/limits';
import { formatRupees, sumOf } from '@home-saree/domain/rules/money';
import { formatSlot, t } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { useQuery } from '@tanstack/react-query';
import { PickRow, SareeFinder } from '@/features/desk';
import { StillOut } from '@/features/desk-custody';
import { votesLine } from '@/features/sarees';
import { useOfflineReason } from '@/lib/connection';
import { apiQuery } from '@/lib/queries';
import { useAction } from '@/lib/use-action';
import { Badge } from '@/ui/badge';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Stack } from '@/ui/stack';
import { SuitcaseMeter } from '@/ui/suitcase-meter';
import { Text } from '@/ui/text';
import { Challan } from './challan';

export function PackSuitcase({ booking }: { booking: Booking }) {
  const { id, pieces, wishes, packedSareeIds, preferredSareeIds } = booking;
  const advice = useQuery(apiQuery('GET /desk/packing/:id', { params: { id } })).data;
  const pack = useAction('POST /bookings/:id/pack', { alsoRefetch: ['sarees'] });
  const offline = useOfflineReason();
  const isFull = pieces.length >= limits.suitcasePieces;
  const isBusy = pack.isPending || Boolean(offline);
  const change = (body: { add: string[] } | { remove: string[] }) => pack.mutate({ params: { id }, body });
  const add = ({ sareeId }: SareeLine) => change({ add: [sareeId] });

  const favourites = advice?.favourites ?? [];
  const isElsewhere = ({ sareeId }: SareeLine) =>
    ![...packedSareeIds, ...preferredSareeIds].includes(sareeId);
  const offered = [
    { title: td('custody.votes'), lines: favourites.filter((line) => isElsewhere(line) && line.stock > 0) },
    {
      title: td('bookings.suggestions'),
      lines:
        advice?.suggestions.filter((line) => !favourites.some(({ sareeId }) => sareeId === line.sareeId)) ??
        [],
    },
  ];

  function notesOn({ sareeId }: SareeLine) {
    const voters = favourites.find((line) => line.sareeId === sareeId)?.voters;
    return (
      <>
        {voters && (
          <Text variant="label" tone="primary">
            {votesLine(voters)}
          </Text>
        )}
        <StillOut sareeId={sareeId} />
        {advice?.rivals
          .filter((rival) => rival.sareeId === sareeId)
          .map(({ number, slot, isPacked }) => (
            <Text key={number} variant="small" tone="warning">
              {td(isPacked ? 'bookings.rivalHas' : 'bookings.rivalWants', { number, slot: formatSlot(slot) })}
            </Text>
          ))}
      </>
    );
  }

  return (
    <Section title={t('bookings.suitcase.title')}>
      <SuitcaseMeter
        colours={pieces.map((piece) => piece.photo?.placeholder)}
        capacity={limits.suitcasePieces}
        caption={td('bookings.worth', { amount: formatRupees(sumOf(pieces, (piece) => piece.pricePaise)) })}
      />
      {offline || isFull ? (
        <Notice message={offline ?? td('bookings.full')} />
      ) : (
        <SareeFinder
          verb={td('bookings.pack')}
          excludeIds={[...packedSareeIds, ...preferredSareeIds]}
          disabled={isBusy}
          onPick={add}
        />
      )}
      <Stack gap="none">
        {pieces.map((piece) => (
          <PickRow
            key={piece.sareeId}
            line={piece}
            verb={td('bookings.unpack')}
            disabled={isBusy}
            onPress={() => change({ remove: [piece.sareeId] })}
          >
            {preferredSareeIds.includes(piece.sareeId) && <Badge label={t('bookings.staffWish.packed')} />}
            {notesOn(piece)}
          </PickRow>
        ))}
        {wishes
          .filter((wish) => wish.state !== 'packed')
          .map((wish) => (
            <PickRow
              key={wish.sareeId}
              line={wish}
              verb={td('bookings.pack')}
              disabled={isBusy || isFull || wish.state === 'unavailable'}
              onPress={() => add(wish)}
            >
              <Badge label={t(`bookings.staffWish.${wish.state}`)} />
              {notesOn(wish)}
            </PickRow>
          ))}
      </Stack>
      <Challan booking={booking} />
      {offered
        .filter(({ lines }) => !isFull && lines.length > 0)
        .map(({ title, lines }) => (
          <Stack key={title} gap="none" role="group" aria-label={title}>
            <Text variant="eyebrow" tone="muted">
              {title}
            </Text>
            {lines.map((line) => (
              <PickRow
                key={line.sareeId}
                line={line}
                verb={td('bookings.pack')}
                disabled={isBusy}
                onPress={() => add(line)}
              >
                {notesOn(line)}
              </PickRow>
            ))}
          </Stack>
        ))}
    </Section>
  );
}
