import type { Address } from '@home-saree/domain/contract';
import { t } from '@home-saree/domain/text';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useOfflineReason } from '@/lib/connection';
import { noToast, useAction } from '@/lib/use-action';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Panel } from '@/ui/panel';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { AddressSummary } from './address-summary';

export function AddressCard({ address }: { address: Address }) {
  const { id, label, isDefault } = address;
  const offline = useOfflineReason();
  const [asking, setAsking] = useState(false);
  const makeDefault = useAction('PATCH /addresses/:id');
  const remove = useAction('DELETE /addresses/:id', { onError: noToast });
  return (
    <Panel gap="xs" style={styles.card}>
      <Row gap="sm" wrap>
        <Text variant="heading" level={2}>
          {label}
        </Text>
        {isDefault && <Badge label={t('addresses.default')} tone="primary" />}
      </Row>
      <AddressSummary address={address} />
      <Row gap="sm" wrap style={styles.actions}>
        <Button
          variant="quiet"
          label={t('addresses.edit')}
          aria-label={t('addresses.editNamed', { label })}
          href={`/addresses/${id}`}
        />
        <Button
          variant="quiet"
          label={t('addresses.delete')}
          aria-label={t('addresses.deleteNamed', { label })}
          onPress={() => setAsking(true)}
        />
        {!isDefault && (
          <Button
            variant="quiet"
            label={t('addresses.makeDefault')}
            aria-label={t('addresses.makeDefaultNamed', { label })}
            busy={makeDefault.isPending}
            onPress={() => makeDefault.mutate({ params: { id }, body: { isDefault: true } })}
          />
        )}
      </Row>
      <ConfirmDialog
        open={asking}
        onClose={() => setAsking(false)}
        title={t('addresses.deleteTitle', { label })}
        message={t('addresses.deleteMessage')}
        confirmLabel={t('addresses.deleteConfirm')}
        cancelLabel={t('addresses.keep')}
        destructive
        busy={remove.isPending}
        error={remove.error?.message}
        disabledReason={offline}
        onConfirm={() => remove.mutate({ params: { id } })}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingBottom: space.xs },
  actions: { marginTop: 'auto', marginLeft: -space.sm - 1, rowGap: 0 },
});
