import type { Booking, Order } from '@home-saree/domain/contract';
import { limits } from '@home-saree/domain/rules/limits';
import { formatRupees } from '@home-saree/domain/rules/money';
import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { formatSlot, t } from '@home-saree/domain/text';
import { View } from 'react-native';
import { BookingBadge, bookingSteps, OrderBadge, orderSteps } from '@/features/records';
import { photoProps } from '@/lib/photo-url';
import { ListRow } from '@/ui/list-row';
import { Photo } from '@/ui/photo';
import { Row } from '@/ui/row';
import { Stack } from '@/ui/stack';
import { SuitcaseDrawing } from '@/ui/suitcase-drawing';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import type { TimelineStep } from '@/ui/timeline';
import { space } from '@/ui/tokens';

const pictureWidth = 72;

/** The timeline, as a thread with one length for each step. */
function Thread({ steps }: { steps: TimelineStep[] }) {
  const styles = useStyles();
  const reached = steps.filter((step) => step.state !== 'upcoming');
  const next = steps[reached.length];
  const label = t('orders.activity.progress', { step: reached.length, steps: steps.length });
  return (
    <Stack gap="xs" style={styles.thread}>
      <Row gap="xs" role="img" aria-label={label}>
        {steps.map(({ state }, index) => (
          <View key={index} style={[styles.length, styles[state]]} />
        ))}
      </Row>
      <Text variant="caption" tone="muted">
        {next ? t('orders.activity.next', { step: next.label }) : reached.at(-1)?.detail}
      </Text>
    </Stack>
  );
}

function OrderRow({ order }: { order: Order }) {
  return (
    <ListRow
      href={screenPaths.order(order.id)}
      title={`${t('words.orderNumber', { number: order.number })} · ${formatRupees(order.totalPaise)}`}
      detail={order.slot ? formatSlot(order.slot) : undefined}
      leading={<Photo {...photoProps(order.lines[0]?.photo, 'thumb')} alt="" width={pictureWidth} />}
    >
      <Text variant="small" tone="muted" numberOfLines={2}>
        {order.lines.map((line) => line.name).join(', ')}
      </Text>
      <Row>
        <OrderBadge status={order.status} />
      </Row>
      <Thread steps={orderSteps(order)} />
    </ListRow>
  );
}

function BookingRow({ booking }: { booking: Booking }) {
  const sarees = booking.pieces.length > 0 ? booking.pieces : booking.wishes;
  return (
    <ListRow
      href={screenPaths.booking(booking.id)}
      title={t('words.visitNumber', { number: booking.number })}
      detail={formatSlot(booking.slot)}
      leading={
        <SuitcaseDrawing
          colours={sarees.map(({ photo }) => photo?.placeholder ?? null)}
          capacity={limits.suitcasePieces}
          width={pictureWidth}
        />
      }
    >
      <Row wrap gap="sm">
        <BookingBadge status={booking.status} />
        {booking.duePaise > 0 && (
          <Text variant="label">{t('orders.activity.due', { amount: formatRupees(booking.duePaise) })}</Text>
        )}
      </Row>
      <Thread steps={bookingSteps(booking)} />
    </ListRow>
  );
}

export function ActivityRow({ record }: { record: Order | Booking }) {
  return 'lines' in record ? <OrderRow order={record} /> : <BookingRow booking={record} />;
}

const useStyles = makeStyles(({ colours }) => ({
  thread: { paddingTop: space.sm, maxWidth: 360 },
  length: { flex: 1, height: 3 },
  done: { backgroundColor: colours.primary },
  current: { backgroundColor: colours.primary },
  upcoming: { backgroundColor: colours.line },
  stopped: { backgroundColor: colours.muted },
}));
