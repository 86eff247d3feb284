import { sumOf } from '@home-saree/domain/rules/money';
import { td } from '@home-saree/domain/text/desk';
import type { month } from '@home-saree/domain/text/desk/month';
import type { Cell } from '../../core/workbook/write-workbook';

export const headings = (...names: (keyof typeof month.columns)[]) =>
  names.map((name) => td(`month.columns.${name}`));
export const rupees = (paise: number): Cell => ({ rupees: paise / 100 });
export const totalOf = (rows: { paise: number }[]) => sumOf(rows, (row) => row.paise);
