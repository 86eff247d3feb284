import type { ListedSaree } from '@home-saree/domain/contract';
import { limits } from '@home-saree/domain/rules/limits';
import { formatRupees } from '@home-saree/domain/rules/money';
import { t } from '@home-saree/domain/text';
import { useQuery } from '@tanstack/react-query';
import { memo } from 'react';
import { View } from 'react-native';
import { photoProps } from '@/lib/photo-url';
import { shopQuery } from '@/lib/queries';
import { Button } from '@/ui/button';
import { fleeting } from '@/ui/host';
import { Photo } from '@/ui/photo';
import { Row } from '@/ui/row';
import { Stack } from '@/ui/stack';
import { SuitcaseDrawing } from '@/ui/suitcase-drawing';
import { TempleBorder } from '@/ui/temple-border';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { useLayout } from '@/ui/use-layout';

const steps = ['choose', 'visit', 'keep'] as const;
const cloths = [0, 1, 2];

/** It is dressed in the shop's own sarees: their photos behind, and their colours in the suitcase. */
export const SuitcaseBanner = memo(function SuitcaseBanner({ sarees }: { sarees: readonly ListedSaree[] }) {
  const styles = useStyles();
  const { width, wide, cramped } = useLayout();
  // On a tablet the photos take the width that the headline needs beside the drawing.
  const hasRoom = wide ? width >= 1100 : !cramped;
  const { data: shop } = useQuery(shopQuery);
  const pictured = sarees.filter((saree) => saree.photos.length > 0).slice(0, limits.suitcasePieces);

  return (
    <View style={[styles.banner, wide && styles.beside]}>
      <Row gap="xxs" align="stretch" style={wide ? styles.wideCloths : styles.cloths}>
        {cloths.map((at) => {
          // The first photo shows again under New arrivals.
          const [first, second = first] = pictured[at]?.photos ?? [];
          return (
            <Photo key={at} {...photoProps(second, wide ? 'page' : 'grid')} alt="" style={styles.cloth} />
          );
        })}
      </Row>
      {!wide && <TempleBorder />}
      <Stack gap={wide ? 'xl' : 'md'} style={wide ? styles.wideWords : styles.words}>
        <Row align="flex-end">
          <Stack gap="xxs" grow>
            <Text variant="eyebrow" tone="primary">
              {t('catalog.home.eyebrow')}
            </Text>
            <Text variant={wide ? 'display' : 'title'} level={1} style={wide && styles.wideHeadline}>
              {t('catalog.home.headline')}
            </Text>
          </Stack>
          {hasRoom && (
            <View style={!wide && styles.overlapping}>
              <SuitcaseDrawing
                colours={pictured.map((saree) => saree.photos[0]?.placeholder)}
                capacity={limits.suitcasePieces}
                width={wide ? 140 : 112}
              />
            </View>
          )}
        </Row>
        <Stack role="list" gap={wide ? 'md' : 'xs'}>
          {steps.map((step, at) => (
            <Row key={step} role="listitem" gap={wide ? 'md' : 'sm'} align="baseline">
              <Text variant={wide ? 'strong' : 'label'} tone="primary" style={styles.number}>
                {at + 1}
              </Text>
              <Text variant={wide ? 'body' : 'small'}>
                {t(`catalog.home.steps.${step}`, { pieces: limits.suitcasePieces })}
              </Text>
            </Row>
          ))}
        </Stack>
        <Stack gap="sm" align={wide ? 'flex-start' : 'stretch'}>
          <Button label={t('catalog.wishes.book')} href="/suitcase" style={wide && styles.wideButton} />
          <Text
            {...fleeting}
            variant="small"
            tone="muted"
            align={wide ? 'left' : 'center'}
            style={styles.oneLine}
          >
            {shop && t('catalog.home.deposit', { deposit: formatRupees(shop.depositPaise) })}
          </Text>
        </Stack>
      </Stack>
    </View>
  );
});

const useStyles = makeStyles(({ colours }) => ({
  banner: { overflow: 'hidden', borderRadius: radius.md, backgroundColor: colours.sunken },
  beside: { flexDirection: 'row-reverse' },
  cloths: { aspectRatio: 9 / 4, maxHeight: 240, width: '100%' },
  wideCloths: { width: '56%' },
  cloth: { flex: 1, aspectRatio: 'auto', borderRadius: 0 },
  words: { padding: space.lg, paddingTop: space.md, paddingBottom: space.md },
  wideWords: { flex: 1, padding: space.xxl, paddingVertical: space.xxxl },
  wideHeadline: { fontSize: 40, lineHeight: 48 },
  overlapping: { marginTop: -space.xxxl },
  number: { minWidth: space.md, flexShrink: 0 },
  oneLine: { minHeight: 22 },
  wideButton: { minWidth: 240 },
}));
