import type { Booking } from '@home-saree/domain/contract';
import { bookingAllows } from '@home-saree/domain/rules/booking-status';
import { formatRupees, sumOf } from '@home-saree/domain/rules/money';
import { td } from '@home-saree/domain/text/desk';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StepButton, StepDialog } from '@/features/desk';
import { shopQuery } from '@/lib/queries';
import { Field } from '@/ui/field';
import { Notice } from '@/ui/notice';
import { Row } from '@/ui/row';
import { Stack } from '@/ui/stack';

/** What a packed suitcase needs before it leaves. */
export function Challan({ booking: { id, status, pieces, ewayBill } }: { booking: Booking }) {
  const shop = useQuery(shopQuery).data;
  const [number, setNumber] = useState(ewayBill ?? '');
  if (!shop || pieces.length === 0 || !bookingAllows(status, 'eway_bill')) return null;
  const needsEway = shop.gstin !== null && sumOf(pieces, (piece) => piece.pricePaise) > shop.ewayAbovePaise;
  return (
    <Stack gap="sm">
      {ewayBill ? (
        <Notice tone="success" message={td('printed.ewayBill', { number: ewayBill })} />
      ) : (
        needsEway && (
          <Notice
            tone="warning"
            message={td('bookings.ewayNeeded', { amount: formatRupees(shop.ewayAbovePaise) })}
          />
        )
      )}
      <Row wrap gap="sm">
        {bookingAllows(status, 'pack') && (
          <StepButton
            label={td('bookings.issueChallan')}
            route="POST /bookings/:id/challan"
            input={{ params: { id } }}
            alsoRefetch={['documents']}
          />
        )}
        {needsEway && (
          <StepDialog
            label={td('bookings.recordEway')}
            route="POST /bookings/:id/eway-bill"
            input={() => ({ params: { id }, body: { number } })}
          >
            <Field
              label={td('bookings.ewayNumber')}
              inputMode="numeric"
              value={number}
              onChangeText={setNumber}
            />
          </StepDialog>
        )}
      </Row>
    </Stack>
  );
}
