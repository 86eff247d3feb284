import type { AddressSnapshot } from '@home-saree/domain/contract';
import { financialYear, taxBy, type PaperKind, type Tax } from '@home-saree/domain/rules/gst';
import { indiaDate } from '@home-saree/domain/rules/india-time';
import { sumOf } from '@home-saree/domain/rules/money';
import { stateNamed, stateOfGstin, type State } from '@home-saree/domain/rules/states';
import { addressLine } from '@home-saree/domain/text';
import type { Writer } from '../../core/db/database';
import { insertMany } from '../../core/db/insert-many';
import { only, prepared } from '../../core/db/prepared';
import type { Row } from '../../core/db/tables';
import type { Tx } from '../../core/db/transact';
import { newId } from '../../core/ids';
import { userById } from '../accounts';
import { shopSettings } from '../shop';

export interface PaperLine extends Tax {
  /** The saree's id, or a name for a share of the delivery fee. */
  key: string;
  description: string;
  hsn: string;
  gstRate: number;
  qty: number;
  pricePaise: number;
  discountPaise: number;
}

export interface Parties {
  seller: {
    name: string;
    legalName: string;
    address: string;
    phone: string;
    gstin: string | null;
    state?: State;
  };
  /** A counter sale may have none. */
  buyer: { name: string; address: string };
  placeOfSupply?: State;
  isInterState: boolean;
  record: { kind: 'order' | 'visit'; number: number };
}

export interface PaperContent extends Parties {
  lines: PaperLine[];
  /** On a credit note. */
  invoice?: { number: string; issuedOn: string };
  reason?: 'cancelled' | 'returned' | 'discount' | 'taken_back';
  /** On a visit's invoice: how much of it the deposit has paid. */
  depositPaise?: number;
  /** On a receipt. */
  payment?: Pick<Row<'payments'>, 'method' | 'providerRef'>;
  /** On a challan: how many trips came before the one that it is for, and the e-way bill if it was known. */
  trip?: number;
  ewayBill?: string | null;
}

export type Paper = Row<'documents'> & PaperContent;

export type Owner = Row<'orders'> | Row<'bookings'>;

export const contentOf = (paper: Row<'documents'>) => JSON.parse(paper.content) as PaperContent;

export async function partiesOf(tx: Tx, owner: Owner): Promise<Parties> {
  const { name, legalName, address, phone, gstin, ...shop } = await shopSettings.read(tx);
  const state = gstin ? stateOfGstin(gstin) : stateNamed(shop.state);
  const home = owner.addressSnapshot ? (JSON.parse(owner.addressSnapshot) as AddressSnapshot) : undefined;
  const shopper = owner.userId && (await userById(tx, owner.userId));
  const placeOfSupply = (home && stateNamed(home.state)) ?? state;
  return {
    seller: { name, legalName, address, phone, gstin, state },
    buyer: {
      name: (shopper && shopper.name) || home?.recipient || '',
      address: home ? addressLine(home) : '',
    },
    placeOfSupply,
    isInterState: placeOfSupply !== state,
    record: { kind: 'channel' in owner ? 'order' : 'visit', number: owner.number },
  };
}

const prefixes: Record<PaperKind, string> = {
  invoice: 'INV',
  credit_note: 'CN',
  challan: 'DC',
  receipt: 'RV',
};

const nextInSeries = prepared((db: Writer, series: string) =>
  db
    .insertInto('counters')
    .values({ name: series, value: 1 })
    .onConflict((conflict) =>
      conflict.column('name').doUpdateSet((eb) => ({ value: eb('counters.value', '+', 1) })),
    )
    .returning('value'),
);

/** The number is taken in the transaction that issues the paper, so a rollback leaves no gap. */
export async function issue(tx: Tx, kind: PaperKind, owner: Owner, content: PaperContent): Promise<void> {
  const series = `${prefixes[kind]}/${financialYear(tx.now)}`;
  const { value: serial } = only(await nextInSeries(tx, series));
  await insertMany(tx, 'documents', [
    {
      id: newId(),
      ...taxBy((part) => sumOf(content.lines, (line) => line[part])),
      kind,
      series,
      serial,
      number: `${series}/${String(serial).padStart(6, '0')}`,
      ownerId: owner.id,
      userId: owner.userId,
      issuedOn: indiaDate(tx.now),
      content: JSON.stringify(content),
    },
  ]);
  tx.changed('documents', {
    userIds: [owner.userId, 'stylistId' in owner ? owner.stylistId : null],
    desk: true,
  });
}
