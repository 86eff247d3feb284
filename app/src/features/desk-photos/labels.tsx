import { indiaDate } from '@home-saree/domain/rules/india-time';
import { td } from '@home-saree/domain/text/desk';
import { useQuery } from '@tanstack/react-query';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { api } from '@/lib/api';
import { useNow } from '@/lib/clock';
import { apiList } from '@/lib/queries';
import { usePrint } from '@/lib/use-print';
import { Button } from '@/ui/button';
import { ChipGroup } from '@/ui/chip-group';
import { Section } from '@/ui/section';

export function Labels() {
  const [which, setWhich] = useState('all');
  const today = indiaDate(useNow());
  const categories = useQuery(apiList('GET /categories')).data ?? [];
  const query = {
    addedFrom: which === 'today' ? today : undefined,
    category: categories.find(({ id }) => id === which)?.id,
  };
  const print = usePrint(() => api('GET /tags/labels', { query }));
  return (
    <Section title={td('tags.labels.title')} detail={td('tags.labels.help')}>
      <ChipGroup
        label={td('tags.labels.which')}
        hideLabel
        options={[
          { value: 'all', label: td('tags.labels.all') },
          { value: 'today', label: td('tags.labels.today') },
          ...categories.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={which}
        onChange={setWhich}
      />
      <Button variant="secondary" icon={Printer} label={td('tags.labels.print')} {...print} />
    </Section>
  );
}
