import type { Offer } from '@home-saree/domain/contract';
import { formatMoment } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { useInfiniteQuery } from '@tanstack/react-query';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { CompactRow, DeskPage, NewButton, useSelection } from '@/features/desk';
import { apiPages } from '@/lib/queries';
import type { Column } from '@/ui/data-table';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { OfferComposer } from './offer-composer';

const reached = ({ sentCount }: Offer) => td('offers.reached', { count: sentCount });

const columns: Column<Offer>[] = [
  { title: td('offers.sent'), cell: (offer) => formatMoment(offer.createdAt), width: 160 },
  { title: td('offers.title'), cell: (offer) => offer.title },
  { title: td('offers.body'), cell: (offer) => offer.body, flex: 2, optional: true },
  { title: td('offers.to'), cell: reached, width: 120, align: 'right' },
];

export function OffersScreen() {
  const [id] = useSelection();
  const query = useInfiniteQuery(apiPages('GET /offers'));
  const sent = query.data?.find((offer) => offer.id === id);
  return (
    <DeskPage
      title={td('shell.sections.offers')}
      tools={
        <Row justify="flex-end">
          <NewButton label={td('offers.new')} />
        </Row>
      }
      query={query}
      empty={<EmptyState icon={Megaphone} title={td('offers.none')} message={td('offers.noneHelp')} />}
      columns={columns}
      compactRow={(offer) => (
        <CompactRow title={offer.title} detail={`${formatMoment(offer.createdAt)} · ${reached(offer)}`} />
      )}
      detailTitle={sent?.title ?? td('offers.new')}
      detail={id === 'new' ? <OfferComposer /> : sent && <Text>{sent.body}</Text>}
    />
  );
}
