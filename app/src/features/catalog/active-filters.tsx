import { t } from '@home-saree/domain/text';
import X from 'lucide-react-native/icons/x';
import { ScrollView } from 'react-native';
import { Chip } from '@/ui/chip';
import { space } from '@/ui/tokens';
import { useLayout } from '@/ui/use-layout';
import { useFilters } from './use-filters';

export function ActiveFilters() {
  const { active, change } = useFilters();
  const { gutter, wide } = useLayout();
  if (active.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={wide}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ gap: space.sm, paddingHorizontal: gutter }}
    >
      {active.map(({ name, label }) => (
        <Chip
          key={name}
          selected
          icon={X}
          label={label}
          aria-label={t('catalog.filters.remove', { filter: label })}
          onPress={() => change({ [name]: undefined })}
        />
      ))}
    </ScrollView>
  );
}
