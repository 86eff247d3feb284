import { taxParts, type Tax } from '@home-saree/domain/rules/gst';
import { sumOf } from '@home-saree/domain/rules/money';
import { t } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { groupBy } from '../../core/group-by';
import type { Cell } from '../../core/workbook/write-workbook';
import { contentOf, type PaperLine } from '../papers';
import { headings, rupees } from './cells';
import type { Month } from './read-month';

const taxHeadings = () => taxParts.map((part) => td(`printed.columns.${part}`));
const taxCells = (lines: Tax[]) => taxParts.map((part) => rupees(sumOf(lines, (line) => line[part])));
function grouped<Row>(rows: Row[], keyOf: (row: Row) => string): [Row, Row[]][] {
  const groups = groupBy(rows, keyOf);
  return [...new Map(rows.map((row) => [keyOf(row), row]))].map(([key, row]) => [row, groups(key)]);
}

/** A row for each rate on each paper, as a GST return wants them. */
export function register({ papers }: Month, kind: 'invoice' | 'credit_note'): Cell[][] {
  const isCredit = kind === 'credit_note';
  const rows = papers
    .filter((paper) => paper.kind === kind)
    .flatMap((paper) => {
      const { record, buyer, placeOfSupply, invoice, lines } = contentOf(paper);
      return grouped(lines, (line) => String(line.gstRate)).map(([{ gstRate }, atRate]) => [
        paper.number,
        { date: paper.issuedOn },
        ...(invoice ? [invoice.number] : []),
        t(`words.${record.kind}Number`, record),
        buyer.name,
        placeOfSupply ? td('printed.state', placeOfSupply) : '',
        gstRate,
        ...taxCells(atRate),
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
export function hsnSummary({ papers }: Month): Cell[][] {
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
