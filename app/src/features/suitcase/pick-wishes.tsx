import type { ListedSaree } from '@home-saree/domain/contract';
import { limits } from '@home-saree/domain/rules/limits';
import { formatRupees } from '@home-saree/domain/rules/money';
import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { t } from '@home-saree/domain/text';
import { toggled } from '@/lib/toggled';
import { photoProps } from '@/lib/photo-url';
import { Button } from '@/ui/button';
import { ChoiceRow } from '@/ui/choice-row';
import { Photo } from '@/ui/photo';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { Stack } from '@/ui/stack';
import { SuitcaseMeter } from '@/ui/suitcase-meter';

interface PickWishesProps {
  wishes: ListedSaree[];
  chosen: ListedSaree[];
  onChange: (sareeIds: string[]) => void;
}

export function PickWishes({ wishes, chosen, onChange }: PickWishesProps) {
  const chosenIds = chosen.map((saree) => saree.id);
  function whyNot(saree: ListedSaree): string | undefined {
    if (saree.stock === 0) return t('bookings.wish.unavailable');
    const isFull = chosen.length >= limits.suitcasePieces && !chosenIds.includes(saree.id);
    return isFull ? t('bookings.book.full') : undefined;
  }
  return (
    <Section title={t('bookings.book.sarees')} detail={t('bookings.book.sareesHelp')}>
      <SuitcaseMeter
        colours={chosen.map((saree) => saree.photos[0]?.placeholder)}
        capacity={limits.suitcasePieces}
        caption={t('bookings.book.meter')}
      />
      <Stack gap="sm">
        {wishes.map((saree) => (
          <ChoiceRow
            key={saree.id}
            role="checkbox"
            title={saree.name}
            detail={formatRupees(saree.pricePaise)}
            leading={<Photo {...photoProps(saree.photos[0], 'thumb')} alt="" width={48} />}
            selected={chosenIds.includes(saree.id)}
            disabledReason={whyNot(saree)}
            onPress={() => onChange(toggled(chosenIds, saree.id))}
          />
        ))}
      </Stack>
      <Row>
        <Button label={t('bookings.book.browse')} variant="quiet" href={screenPaths.catalog()} />
      </Row>
    </Section>
  );
}
