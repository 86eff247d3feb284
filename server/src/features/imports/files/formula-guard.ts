// A spreadsheet runs a cell that starts with one of these, unless an apostrophe comes first.
const formulaStart = /^'*[=+\-@＝＋－＠\t\r]/;

export const guardFormula = (text: string) => (formulaStart.test(text) ? `'${text}` : text);

/** The exact reverse. WooCommerce guards its exports in the same way. */
export const unguardFormula = (cell: string) =>
  cell[0] === "'" && formulaStart.test(cell) ? cell.slice(1) : cell;
