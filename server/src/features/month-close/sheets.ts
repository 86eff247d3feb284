import { paperKinds, taxClassOf, taxParts, type Tax } from '@home-saree/domain/rules/gst';
import { sumOf } from '@home-saree/domain/rules/money';
import { paymentMethods, type BookEntry } from '@home-saree/domain/rules/payments';
import { t } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { groupBy } from '../../core/group-by';
import type { Cell, Sheet } from '../../core/workbook/write-workbook';
import { contentOf, type PaperLine } from '../papers';
import type { Month } from './read-month';

type Heading =
  | 'item'
  | 'amount'
  | 'number'
  | 'date'
  | 'record'
  | 'buyer'
  | 'place'
  | 'invoice'
  | 'hsn'
  | 'rate'
  | 'qty'
  | 'method'
  | 'reference'
  | 'received'
  | 'refunded'
  | 'net'
  | 'sku'
  | 'name'
  | 'price'
  | 'paper'
  | 'first'
  | 'last'
  | 'count';

const headings = (...names: Heading[]) => names.map((name) => td(`month.columns.${name}`));
const taxHeadings = () => taxParts.map((part) => td(`printed.columns.${part}`));
const rupees = (paise: number): Cell => ({ rupees: paise / 100 });
const taxCells = (lines: Tax[]) => taxParts.map((part) => rupees(sumOf(lines, (line) => line[part])));
const totalOf = (rows: { paise: number }[]) => sumOf(rows, (row) => row.paise);
const visitName = (number: number | null) => t('words.visitNumber', { number: number ?? '' });

function grouped<Row>(rows: Row[], keyOf: (row: Row) => string): [Row, Row[]][] {
  const groups = groupBy(rows, keyOf);
  return [...new Map(rows.map((row) => [keyOf(row), row]))].map(([key, row]) => [row, groups(key)]);
}

/** A row for each rate on each paper, as a GST return wants them. */
function register({ papers }: Month, kind: 'invoice' | 'credit_note'): Cell[][] {
  const isCredit = kind === 'credit_note';
  const rows = papers
    .filter((paper) => paper.kind === kind)
    .flatMap((paper) => {
      const { record, buyer, placeOfSupply, invoice, lines } = contentOf(paper);
      return grouped(lines, (line) => String(line.gstRate)).map(([{ gstRate }, atRate]) => [
        ...[paper.number, { date: paper.issuedOn }, ...(invoice ? [invoice.number] : [])],
        ...[
          t(`words.${record.kind}Number`, record),
          buyer.name,
          placeOfSupply ? td('printed.state', placeOfSupply) : '',
        ],
        ...[gstRate, ...taxCells(atRate)],
      ]);
    });
  return [
    [
      ...headings(
        'number',
        'date',
        ...(isCredit ? (['invoice'] as const) : []),
        'record',
        'buyer',
        'place',
        'rate',
      ),
      ...taxHeadings(),
    ],
    ...rows,
  ];
}

/** Net of credit notes. */
function hsnSummary({ papers }: Month): Cell[][] {
  const signs: Record<string, number> = { invoice: 1, credit_note: -1 };
  const lines = papers.flatMap((paper) =>
    signs[paper.kind]
      ? contentOf(paper).lines.map((line) => ({ ...line, sign: signs[paper.kind] ?? 0 }))
      : [],
  );
  const rows = grouped(lines, ({ hsn, gstRate }) => `${hsn} ${gstRate}`).map(([{ hsn, gstRate }, same]) => {
    const net = (part: keyof Tax | 'qty') =>
      sumOf(same, (line: PaperLine & { sign: number }) => line.sign * line[part]);
    return [hsn, gstRate, net('qty'), ...taxParts.map((part) => rupees(net(part)))];
  });
  return [[...headings('hsn', 'rate', 'qty'), ...taxHeadings()], ...rows];
}

function summary({ papers, entries, dues, deposits }: Month): Cell[][] {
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
    ...[booked('paid'), booked('deposit_applied'), booked('refunded', -1), booked('written_off')],
    { label: td('month.summary.closingDues'), paise: totalOf(dues.closing) },
    { label: td('month.summary.openingDues'), paise: -totalOf(dues.opening) },
  ];
  const blocks = [
    [...sales, { label: td('month.summary.netSales'), paise: totalOf(sales) }],
    [...accounted, { label: td('month.summary.accounted'), paise: totalOf(accounted) }],
    [{ label: td('month.summary.difference'), paise: totalOf(sales) - totalOf(accounted) }],
    [
      { label: td('month.summary.openingDeposits'), paise: totalOf(deposits.opening) },
      ...[
        booked('deposit_received'),
        booked('deposit_applied', -1),
        booked('deposit_forfeited', -1),
        booked('deposit_refunded', -1),
      ],
      { label: td('month.summary.closingDeposits'), paise: totalOf(deposits.closing) },
    ],
  ];
  return [
    headings('item', 'amount'),
    ...blocks.flatMap((block) => [...block.map(({ label, paise }) => [label, rupees(paise)]), []]),
  ];
}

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
