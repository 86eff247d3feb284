import { t } from '@home-saree/domain/text';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { Button } from '@/ui/button';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { FilterPanel } from './filter-panel';
import { useFilters } from './use-filters';

/** The Filters button and its sheet. Each choice applies at once, so the results are ready when it closes. */
export function FilterSheet() {
  const [open, setOpen] = useState(false);
  const { isNarrowed, clear } = useFilters();
  const close = () => setOpen(false);
  return (
    <>
      <Button
        variant="quiet"
        icon={SlidersHorizontal}
        label={t('catalog.filters.title')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={close}
        title={t('catalog.filters.title')}
        footer={
          <Row>
            <Button
              grow
              variant="secondary"
              label={t('catalog.filters.clear')}
              disabled={!isNarrowed}
              onPress={clear}
            />
            <Button grow label={t('catalog.filters.show')} onPress={close} />
          </Row>
        }
      >
        <FilterPanel />
      </Sheet>
    </>
  );
}
