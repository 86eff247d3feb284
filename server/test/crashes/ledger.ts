// What the clients were told, kept outside the server, and the checks of a shop against it.
import { expect } from 'vitest';
import { openDataFolder } from '../../src/cli/data-folder';
import { countRows } from '../../src/core/db/count-rows';
import { opened, succeeds } from '../support/commands';
import { eventually } from '../support/live-shop';

export const newLedger = (sarees) => ({
  sarees,
  writes: 0,
  finishes: 0,
  /** By order or booking: its history as last acknowledged, and the status in which it must end. */
  histories: new Map(),
  endings: new Map(),
  /** The ids of all payments, paid or not. */
  attempts: new Set(),
  /** By payment, in paise. */
  payments: new Map(),
  refunds: new Map(),
  /** A saree's id for each piece. */
  sold: [],
});

async function recordsOf(desk) {
  const records = [];
  for (const list of ['/orders?limit=100', '/bookings?limit=100']) {
    for (let query = ''; query !== null;) {
      const { items, nextCursor } = await desk.get(list + query);
      records.push(...items);
      query = nextCursor && `&cursor=${encodeURIComponent(nextCursor)}`;
    }
  }
  return records;
}

const byId = (rows, valueOf) => Object.fromEntries(rows.map((row) => [row.id, valueOf(row)]));
const paymentsIn = (records) =>
  byId(
    records
      .flatMap(({ payments }) => payments)
      .filter(({ state }) => ['authorised', 'refunded'].includes(state)),
    ({ amountPaise }) => amountPaise,
  );

/** Every step and payment that was acknowledged is there. More may have happened since. */
export async function expectNothingLost(desk, ledger) {
  const records = await recordsOf(desk);
  const histories = byId(records, ({ history }) => history);
  for (const [id, told] of ledger.histories) expect(histories[id]?.slice(0, told.length), id).toEqual(told);
  expect(paymentsIn(records)).toMatchObject(Object.fromEntries(ledger.payments));
  return records;
}

/** A job that lost its process waits out a lease of two minutes, and a live shop's clock cannot be moved. */
async function emptyOutbox({ writes }, load) {
  await eventually(async () => {
    await load.settleRefunds();
    await writes
      .transaction()
      .execute((tx) => tx.updateTable('outbox').set({ runAt: new Date().toISOString() }).execute());
    return countRows(writes.selectFrom('outbox'));
  }).toBe(0);
}

/** The gateway refuses a repeat of some refunds, so what it was asked is counted as well as what it paid. */
function expectEachRefundOnce(cashfree, records, ledger) {
  const owed = [...ledger.refunds].sort();
  const inShop = records.flatMap(({ refunds }) => refunds);
  expect(inShop.map(({ paymentId, amountPaise }) => [paymentId, amountPaise]).sort()).toEqual(owed);
  expect(inShop.filter(({ state }) => state !== 'succeeded')).toEqual([]);
  const paidOut = [...cashfree.orders.values()].flatMap(({ refunds }) => refunds);
  expect(paidOut.map((refund) => [refund.order_id, Math.round(refund.refund_amount * 100)]).sort()).toEqual(
    owed,
  );
  expect(cashfree.callsOf('POST /pg/orders/:id/refunds')).toHaveLength(owed.length);
}

/** Ends the load. The shop then holds all that the ledger does and nothing besides. */
export async function expectAllAccountedFor({ dir, cashfree }, server, load) {
  const { ledger } = load;
  await load.windDown();
  await emptyOutbox((await opened(openDataFolder(dir))).database, load);

  const desk = server.caller(load.desk.token);
  const records = await expectNothingLost(desk, ledger);
  expect(byId(records, ({ status }) => status)).toEqual(Object.fromEntries(ledger.endings));
  expect(paymentsIn(records)).toEqual(Object.fromEntries(ledger.payments));
  const attempts = records.flatMap(({ payments }) => payments.map(({ id }) => id));
  expect(attempts.sort()).toEqual([...ledger.attempts].sort());
  expectEachRefundOnce(cashfree, records, ledger);
  for (const { id, stock } of ledger.sarees) {
    expect((await desk.get(`/sarees/${id}`)).stock).toBe(
      stock - ledger.sold.filter((each) => each === id).length,
    );
  }
  await succeeds('audit', '--data', dir);
}

export function summaryOf({ ledger: { writes, endings, payments, finishes, refunds }, setbacks }) {
  return (
    `${writes} writes acknowledged: ${endings.size} orders and visits, ${payments.size} payments, ` +
    `${finishes} Finishes, ${refunds.size} refunds. Retried: ${JSON.stringify(setbacks)}.`
  );
}
