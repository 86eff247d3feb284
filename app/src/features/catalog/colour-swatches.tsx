import { colourFamilies, type ColourFamily } from '@home-saree/domain/rules/sarees';
import { t } from '@home-saree/domain/text';
import { View } from 'react-native';
import { Pressable } from '@/ui/pressable';
import { Row } from '@/ui/row';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius, space, touchTarget } from '@/ui/tokens';

/** The colours of cloth, so they are the same in both themes. */
const dyes: Record<ColourFamily, string> = {
  red: '#A81C2B',
  pink: '#DB5C8C',
  orange: '#DD6B20',
  yellow: '#EDBE2F',
  green: '#22704A',
  blue: '#1F4F96',
  purple: '#62307F',
  gold: '#BD9540',
  white: '#FAF5E8',
  grey: '#8E8E92',
  brown: '#6D452B',
  black: '#1B1819',
};

interface ColourSwatchesProps {
  value: ColourFamily | undefined;
  onPress: (colour: ColourFamily) => void;
}

export function ColourSwatches({ value, onPress }: ColourSwatchesProps) {
  const styles = useStyles();
  return (
    <Stack gap="xs">
      <Text variant="label">{t('catalog.filters.colour')}</Text>
      <Row role="radiogroup" aria-label={t('catalog.filters.colour')} gap="xs" wrap>
        {colourFamilies.map((colour) => (
          <Pressable
            key={colour}
            role="radio"
            aria-checked={colour === value}
            onPress={() => onPress(colour)}
            style={[styles.swatch, colour === value && styles.chosen]}
          >
            <View style={[styles.dye, { backgroundColor: dyes[colour] }]} />
            <Text variant="caption" tone={colour === value ? 'primary' : 'muted'}>
              {t(`catalog.colour.${colour}`)}
            </Text>
          </Pressable>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  swatch: {
    minWidth: touchTarget + space.xxs,
    alignItems: 'center',
    gap: space.xxs,
    paddingTop: 6,
    paddingHorizontal: space.xxs,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colours.primary, backgroundColor: colours.primarySoft },
  dye: { width: 34, height: 34, borderRadius: radius.sm, borderWidth: 1, borderColor: colours.line },
}));
