import { limits } from '@home-saree/domain/rules/limits';
import { formatRupees } from '@home-saree/domain/rules/money';
import { t } from '@home-saree/domain/text';
import { useQuery } from '@tanstack/react-query';
import { shopQuery } from '@/lib/queries';
import { AmountRows } from '@/ui/amount-rows';
import { Panel } from '@/ui/panel';
import { QueryView } from '@/ui/query-view';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

export function HowItWorks() {
  return (
    <Panel tone="sunken" role="list" gap="xs">
      {(['choose', 'visit', 'keep'] as const).map((step, index) => (
        <Row key={step} role="listitem" align="baseline">
          <Text variant="strong" tone="primary" style={{ flexShrink: 0 }}>
            {index + 1}
          </Text>
          <Text>{t(`catalog.home.steps.${step}`, { pieces: limits.suitcasePieces })}</Text>
        </Row>
      ))}
    </Panel>
  );
}

export function VisitTerms() {
  return (
    <Section title={t('bookings.book.terms')}>
      <QueryView query={useQuery(shopQuery)}>
        {({ depositPaise }) => (
          <Stack gap="sm">
            {(['credit', 'cancel', 'reschedule'] as const).map((term) => (
              <Text key={term} variant="small" tone="muted">
                {t(`bookings.terms.${term}`, { deposit: formatRupees(depositPaise) })}
              </Text>
            ))}
            <AmountRows rows={[]} total={{ label: t('bookings.book.toPay'), paise: depositPaise }} />
          </Stack>
        )}
      </QueryView>
    </Section>
  );
}
