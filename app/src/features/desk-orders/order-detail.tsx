import type { Order } from '@home-saree/domain/contract';
import { formatRupees } from '@home-saree/domain/rules/money';
import { orderAllows } from '@home-saree/domain/rules/order-status';
import { formatSlot, t } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { useQuery } from '@tanstack/react-query';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import {
  DeskComplaints,
  MoneyAndLog,
  ReturnDialog,
  ShopperSection,
  StepButton,
  StepDialog,
} from '@/features/desk';
import { RecordWarnings, StillOut } from '@/features/desk-custody';
import { OrderAmounts, OrderBadge, ReturnedBadge, unpaidWords } from '@/features/records';
import { SareeRow } from '@/features/sarees';
import { api } from '@/lib/api';
import { shopQuery } from '@/lib/queries';
import { usePrint } from '@/lib/use-print';
import { Button } from '@/ui/button';
import { Facts } from '@/ui/facts';
import { Field } from '@/ui/field';
import { Notice } from '@/ui/notice';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';

function Steps({ order }: { order: Order }) {
  const { id, status, totalPaise } = order;
  const slip = usePrint(() => api('GET /orders/:id/packing-slip', { params: { id } }));
  const [courier, setCourier] = useState('');
  const [trackingNumber, setTrackingNumber] = useState('');
  const params = { id };
  return (
    <Row wrap gap="sm">
      {orderAllows(status, 'pack') && (
        <StepButton
          variant="primary"
          label={td('orders.pack')}
          route="POST /orders/:id/pack"
          input={{ params }}
        />
      )}
      {orderAllows(status, 'ship') && (
        <StepDialog
          variant={status === 'packed' ? 'primary' : 'secondary'}
          label={td('orders.ship')}
          message={td('orders.shipHelp')}
          route="POST /orders/:id/ship"
          input={() => ({ params, body: { courier, trackingNumber } })}
        >
          <Field label={t('orders.courier')} value={courier} onChangeText={setCourier} />
          <Field label={t('orders.trackingNumber')} value={trackingNumber} onChangeText={setTrackingNumber} />
        </StepDialog>
      )}
      {orderAllows(status, 'deliver') && (
        <StepButton
          variant="primary"
          label={td('orders.deliver')}
          route="POST /orders/:id/deliver"
          input={{ params }}
        />
      )}
      {(orderAllows(status, 'ship') || orderAllows(status, 'deliver')) && (
        <Button variant="secondary" icon={Printer} label={td('orders.slip.title')} {...slip} />
      )}
      {orderAllows(status, 'return') && <ReturnDialog record={order} />}
      {orderAllows(status, 'cancel') && (
        <StepDialog
          variant="quiet"
          destructive
          label={t('orders.cancel.action')}
          message={
            status === 'awaiting_payment'
              ? unpaidWords(order)
              : td('orders.cancelRefund', { amount: formatRupees(totalPaise) })
          }
          reason="optional"
          route="POST /orders/:id/cancel"
          input={({ reason }) => ({ params, body: { reason } })}
        />
      )}
    </Row>
  );
}

function EwayWarning({ order: { status, totalPaise } }: { order: Order }) {
  const shop = useQuery(shopQuery).data;
  if (!shop?.gstin || !orderAllows(status, 'ship') || totalPaise <= shop.ewayAbovePaise) return null;
  return (
    <Notice tone="warning" message={td('orders.ewayNeeded', { amount: formatRupees(shop.ewayAbovePaise) })} />
  );
}

export function OrderDetail({ order }: { order: Order }) {
  return (
    <>
      <Row>
        <OrderBadge status={order.status} />
      </Row>
      <RecordWarnings id={order.id} />
      <DeskComplaints ownerId={order.id} />
      <EwayWarning order={order} />
      <Steps order={order} />
      <Section title={t('orders.sarees')}>
        {order.lines.map((line) => (
          <SareeRow
            key={line.sareeId}
            line={line}
            detail={`${line.sku} · ${t('orders.qtyAtPrice', { qty: line.qty, price: formatRupees(line.pricePaise) })}`}
          >
            <ReturnedBadge count={line.returnedQty} />
            {orderAllows(order.status, 'ship') && <StillOut sareeId={line.sareeId} />}
          </SareeRow>
        ))}
        <OrderAmounts totals={order} isDelivered={order.slot !== null} />
      </Section>
      <ShopperSection record={order} />
      <Facts
        rows={[
          { label: td('orders.channel'), value: td(`orders.channels.${order.channel}`) },
          { label: t('orders.slot'), value: order.slot && formatSlot(order.slot) },
          { label: t('orders.courier'), value: order.courier },
          { label: t('orders.trackingNumber'), value: order.trackingNumber },
        ]}
      />
      <MoneyAndLog record={order} />
    </>
  );
}
