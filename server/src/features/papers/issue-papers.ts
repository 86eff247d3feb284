import { creditTax, splitTax, taxClassOf } from '@home-saree/domain/rules/gst';
import { netPaise, shareOut, sumOf } from '@home-saree/domain/rules/money';
import { t } from '@home-saree/domain/text';
import type { Db } from '../../core/db/database';
import { prepared } from '../../core/db/prepared';
import type { Row } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import { found } from '../../core/refusal';
import {
  contentOf,
  issue,
  partiesOf,
  type Owner,
  type PaperContent,
  type PaperLine,
  type Parties,
} from './paper';

type Sold = Pick<Row<'order_lines'>, 'sareeId' | 'sku' | 'name' | 'qty' | 'pricePaise' | 'discountPaise'>;

const selectTaxFacts = prepared((db: Db, ids: string[]) =>
  db.selectFrom('sarees').select(['id', 'fabric', 'hsn', 'gstRate']).where('id', 'in', ids),
);

/** Each saree's HSN and rate are read now, and stay on the paper. A shop with no GSTIN charges no tax. */
async function goodsLines(tx: Tx, sold: Sold[], { seller, isInterState }: Parties): Promise<PaperLine[]> {
  const sarees = await selectTaxFacts(
    tx,
    sold.map((line) => line.sareeId),
  );
  return sold.map((line) => {
    const { sareeId, sku, name, qty, pricePaise, discountPaise } = line;
    const taxClass = taxClassOf(found(sarees.find(({ id }) => id === sareeId)));
    const gstRate = seller.gstin ? taxClass.gstRate : 0;
    return {
      key: sareeId,
      description: `${name} (${sku})`,
      hsn: taxClass.hsn,
      gstRate,
      qty,
      pricePaise,
      discountPaise,
      ...splitTax(netPaise(line), gstRate, isInterState),
    };
  });
}

/** The fee is taxed as the goods are, so it is shared among their kinds by value. */
function deliveryLines(goods: PaperLine[], feePaise: number, isInterState: boolean): PaperLine[] {
  const keyOf = ({ hsn, gstRate }: PaperLine) => `delivery ${hsn} ${gstRate}`;
  const kinds = [...new Map(goods.map((line) => [keyOf(line), line]))];
  const shares = shareOut(
    feePaise,
    kinds.map(([key]) => sumOf(goods, (line) => (keyOf(line) === key ? line.totalPaise : 0))),
  );
  return kinds
    .map(([key, { hsn, gstRate }], index) => {
      const pricePaise = shares[index] ?? 0;
      return {
        key,
        description: t('cart.delivery'),
        hsn,
        gstRate,
        qty: 0,
        pricePaise,
        discountPaise: 0,
        ...splitTax(pricePaise, gstRate, isInterState),
      };
    })
    .filter((line) => line.totalPaise > 0);
}

export async function issueInvoice(
  tx: Tx,
  owner: Owner,
  sold: Sold[],
  { deliveryPaise = 0, depositPaise = 0 },
): Promise<void> {
  const parties = await partiesOf(tx, owner);
  const goods = await goodsLines(tx, sold, parties);
  await issue(tx, 'invoice', owner, {
    depositPaise,
    lines: [...goods, ...deliveryLines(goods, deliveryPaise, parties.isInterState)],
    ...parties,
  });
}

const papersOf = (tx: Tx, { id }: Owner) =>
  tx.selectFrom('documents').selectAll().where('ownerId', '=', id).orderBy('id').execute();

/** `qty` is how many pieces come back, which for a discount is none. With no credits, the whole invoice is undone. */
export async function issueCreditNote(
  tx: Tx,
  owner: Owner,
  reason: PaperContent['reason'],
  credits?: { sareeId: string; qty: number; paise: number }[],
): Promise<void> {
  const papers = await papersOf(tx, owner);
  const invoice = found(papers.find(({ kind }) => kind === 'invoice'));
  const { lines: invoiced, depositPaise: _, ...parties } = contentOf(invoice);
  const credited = papers
    .filter(({ kind }) => kind === 'credit_note')
    .flatMap((note) => contentOf(note).lines);

  const lines = invoiced.flatMap((line) => {
    if (!credits) return line;
    const credit = credits.find(({ sareeId }) => sareeId === line.key);
    if (!credit || credit.paise + credit.qty === 0) return [];
    const earlierPaise = sumOf(credited, ({ key, totalPaise }) => (key === line.key ? totalPaise : 0));
    return {
      ...line,
      qty: credit.qty,
      ...creditTax(earlierPaise, credit.paise, line.gstRate, parties.isInterState),
    };
  });
  await issue(tx, 'credit_note', owner, {
    ...parties,
    lines,
    reason,
    invoice: { number: invoice.number, issuedOn: invoice.issuedOn },
  });
}

/** An advance for goods carries no tax yet. */
export async function issueReceipt(
  tx: Tx,
  booking: Row<'bookings'>,
  { amountPaise, method, providerRef }: Row<'payments'>,
): Promise<void> {
  const line = {
    key: 'deposit',
    description: t('papers.depositLine'),
    hsn: '',
    gstRate: 0,
    qty: 0,
    pricePaise: amountPaise,
    discountPaise: 0,
  };
  await issue(tx, 'receipt', booking, {
    ...(await partiesOf(tx, booking)),
    payment: { method, providerRef },
    lines: [{ ...line, ...splitTax(amountPaise, 0, false) }],
  });
}

/** One issued earlier stands only for the same pieces, and only until the suitcase has left with it. */
export async function issueChallan(tx: Tx, booking: Row<'bookings'>, pieces: Sold[]): Promise<void> {
  const parties = await partiesOf(tx, booking);
  const lines = await goodsLines(tx, pieces, parties);
  const last = (await papersOf(tx, booking)).findLast(({ kind }) => kind === 'challan');
  const trips = await tx
    .selectFrom('history')
    .select('seq')
    .where('ownerId', '=', booking.id)
    .where('event', '=', 'start_trip')
    .execute();
  const earlier = last && contentOf(last);
  if (earlier?.trip === trips.length && JSON.stringify(earlier.lines) === JSON.stringify(lines)) return;
  await issue(tx, 'challan', booking, { ...parties, lines, trip: trips.length, ewayBill: booking.ewayBill });
}
