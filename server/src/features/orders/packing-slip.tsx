import type { Order, ShopSettings } from '@home-saree/domain/contract';
import { formatPhone } from '@home-saree/domain/rules/patterns';
import { addressLine, formatSlot, t } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { printed } from '../../core/pages/printed';

/** It goes in the parcel, which may be a gift, so it shows no prices. */
export function packingSlip(order: Order, shop: ShopSettings): string {
  const { addressSnapshot: address, slot } = order;
  const title = t('words.orderNumber', { number: order.number });
  return printed(
    title,
    <>
      <header>
        <div>
          <h1>{shop.name}</h1>
          <p>{shop.address}</p>
          <p>{shop.phone && formatPhone(shop.phone)}</p>
        </div>
        <div class="figure">
          <h2>{td('orders.slip.title')}</h2>
          <p class="large">{title}</p>
        </div>
      </header>
      {address && (
        <div class="columns">
          <div class="large">
            <h2>{td('orders.slip.to')}</h2>
            <b>{address.recipient}</b>
            <p>{addressLine(address)}</p>
            <p>{formatPhone(address.phone)}</p>
          </div>
          <div>
            <h2>{t('orders.slot')}</h2>
            <p>{slot && formatSlot(slot)}</p>
            <p>{[order.courier, order.trackingNumber].filter(Boolean).join(' · ')}</p>
          </div>
        </div>
      )}
      <table>
        <tr>
          <th>{td('sarees.fields.sku')}</th>
          <th>{td('orders.slip.saree')}</th>
          <th class="figure">{td('orders.slip.qty')}</th>
          <th class="figure">{td('bookings.packed')}</th>
        </tr>
        {order.lines.map(({ sareeId, sku, name, qty }) => (
          <tr key={sareeId}>
            <td>{sku}</td>
            <td>{name}</td>
            <td class="figure">{qty}</td>
            <td class="figure">☐</td>
          </tr>
        ))}
      </table>
    </>,
  );
}
