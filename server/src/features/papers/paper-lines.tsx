import type { Tax } from '@home-saree/domain/rules/gst';
import { formatRupees } from '@home-saree/domain/rules/money';
import { td } from '@home-saree/domain/text/desk';
import type { Paper, PaperLine } from './paper';

const amount = (paise: number) => formatRupees(paise).replace('₹', '') + (paise % 100 === 0 ? '.00' : '');

function priceOf({ qty, pricePaise, discountPaise }: PaperLine) {
  if (qty < 2 && discountPaise === 0) return '';
  return (
    td('printed.priceEach', { price: formatRupees(pricePaise) }) +
    (discountPaise > 0 ? td('printed.lessDiscount', { discount: formatRupees(discountPaise) }) : '')
  );
}

export function Lines({ paper }: { paper: Paper }) {
  const { kind, lines, depositPaise } = paper;
  const isTaxed = paper.seller.gstin !== null && kind !== 'receipt';
  const taxes = paper.isInterState ? (['igstPaise'] as const) : (['cgstPaise', 'sgstPaise'] as const);
  const parts: (keyof Tax)[] = isTaxed ? ['taxablePaise', ...taxes, 'totalPaise'] : ['totalPaise'];
  const rateOf = (line: PaperLine, part: keyof Tax) =>
    taxes.some((tax) => tax === part) ? `${line.gstRate / taxes.length}%` : '';
  // One rate for the whole paper goes in the heading, which halves each line's height.
  const typical = lines.every((line) => line.gstRate === lines[0]?.gstRate) ? lines[0] : undefined;
  const leading = isTaxed ? 3 : 2;
  const sum = (label: string, paise: number) => (
    <tr>
      <td colSpan={leading + parts.length - 1}>{label}</td>
      <td class="figure">{amount(paise)}</td>
    </tr>
  );
  return (
    <table>
      <thead>
        <tr>
          <th>{td('printed.columns.description')}</th>
          {isTaxed && <th>{td('printed.columns.hsn')}</th>}
          <th class="figure">{kind !== 'receipt' && td('printed.columns.qty')}</th>
          {parts.map((part) => (
            <th key={part} class="figure">
              {[td(`printed.columns.${part}`), typical && rateOf(typical, part)].filter(Boolean).join(' ')}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {lines.map((line) => (
          <tr key={line.key}>
            <td>
              {line.description}
              {kind === 'invoice' && <small>{priceOf(line)}</small>}
            </td>
            {isTaxed && (
              <td class="figure" style="text-align: left">
                {line.hsn}
              </td>
            )}
            <td class="figure">{line.qty > 0 && td('printed.pieces', { count: line.qty })}</td>
            {parts.map((part) => (
              <td key={part} class="figure">
                {amount(line[part])}
                {!typical && <small>{rateOf(line, part)}</small>}
              </td>
            ))}
          </tr>
        ))}
      </tbody>
      <tbody class="sums">
        <tr>
          <td colSpan={leading}>{td('printed.total')}</td>
          {parts.map((part) => (
            <td key={part} class="figure">
              {amount(paper[part])}
            </td>
          ))}
        </tr>
        {depositPaise ? sum(td('printed.depositPaid'), depositPaise) : null}
        {depositPaise ? sum(td('printed.balance'), paper.totalPaise - depositPaise) : null}
      </tbody>
    </table>
  );
}
