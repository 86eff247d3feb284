import { formatRupees } from '@home-saree/domain/rules/money';
import { colourFamilies, fabrics, occasions, sareeSorts } from '@home-saree/domain/rules/sarees';
import { t } from '@home-saree/domain/text';

/** In rupees, as they appear in the address. Either end may be open. */
export const budgets = ['0-3000', '3000-10000', '10000-25000', '25000-'] as const;
type Budget = (typeof budgets)[number];

export function budgetRange(budget: Budget) {
  const [min = 0, max = 0] = budget.split('-').map((rupees) => Number(rupees) * 100);
  return { minPricePaise: min || undefined, maxPricePaise: max || undefined };
}

export function budgetLabel(budget: Budget): string {
  const { minPricePaise = 0, maxPricePaise = 0 } = budgetRange(budget);
  const wording = !minPricePaise ? 'upTo' : maxPricePaise ? 'between' : 'from';
  return t(`catalog.filters.${wording}`, {
    min: formatRupees(minPricePaise),
    max: formatRupees(maxPricePaise),
  });
}

/** An address can hold anything, so a value that the shop doesn't offer is ignored. */
export function readFilters(params: Record<string, string | string[] | undefined>) {
  const text = (name: string) => [params[name]].flat()[0]?.trim() || undefined;
  const oneOf = <Value extends string>(name: string, values: readonly Value[]) =>
    values.find((value) => value === text(name));
  return {
    q: text('q'),
    category: text('category'),
    fabric: oneOf('fabric', fabrics),
    occasion: oneOf('occasion', occasions),
    budget: oneOf('budget', budgets),
    colour: oneOf('colour', colourFamilies),
    inStock: oneOf('inStock', ['true'] as const),
    sort: oneOf('sort', sareeSorts),
  };
}

export type Filters = Partial<ReturnType<typeof readFilters>>;
