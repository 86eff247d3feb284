import type { Booking } from '@home-saree/domain/contract';
import { formatRupees } from '@home-saree/domain/rules/money';
import { t } from '@home-saree/domain/text';
import { ShareBill } from '@/features/bookings';
import { serverUrl } from '@/platform/server-url';
import { Panel } from '@/ui/panel';
import { QrCode } from '@/ui/qr-code';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

/** The one balance that everyone's payments count down. The QR needs Finish to have reached the shop. */
export function StillDue({ visit }: { visit: Booking }) {
  const { duePaise, payPath } = visit;
  return (
    <Panel>
      <Text variant="figure" align="center" role="status">
        {t('pages.bill.due', { amount: formatRupees(duePaise) })}
      </Text>
      {payPath && (
        <Stack align="center" gap="xs">
          <QrCode text={serverUrl + payPath} label={t('visits.payQr')} width={180} />
          <Text variant="small" tone="muted" align="center">
            {t('visits.payQr')}
          </Text>
        </Stack>
      )}
      <ShareBill booking={visit} />
      <Text variant="small" tone="warning" align="center">
        {t(payPath ? 'visits.requestSent' : 'visits.cashOnly')}
      </Text>
    </Panel>
  );
}
