import type { Address } from '@home-saree/domain/contract';
import { formatPhone } from '@home-saree/domain/rules/patterns';
import { addressLine, t } from '@home-saree/domain/text';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

export function AddressSummary({ address }: { address: Address }) {
  return (
    <Stack gap="xxs">
      <Text>{addressLine(address)}</Text>
      <Text variant="small" tone="muted">
        {t('addresses.contact', { name: address.recipient, phone: formatPhone(address.phone) })}
      </Text>
    </Stack>
  );
}
