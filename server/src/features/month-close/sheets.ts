import { paperKinds, taxClassOf } from '@home-saree/domain/rules/gst';
import { paymentMethods } from '@home-saree/domain/rules/payments';
import { t } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import type { Sheet } from '../../core/workbook/write-workbook';
import { headings, rupees, totalOf } from './cells';
import type { Month } from './read-month';
import { summary } from './summary-sheet';
import { hsnSummary, register } from './tax-sheets';

const visitName = (number: number | null) => t('words.visitNumber', { number: number ?? '' });

export function sheetsOf(month: Month): Sheet[] {
  const { entries, deposits, dues, stock, papers } = month;
  const moved = entries.flatMap(({ method, ...entry }) =>
    method
      ? [{ ...entry, method, paise: entry.entry.endsWith('refunded') ? -entry.paise : entry.paise }]
      : [],
  );
  const recordOf = ({
    orderNumber,
    visitNumber,
  }: Pick<Month['entries'][number], 'orderNumber' | 'visitNumber'>) =>
    orderNumber ? t('words.orderNumber', { number: orderNumber }) : visitName(visitNumber);

  const sheets = {
    summary: summary(month),
    invoice: register(month, 'invoice'),
    hsn: hsnSummary(month),
    credit_note: register(month, 'credit_note'),
    methods: [
      headings('method', 'received', 'refunded', 'net'),
      ...paymentMethods.map((method) => {
        const own = moved.filter((entry) => entry.method === method);
        const received = totalOf(own.filter(({ paise }) => paise > 0));
        return [
          t(`words.method.${method}`),
          ...[received, received - totalOf(own), totalOf(own)].map(rupees),
        ];
      }),
    ],
    money: [
      headings('date', 'record', 'item', 'method', 'reference', 'amount'),
      ...moved.map((each) => [
        { date: each.day },
        recordOf(each),
        td(`month.entries.${each.entry}`),
        t(`words.method.${each.method}`),
        each.providerRef ?? '',
        rupees(each.paise),
      ]),
    ],
    deposits: [
      headings('date', 'record', 'item', 'amount'),
      ...entries
        .filter(({ entry }) => entry.startsWith('deposit'))
        .map((each) => [
          { date: each.day },
          recordOf(each),
          td(`month.entries.${each.entry}`),
          rupees(each.paise),
        ]),
      ...deposits.closing.map(({ number, paise }) => [
        '',
        visitName(number),
        td('month.held'),
        rupees(paise),
      ]),
    ],
    dues: [
      headings('record', 'buyer', 'amount'),
      ...dues.closing.map(({ number, name, paise }) => [visitName(number), name, rupees(paise)]),
    ],
    stock: [
      headings('sku', 'name', 'hsn', 'qty', 'price'),
      ...stock.map((saree) => [
        saree.sku,
        saree.name,
        taxClassOf(saree).hsn,
        saree.qty,
        rupees(saree.pricePaise),
      ]),
    ],
    series: [
      headings('paper', 'first', 'last', 'count'),
      ...paperKinds.map((kind) => {
        const numbers = papers.filter((paper) => paper.kind === kind).map((paper) => paper.number);
        return [t(`papers.kinds.${kind}`), numbers[0] ?? '', numbers.at(-1) ?? '', numbers.length];
      }),
    ],
  };
  return Object.entries(sheets).map(([name, rows]) => ({
    name: td(`month.sheets.${name as keyof typeof sheets}`),
    rows,
  }));
}
