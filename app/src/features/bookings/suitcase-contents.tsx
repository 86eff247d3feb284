import type { Booking } from '@home-saree/domain/contract';
import { limits } from '@home-saree/domain/rules/limits';
import { t } from '@home-saree/domain/text';
import { SareeRow, tagAndPrice } from '@/features/sarees';
import { Badge } from '@/ui/badge';
import { Section } from '@/ui/section';
import { Stack } from '@/ui/stack';
import { SuitcaseMeter } from '@/ui/suitcase-meter';

const tones = { requested: 'neutral', packed: 'success', unavailable: 'warning', extra: 'info' } as const;

/** Her wishes and how each stands, then what the shop added. Staff also see the tag codes. */
export function SuitcaseContents({
  booking: { wishes, pieces, preferredSareeIds },
  forStaff,
}: {
  booking: Booking;
  forStaff?: boolean;
}) {
  const extras = pieces.filter((piece) => !preferredSareeIds.includes(piece.sareeId));
  const lines = [...wishes, ...extras.map((piece) => ({ ...piece, state: 'extra' as const }))];
  return (
    <Section title={t('bookings.suitcase.title')}>
      <SuitcaseMeter
        colours={pieces.map((piece) => piece.photo?.placeholder)}
        capacity={limits.suitcasePieces}
        caption={t(pieces.length > 0 ? 'bookings.suitcase.packed' : 'bookings.suitcase.notPacked')}
      />
      <Stack gap="none">
        {lines.map((line) => (
          <SareeRow key={line.sareeId} line={line} detail={forStaff ? tagAndPrice(line) : undefined}>
            <Badge
              tone={tones[line.state]}
              label={t(`bookings.${forStaff ? 'staffWish' : 'wish'}.${line.state}`)}
            />
          </SareeRow>
        ))}
      </Stack>
    </Section>
  );
}
