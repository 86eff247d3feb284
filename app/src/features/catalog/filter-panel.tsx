import { fabrics, occasions } from '@home-saree/domain/rules/sarees';
import { t } from '@home-saree/domain/text';
import { useQuery } from '@tanstack/react-query';
import { ChipGroup, type Option } from '@/ui/chip-group';
import { Stack } from '@/ui/stack';
import { SwitchRow } from '@/ui/switch-row';
import { ColourSwatches } from './colour-swatches';
import { budgetLabel, budgets } from './filters';
import { categoriesQuery } from './queries';
import { useFilters } from './use-filters';

export function FilterPanel() {
  const { filters, change } = useFilters();
  const { data: categories = [] } = useQuery(categoriesQuery);

  // Pressing the chosen one again lets it go.
  const toggle = (name: keyof typeof filters) => (value: string) =>
    change({ [name]: value === filters[name] ? undefined : value });

  const group = (name: 'occasion' | 'fabric' | 'category' | 'budget', options: Option<string>[]) =>
    options.length > 0 && (
      <ChipGroup
        label={t(`catalog.filters.${name}`)}
        options={options}
        value={filters[name]}
        onChange={toggle(name)}
      />
    );

  return (
    <Stack gap="lg">
      <SwitchRow
        label={t('catalog.filters.inStock')}
        value={Boolean(filters.inStock)}
        onChange={(on) => change({ inStock: on ? 'true' : undefined })}
      />
      {group(
        'occasion',
        occasions.map((value) => ({ value, label: t(`words.occasion.${value}`) })),
      )}
      {group(
        'fabric',
        fabrics.map((value) => ({ value, label: t(`words.fabric.${value}`) })),
      )}
      <ColourSwatches value={filters.colour} onPress={toggle('colour')} />
      {group(
        'budget',
        budgets.map((value) => ({ value, label: budgetLabel(value) })),
      )}
      {group(
        'category',
        categories.map(({ id, name }) => ({ value: id, label: name })),
      )}
    </Stack>
  );
}
