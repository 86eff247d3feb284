import type { Booking, Order, Shopper } from '@home-saree/domain/contract';
import { formatPhone } from '@home-saree/domain/rules/patterns';
import { addressLine } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import Phone from 'lucide-react-native/icons/phone';
import { MoreButton, SignOutEverywhere } from '@/features/desk';
import { apiPages } from '@/lib/queries';
import { useAction } from '@/lib/use-action';
import { callPhone } from '@/platform/links';
import { Button } from '@/ui/button';
import { Facts } from '@/ui/facts';
import { Notice } from '@/ui/notice';
import { QueryView } from '@/ui/query-view';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { RecordRow } from './record-row';

function Records({ title, query }: { title: string; query: UseInfiniteQueryResult<(Order | Booking)[]> }) {
  return (
    <Section title={title} gap="none">
      <QueryView query={query} empty={<Text tone="muted">{td('counter.nothingYet')}</Text>}>
        {(records) => records.map((record) => <RecordRow key={record.id} record={record} />)}
      </QueryView>
      <MoreButton label={td('counter.showMore')} query={query} />
    </Section>
  );
}

export function ShopperDetail({ shopper: { id, phone, addresses, isLockedOut } }: { shopper: Shopper }) {
  const query = { userId: id, limit: 10 };
  const unlock = useAction('POST /desk/shoppers/:id/unlock');
  return (
    <>
      {isLockedOut && (
        <Notice
          tone="warning"
          message={td('counter.lockedOut')}
          action={{ label: td('counter.unlock'), onPress: () => unlock.mutate({ params: { id } }) }}
        />
      )}
      <Row wrap gap="sm">
        <Button
          variant="secondary"
          icon={Phone}
          label={formatPhone(phone)}
          onPress={() => callPhone(phone)}
        />
        <Button variant="secondary" label={td('counter.saleFor')} href={`/desk/sale?shopper=${id}`} />
        <Button variant="secondary" label={td('counter.bookFor')} href={`/desk/book?shopper=${id}`} />
        <SignOutEverywhere userId={id} />
      </Row>
      <Facts rows={addresses.map((address) => ({ label: address.label, value: addressLine(address) }))} />
      <Records
        title={td('shell.sections.visits')}
        query={useInfiniteQuery(apiPages('GET /bookings', { query }))}
      />
      <Records
        title={td('shell.sections.orders')}
        query={useInfiniteQuery(apiPages('GET /orders', { query }))}
      />
    </>
  );
}
