import type { BookingStatus } from '@home-saree/domain/rules/booking-status';
import type { Instant } from '@home-saree/domain/rules/india-time';
import type { Channel, OrderStatus } from '@home-saree/domain/rules/order-status';
import type { Occasion } from '@home-saree/domain/rules/sarees';
import type { SlotKind } from '@home-saree/domain/rules/slots';
import type { CancelReason } from '@home-saree/domain/rules/transitions';
import type { Generated } from 'kysely';
import type { Bit, Json } from './columns';

interface RecordColumns {
  id: string;
  number: number;
  cancelReason: CancelReason | null;
  createdAt: Instant;
}

/** What a sale keeps of a saree, whatever is edited later. */
interface SoldAs {
  sareeId: string;
  sku: string;
  name: string;
  pricePaise: number;
  /** The line's share of any discount. */
  discountPaise: Generated<number>;
}

export interface RecordTables {
  slots: {
    id: string;
    kind: SlotKind;
    date: string;
    start: string;
    end: string;
    startsAt: Instant;
    capacity: number;
    booked: Generated<number>;
    closed: Generated<Bit>;
  };
  orders: RecordColumns & {
    status: OrderStatus;
    channel: Channel;
    userId: string | null;
    addressSnapshot: Json | null;
    slotId: string | null;
    /** The slot's start, or the time of a counter sale. */
    startsAt: Instant;
    subtotalPaise: number;
    deliveryPaise: number;
    discountPaise: Generated<number>;
    totalPaise: number;
    returnedPaise: Generated<number>;
    /** The Indian day of the payment. Null while unpaid, and once cancelled. */
    soldOn: string | null;
    paymentRef: string | null;
    courier: string | null;
    trackingNumber: string | null;
  };
  order_lines: SoldAs & { orderId: string; position: number; qty: number; returnedQty: Generated<number> };
  bookings: RecordColumns & {
    status: BookingStatus;
    userId: string;
    addressSnapshot: Json;
    slotId: string;
    startsAt: Instant;
    rescheduleCount: Generated<number>;
    /** Null once she has been reminded of the cut-off, or needs no reminder. */
    remindAt: Instant | null;
    note: string | null;
    occasion: Occasion | null;
    budgetPaise: number | null;
    stylistId: string | null;
    stylistLat: number | null;
    stylistLng: number | null;
    positionAt: Instant | null;
    depositPaise: number;
    balancePaise: Generated<number>;
    balancePaidPaise: Generated<number>;
    writtenOffPaise: Generated<number>;
    /** The Indian day. */
    finishedOn: string | null;
    /** Who took the suitcase out. It stays set after a recall, until the desk has the suitcase in hand again. */
    carrierId: string | null;
    /** Opens the page on which anyone can pay toward the balance. */
    payToken: string | null;
    ewayBill: string | null;
  };
  booking_wishes: { bookingId: string; sareeId: string; position: number };
  booking_pieces: SoldAs & {
    bookingId: string;
    kept: Generated<Bit>;
    /** Its share of a balance that was written off. */
    writtenOffPaise: Generated<number>;
    returned: Generated<Bit>;
  };
  history: {
    ownerId: string;
    seq: number;
    event: string;
    status: string;
    actorId: string | null;
    note: string | null;
    at: Instant;
  };
}
