import { formatPhone } from '@home-saree/domain/rules/patterns';
import { formatDay, t } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import type { Row } from '../../core/db/tables';
import { printed } from '../../core/pages/printed';
import { contentOf, type Paper } from './paper';
import { Lines } from './paper-lines';

/** The foot of each page says whose it is, since a long paper runs to several. */
const styleOf = (number: string) => `
@page { @bottom-right { content: "${number} · ${td('printed.page')} " counter(page); font: 8.5pt system-ui, sans-serif; color: #444 } }
header h2 { font-size: 13pt; color: #000 }
table { font-size: 9.5pt }
td + td, th + th { padding-left: 2.4mm }
section + section { break-before: page }
small { display: block; color: #444; font-size: 8.5pt }
tbody.sums { break-inside: avoid; break-before: avoid }
tbody.sums td { border: 0; font-weight: 600 }
.sign { margin-top: 10mm; text-align: right; break-inside: avoid }
.sign small { margin-top: 14mm }`;

const dateOf = (day: string) => formatDay(day, 'D MMM YYYY');

function notesOf({ kind, seller, placeOfSupply, invoice, reason, payment, ewayBill }: Paper) {
  return [
    seller.gstin &&
      placeOfSupply &&
      td('printed.placeOfSupply', { state: td('printed.state', placeOfSupply) }),
    seller.gstin && (kind === 'invoice' || kind === 'receipt') && td('printed.reverseCharge'),
    invoice && td('printed.against', { number: invoice.number, date: dateOf(invoice.issuedOn) }),
    reason && td(`printed.reasons.${reason}`),
    kind === 'challan' && td('printed.onApproval'),
    kind === 'challan' && seller.gstin && td('printed.ewayBill', { number: ewayBill ?? '_'.repeat(24) }),
    payment &&
      `${td('printed.receivedBy', { method: t(`words.method.${payment.method}`) })} ${payment.providerRef}`,
    payment && seller.gstin && td('printed.noTaxYet'),
  ].filter(Boolean);
}

function Sheet({ paper, copy }: { paper: Paper; copy?: string }) {
  const { seller, buyer, record } = paper;
  return (
    <section>
      <header>
        <div>
          <h1>{seller.name}</h1>
          <p>{seller.legalName}</p>
          <p>{seller.address}</p>
          <p>{seller.phone && td('printed.phone', { phone: formatPhone(seller.phone) })}</p>
          {seller.gstin && (
            <p>
              {[
                td('printed.gstin', { gstin: seller.gstin }),
                seller.state && td('printed.state', seller.state),
              ].join(' · ')}
            </p>
          )}
        </div>
        <div class="figure">
          <h2>
            {paper.kind === 'invoice' && !seller.gstin
              ? td('printed.plainBill')
              : td(`printed.titles.${paper.kind}`)}
          </h2>
          <p class="large">{paper.number}</p>
          <p>{dateOf(paper.issuedOn)}</p>
          <p>{t(`words.${record.kind}Number`, record)}</p>
          <small>{copy}</small>
        </div>
      </header>
      <div class="columns">
        <div>
          <h2>{td('printed.buyer')}</h2>
          <b>{buyer.name || td('printed.walkIn')}</b>
          <p>{buyer.address}</p>
        </div>
        <div>
          {notesOf(paper).map((note, index) => (
            <p key={index}>{note}</p>
          ))}
        </div>
      </div>
      <Lines paper={paper} />
      <small>{td('printed.inRupees')}</small>
      <div class="sign">
        {td('printed.signFor', { name: seller.legalName || seller.name })}
        <small>{td('printed.signatory')}</small>
      </div>
    </section>
  );
}

/** Drawn only from what the paper stored when it was issued. A challan comes in its three copies. */
export function printPaper(row: Row<'documents'>): string {
  const paper = { ...row, ...contentOf(row) };
  const copies = (['consignee', 'transporter', 'consigner'] as const).map((copy) => (
    <Sheet key={copy} paper={paper} copy={td(`printed.copies.${copy}`)} />
  ));
  // The title becomes the PDF's file name.
  return printed(
    paper.number.replaceAll('/', '-'),
    paper.kind === 'challan' ? copies : <Sheet paper={paper} />,
    styleOf(paper.number),
  );
}
