import { sumOf } from '@home-saree/domain/rules/money';
import type { BookEntry } from '@home-saree/domain/rules/payments';
import { td } from '@home-saree/domain/text/desk';
import type { Cell } from '../../core/workbook/write-workbook';
import { headings, rupees, totalOf } from './cells';
import type { Month } from './read-month';

export function summary({ papers, entries, dues, deposits }: Month): Cell[][] {
  const issued = (kind: string) => sumOf(papers, (paper) => (paper.kind === kind ? paper.totalPaise : 0));
  const booked = (entry: BookEntry, sign = 1) => ({
    label: td(`month.entries.${entry}`),
    paise: sign * totalOf(entries.filter((each) => each.entry === entry)),
  });
  const sales = [
    { label: td('month.summary.invoices'), paise: issued('invoice') },
    { label: td('month.summary.creditNotes'), paise: -issued('credit_note') },
  ];
  const accounted = [
    booked('paid'),
    booked('deposit_applied'),
    booked('refunded', -1),
    booked('written_off'),
    { label: td('month.summary.closingDues'), paise: totalOf(dues.closing) },
    { label: td('month.summary.openingDues'), paise: -totalOf(dues.opening) },
  ];
  const blocks = [
    [...sales, { label: td('month.summary.netSales'), paise: totalOf(sales) }],
    [...accounted, { label: td('month.summary.accounted'), paise: totalOf(accounted) }],
    [{ label: td('month.summary.difference'), paise: totalOf(sales) - totalOf(accounted) }],
    [
      { label: td('month.summary.openingDeposits'), paise: totalOf(deposits.opening) },
      booked('deposit_received'),
      booked('deposit_applied', -1),
      booked('deposit_forfeited', -1),
      booked('deposit_refunded', -1),
      { label: td('month.summary.closingDeposits'), paise: totalOf(deposits.closing) },
    ],
  ];
  return [
    headings('item', 'amount'),
    ...blocks.flatMap((block) => [...block.map(({ label, paise }) => [label, rupees(paise)]), []]),
  ];
}
