import type { Payment, Refund } from '@home-saree/domain/contract';
import { formatRupees } from '@home-saree/domain/rules/money';
import { formatMoment, t } from '@home-saree/domain/text';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Stack } from '@/ui/stack';

/** Money that moved. Attempts that took none are left out, and with nothing to show it draws nothing. */
export function MoneyHistory({ payments, refunds }: { payments: Payment[]; refunds: Refund[] }) {
  const rows = [
    ...payments
      .filter(({ state }) => state === 'authorised' || state === 'refunded')
      .map(({ id, amountPaise, method, providerRef, createdAt }) => ({
        id,
        title: t('orders.money.paid', { amount: formatRupees(amountPaise) }),
        facts: [t(`words.method.${method}`), formatMoment(createdAt), providerRef],
      })),
    ...refunds.map(({ id, amountPaise, state, reason, createdAt }) => ({
      id,
      title: t(`orders.money.refund.${state}`, { amount: formatRupees(amountPaise) }),
      facts: [t(`orders.money.reason.${reason}`), formatMoment(createdAt)],
    })),
  ].sort((a, b) => (a.id < b.id ? -1 : 1));
  if (rows.length === 0) return null;

  return (
    <Section title={t('orders.money.title')}>
      <Stack gap="none">
        {rows.map(({ id, title, facts }) => (
          <ListRow key={id} title={title} detail={facts.filter(Boolean).join(' · ')} />
        ))}
      </Stack>
    </Section>
  );
}
