// What the shop shows of its records, pieces, places and cash, held against the ledger.
import { agree, insist } from './agree';
import { all, indiaTime, openingTime, recordsOf, sum } from './model/basics';
import { isUndone } from './model/orders';
import { dueOf } from './model/visits';

const hasArrived = ({ state }) => state === 'authorised' || state === 'refunded';
export const amountOf = (items) => sum(items, (item) => item.amountPaise);
const byId = (items) => Object.fromEntries(items.map((item) => [item.id, item]));

function compareParts(about, shown, parts, fieldsOf): void {
  agree(about, { sarees: shown.length }, { sarees: all(parts).length });
  for (const part of all(parts)) {
    const theirs = shown.find(({ sareeId }) => sareeId === part.sareeId);
    agree(`${about}, saree ${part.sareeId}`, theirs, fieldsOf(part));
  }
}

export function compareRecord(shown, record): void {
  const about = `${record.kind} ${record.id}`;
  insist(shown, `The shop does not have ${about}`);
  const { status, slotId, takenPaise, owedBackPaise } = record;
  const isRefunded = shown.status === 'refunded' && isUndone(record) && owedBackPaise > 0;
  agree(about, shown, { status: isRefunded ? 'refunded' : status, slotId });
  agree(
    about,
    { takenPaise: amountOf(shown.payments.filter(hasArrived)), owedBackPaise: amountOf(shown.refunds) },
    { takenPaise, owedBackPaise },
  );
  if (record.kind === 'order') {
    agree(about, shown, { totalPaise: record.totalPaise });
    return compareParts(
      about,
      shown.lines,
      record.lines,
      ({ pricePaise, qty, discountPaise, returnedQty }) => ({
        pricePaise,
        qty,
        discountPaise,
        returnedQty,
      }),
    );
  }
  const { stylistId, rescheduleCount, depositPaise, writtenOffPaise } = record;
  agree(about, shown, { stylistId, rescheduleCount, depositPaise, writtenOffPaise, duePaise: dueOf(record) });
  compareParts(about, shown.pieces, record.pieces, ({ pricePaise, kept, discountPaise, returned }) => ({
    pricePaise,
    kept,
    discountPaise,
    returned,
  }));
}

export async function readShop({ list, must }) {
  return {
    records: byId([...(await list('GET /orders')), ...(await list('GET /bookings'))]),
    sarees: byId(await list('GET /sarees', { includeInactive: 'true' })),
    slots: byId(await list('GET /slots', { from: indiaTime(openingTime).date })),
    custody: await must('GET /desk/custody'),
    charges: await must('GET /shop'),
  };
}

function compareCustody({ pieces, cash, refusedSteps }, ledger): void {
  for (const { id, out, lost } of all(ledger.sarees)) {
    const absent = pieces.filter(({ sareeId }) => sareeId === id);
    const carriers = absent.filter(({ state }) => state === 'out').map(({ stylistId }) => stylistId);
    agree(
      `saree ${id}`,
      { carriers, lost: absent.length - carriers.length },
      { carriers: out.map(({ stylistId }) => stylistId), lost },
    );
  }
  for (const { id, cashPaise } of all(ledger.people))
    agree(
      `stylist ${id}`,
      { cashPaise: amountOf(cash.filter(({ stylistId }) => stylistId === id)) },
      { cashPaise },
    );
  agree('the desk', { refusedSteps: refusedSteps.length }, { refusedSteps: ledger.refusedSteps });
}

export function compareShop({ records, sarees, slots, custody, charges }, ledger): void {
  agree('the charges', charges, ledger.charges);
  agree(
    'the count',
    { records: all(records).length, sarees: all(sarees).length },
    { records: recordsOf(ledger).length, sarees: all(ledger.sarees).length },
  );
  for (const record of recordsOf(ledger)) {
    compareRecord(records[record.id], record);
    const repaidPaise = amountOf(records[record.id].refunds.filter(({ state }) => state === 'succeeded'));
    agree(`${record.kind} ${record.id}`, { repaidPaise }, { repaidPaise: record.repaidPaise });
  }
  for (const { id, stock, pricePaise, active } of all(ledger.sarees))
    agree(`saree ${id}`, sarees[id], { stock, pricePaise, active });
  for (const { id, isDeleted, booked, capacity, closed, startsAt } of all(ledger.slots)) {
    if (isDeleted) insist(!slots[id], `Slot ${id} was deleted, and is still there`);
    else
      agree(`slot ${id}`, slots[id], {
        booked,
        capacity,
        closed,
        startsAt: new Date(startsAt).toISOString(),
      });
  }
  compareCustody(custody, ledger);
}
