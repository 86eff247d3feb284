import { sareeSorts } from '@home-saree/domain/rules/sarees';
import { t } from '@home-saree/domain/text';
import { ChipGroup } from '@/ui/chip-group';
import { useFilters } from './use-filters';

export function SortChoice() {
  const { filters, change } = useFilters();
  return (
    <ChipGroup
      scroll
      hideLabel
      label={t('catalog.sortBy')}
      options={sareeSorts.map((value) => ({ value, label: t(`catalog.sort.${value}`) }))}
      value={filters.sort ?? 'newest'}
      onChange={(sort) => change({ sort })}
    />
  );
}
