import { t } from '@home-saree/domain/text';
import { Facts } from '@/ui/facts';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import type { ShownSaree } from './use-saree';

export function SareeFacts({ saree }: { saree: ShownSaree }) {
  const facts = [
    ['fabric', t(`words.fabric.${saree.fabric}`)],
    ['weave', saree.weave],
    ['colour', saree.colour],
    ['length', t('catalog.saree.metres', { metres: saree.lengthM })],
    ['blouse', t(saree.blouseIncluded ? 'catalog.saree.blouseIncluded' : 'catalog.saree.blouseNotIncluded')],
    ['occasions', saree.occasions.map((occasion) => t(`words.occasion.${occasion}`)).join(', ')],
    ['tagCode', saree.sku],
  ] as const;
  return (
    <Section title={t('catalog.saree.about')}>
      <Facts rows={facts.map(([name, value]) => ({ label: t(`catalog.saree.${name}`), value }))} />
      {saree.description ? <Text>{saree.description}</Text> : null}
    </Section>
  );
}
