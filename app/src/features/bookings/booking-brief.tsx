import type { Booking } from '@home-saree/domain/contract';
import { formatRupees } from '@home-saree/domain/rules/money';
import { t } from '@home-saree/domain/text';
import { Facts } from '@/ui/facts';
import { Section } from '@/ui/section';

export function BookingBrief({ booking: { occasion, budgetPaise, note } }: { booking: Booking }) {
  if (!occasion && !budgetPaise && !note) return null;
  return (
    <Section title={t('bookings.brief')}>
      <Facts
        rows={[
          { label: t('bookings.occasion'), value: occasion && t(`words.occasion.${occasion}`) },
          {
            label: t('bookings.budget'),
            value: budgetPaise ? t('bookings.upTo', { amount: formatRupees(budgetPaise) }) : null,
          },
          { label: t('bookings.note'), value: note },
        ]}
      />
    </Section>
  );
}
