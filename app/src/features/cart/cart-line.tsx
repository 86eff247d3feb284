import { formatRupees } from '@home-saree/domain/rules/money';
import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { t } from '@home-saree/domain/text';
import { photoProps } from '@/lib/photo-url';
import { Button, type ButtonProps } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Photo } from '@/ui/photo';
import { Pressable } from '@/ui/pressable';
import { Row } from '@/ui/row';
import { Stack } from '@/ui/stack';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { useLayout } from '@/ui/use-layout';
import { useCart } from './use-cart';
import type { PricedLine } from './use-priced-cart';

export function CartLine({ line: { saree, qty, photo, problem } }: { line: PricedLine }) {
  const styles = useStyles();
  const { wide } = useLayout();
  const { setQty, remove } = useCart();
  const { id, name, stock, pricePaise } = saree;
  const gone = stock === 0;

  const remedies: Record<NonNullable<typeof problem>, ButtonProps> = {
    short: { label: t('cart.changeTo', { stock }), onPress: () => setQty(saree, stock) },
    soldOut: { label: t('cart.seeSimilar'), href: screenPaths.saree(id) },
    withdrawn: { label: t('cart.seeSimilar'), href: screenPaths.catalog(saree.categoryId) },
  };

  return (
    <Stack style={styles.line}>
      <Pressable href={screenPaths.saree(id)} feedback="fade">
        <Row gap="lg" align="flex-start">
          <Photo {...photoProps(photo, 'grid')} alt="" width={wide ? 112 : 84} style={gone && styles.faded} />
          <Stack gap="xxs" grow>
            <Text variant={wide ? 'heading' : 'body'}>{name}</Text>
            <Text variant="small" tone="muted">
              {saree.weave || t(`words.fabric.${saree.fabric}`)}
            </Text>
            <Row gap="sm" align="baseline" wrap>
              <Text variant="strong" tone={gone ? 'muted' : 'text'} style={gone && styles.struck}>
                {formatRupees(pricePaise * qty)}
              </Text>
              {qty > 1 && (
                <Text variant="small" tone="muted">
                  {t('cart.each', { price: formatRupees(pricePaise) })}
                </Text>
              )}
            </Row>
          </Stack>
        </Row>
      </Pressable>
      {problem && (
        <Notice
          tone="warning"
          message={t(`cart.problem.${problem}`, { qty, stock })}
          action={remedies[problem]}
        />
      )}
      <Row justify="flex-end" wrap>
        {!problem && (
          <>
            <Stepper
              label={t('cart.quantityOf', { name })}
              value={qty}
              min={1}
              max={stock}
              onChange={(wanted) => setQty(saree, wanted)}
            />
            <Text variant="caption" tone="muted" aria-live="polite" style={styles.cap}>
              {qty === stock ? t('cart.allWeHave', { count: stock }) : ''}
            </Text>
          </>
        )}
        <Button
          variant={gone ? 'secondary' : 'quiet'}
          label={t('cart.remove')}
          aria-label={t('cart.removeNamed', { name })}
          onPress={() => remove([id])}
        />
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  line: { paddingBottom: space.lg, borderBottomWidth: 1, borderColor: colours.line },
  faded: { opacity: 0.55 },
  struck: { textDecorationLine: 'line-through' },
  cap: { flex: 1, minWidth: 64 },
}));
