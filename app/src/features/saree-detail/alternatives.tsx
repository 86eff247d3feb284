import type { ListedSaree } from '@home-saree/domain/contract';
import { t } from '@home-saree/domain/text';
import { useQuery } from '@tanstack/react-query';
import { Tiles } from '@/features/sarees';
import { WishableCard } from '@/features/wish-list';
import { apiQuery } from '@/lib/queries';
import { Section } from '@/ui/section';

const rows = 2;

/** Only a suggestion, so it stays out of sight when it is empty or can't be loaded. */
export function Alternatives({ saree, columns }: { saree: ListedSaree; columns: number }) {
  const { data } = useQuery(apiQuery('GET /sarees/:id/alternatives', { params: { id: saree.id } }));
  if (!data?.items.length) return null;
  return (
    <Section title={t(saree.stock > 0 ? 'catalog.saree.alternatives' : 'catalog.saree.alternativesWhenSold')}>
      <Tiles columns={columns}>
        {data.items.slice(0, columns * rows).map((other) => (
          <WishableCard key={other.id} saree={other} />
        ))}
      </Tiles>
    </Section>
  );
}
