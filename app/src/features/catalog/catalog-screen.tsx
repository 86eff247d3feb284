import { t } from '@home-saree/domain/text';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ShopActions } from '@/features/shell';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { useLayout } from '@/ui/use-layout';
import { ActiveFilters } from './active-filters';
import { CatalogResults } from './catalog-results';
import { CatalogSearch } from './catalog-search';
import { FilterPanel } from './filter-panel';
import { FilterSheet } from './filter-sheet';
import { SortChoice } from './sort-choice';
import { FiltersFromAddress } from './use-filters';

export function CatalogScreen() {
  const { wide, gutter } = useLayout();
  return (
    <Screen
      title={wide ? undefined : t('catalog.title')}
      actions={wide ? undefined : <ShopActions />}
      width="wide"
      scroll={false}
      aboveTabs
    >
      <FiltersFromAddress>
        <Row gap="none" align="stretch" grow>
          {wide && (
            <ScrollView style={styles.sidebar} contentContainerStyle={styles.sidebarContent}>
              <Text variant="display" level={1}>
                {t('catalog.title')}
              </Text>
              <FilterPanel />
            </ScrollView>
          )}
          <Stack gap="none" grow>
            <Row gap={wide ? 'xl' : 'sm'} style={[styles.tools, { paddingHorizontal: gutter }]}>
              <View style={styles.search}>
                <CatalogSearch />
              </View>
              {wide ? <SortChoice /> : <FilterSheet />}
            </Row>
            <ActiveFilters />
            <CatalogResults header={<View style={styles.aboveGrid}>{!wide && <SortChoice />}</View>} />
          </Stack>
        </Row>
      </FiltersFromAddress>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sidebar: { flexGrow: 0, width: 300 },
  sidebarContent: { gap: space.sm, paddingTop: space.md, paddingLeft: space.xxl, paddingBottom: space.xl },
  tools: { paddingVertical: space.sm },
  search: { flex: 1 },
  aboveGrid: { paddingBottom: space.sm },
});
