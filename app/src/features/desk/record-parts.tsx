import type { Booking, Order } from '@home-saree/domain/contract';
import type { BookingEvent } from '@home-saree/domain/rules/booking-status';
import type { OrderEvent } from '@home-saree/domain/rules/order-status';
import { formatPhone } from '@home-saree/domain/rules/patterns';
import { formatMoment, t } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { router, useLocalSearchParams } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import { AddressSummary } from '@/features/addresses';
import { Papers } from '@/features/papers';
import { MoneyHistory } from '@/features/records';
import { callPhone } from '@/platform/links';
import { ChipGroup } from '@/ui/chip-group';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { useLayout } from '@/ui/use-layout';
import { UnsettledMoney } from './unsettled-money';

type ShopRecord = Order | Booking;

export function shopperName({ shopper, addressSnapshot }: ShopRecord): string {
  return shopper?.name || addressSnapshot?.recipient || '';
}

/** Open records by slot, finished ones newest first, or those of one status. The choice is kept in the URL. */
export function useRecordFilter<Status extends string>(
  statuses: readonly Status[],
  labelOf: (status: Status) => string,
) {
  const { show = 'open' } = useLocalSearchParams<{ show?: string }>();
  const { wide } = useLayout();
  const status = statuses.find((each) => each === show);
  const options = [
    { value: 'open', label: td('records.open') },
    ...statuses.map((value) => ({ value, label: labelOf(value) })),
    { value: 'closed', label: td('records.closed') },
  ];
  return {
    query: { status, active: show !== 'closed', sort: show === 'closed' ? 'newest' : 'slot' } as const,
    chips: (
      <ChipGroup
        label={td('records.show')}
        hideLabel
        options={options}
        value={show}
        scroll={!wide}
        onChange={(next) => router.setParams({ show: next })}
      />
    ),
  };
}

export function ShopperSection({ record }: { record: ShopRecord }) {
  const { shopper, addressSnapshot } = record;
  if (!shopper) return null;
  const call = { label: formatPhone(shopper.phone), icon: Phone, onPress: () => callPhone(shopper.phone) };
  return (
    <Section title={shopperName(record) || t('words.role.shopper')} action={call}>
      {addressSnapshot && <AddressSummary address={addressSnapshot} />}
    </Section>
  );
}

export function MoneyAndLog({ record: { id: ownerId, payments, refunds, log } }: { record: ShopRecord }) {
  return (
    <>
      <MoneyHistory payments={payments} refunds={refunds} />
      <UnsettledMoney payments={payments} refunds={refunds} />
      <Papers ownerId={ownerId} />
      <Section title={td('records.log')} gap="xs">
        {log.map(({ event, at, by, note }, index) => (
          <Text key={index} variant="small" tone="muted">
            {[formatMoment(at), td(`records.events.${event as OrderEvent | BookingEvent}`), by, note]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        ))}
      </Section>
    </>
  );
}
