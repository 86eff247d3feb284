import type { Booking, SareeLine } from '@home-saree/domain/contract';
import { limits } from '@home-saree/domain/rules/limits';
import { formatRupees, sumOf } from '@home-saree/domain/rules/money';
import { t } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { SareeFinder, useOfflineReason } from '@/features/desk';
import { SareeRow } from '@/features/sarees';
import { useAction } from '@/lib/use-action';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Stack } from '@/ui/stack';
import { SuitcaseMeter } from '@/ui/suitcase-meter';

export function PackSuitcase({
  booking: { id, pieces, wishes, packedSareeIds, preferredSareeIds },
}: {
  booking: Booking;
}) {
  const pack = useAction('POST /bookings/:id/pack', { alsoRefetch: ['sarees'] });
  const offline = useOfflineReason();
  const isFull = pieces.length >= limits.suitcasePieces;
  const isBusy = pack.isPending || Boolean(offline);
  const fill = (sareeIds: string[]) => pack.mutate({ params: { id }, body: { sareeIds } });
  const add = (sareeId: string) => fill([...packedSareeIds, sareeId]);

  const row = (line: SareeLine, verb: string, onPress: () => void, disabled: boolean, badge?: string) => (
    <SareeRow
      key={line.sareeId}
      line={line}
      detail={`${line.sku} · ${formatRupees(line.pricePaise)}`}
      right={
        <Button
          variant="secondary"
          label={verb}
          aria-label={`${verb} ${line.name}`}
          disabled={disabled}
          onPress={onPress}
        />
      }
    >
      {badge && <Badge tone="neutral" label={badge} />}
    </SareeRow>
  );

  return (
    <Section title={t('bookings.suitcase.title')}>
      <SuitcaseMeter
        colours={pieces.map((piece) => piece.photo?.placeholder)}
        capacity={limits.suitcasePieces}
        caption={td('bookings.worth', { amount: formatRupees(sumOf(pieces, (piece) => piece.pricePaise)) })}
      />
      <Stack gap="none">
        {pieces.map((piece) =>
          row(
            piece,
            td('bookings.unpack'),
            () => fill(packedSareeIds.filter((other) => other !== piece.sareeId)),
            isBusy,
            preferredSareeIds.includes(piece.sareeId) ? t('bookings.staffWish.packed') : undefined,
          ),
        )}
        {wishes
          .filter((wish) => wish.state !== 'packed')
          .map((wish) =>
            row(
              wish,
              td('bookings.pack'),
              () => add(wish.sareeId),
              isBusy || isFull || wish.state === 'unavailable',
              t(`bookings.staffWish.${wish.state}`),
            ),
          )}
      </Stack>
      {offline || isFull ? (
        <Notice message={offline ?? td('bookings.full')} />
      ) : (
        <SareeFinder
          verb={td('bookings.pack')}
          excludeIds={[...packedSareeIds, ...preferredSareeIds]}
          disabled={isBusy}
          onPick={(saree) => add(saree.id)}
        />
      )}
    </Section>
  );
}
