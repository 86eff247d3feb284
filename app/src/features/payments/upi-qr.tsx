import type { Checkout } from '@home-saree/domain/contract';
import { formatRupees } from '@home-saree/domain/rules/money';
import { t } from '@home-saree/domain/text';
import { Image, StyleSheet, View } from 'react-native';
import { QrCode } from '@/ui/qr-code';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

export function UpiQr({ checkout, amountPaise }: { checkout: Checkout; amountPaise: number }) {
  const { upiQr, upiLink } = checkout;
  if (!upiQr && !upiLink) return null;
  const amount = formatRupees(amountPaise);
  const label = t('checkout.pay.qrLabel', { amount });
  return (
    <Stack align="center" gap="sm">
      {upiQr ? (
        <View role="img" aria-label={label} accessible style={styles.margin}>
          <Image source={{ uri: upiQr }} style={styles.code} />
        </View>
      ) : (
        upiLink && <QrCode text={upiLink} label={label} />
      )}
      <Text variant="small" tone="muted" align="center">
        {t('checkout.pay.scan', { amount })}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Scanners need a white margin, in dark mode too.
  margin: { padding: 12, backgroundColor: '#fff' },
  code: { width: 220, height: 220 },
});
