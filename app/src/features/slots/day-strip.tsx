import { formatDay, t } from '@home-saree/domain/text';
import { ScrollView, View } from 'react-native';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { useLayout } from '@/ui/use-layout';

interface DayStripProps {
  days: { date: string; hasPlace: boolean }[];
  value: string;
  onChange: (date: string) => void;
}

export function DayStrip({ days, value, onChange }: DayStripProps) {
  const styles = useStyles();
  const { wide } = useLayout();
  const strip = (
    <View
      role="radiogroup"
      aria-label={t('checkout.slots.day')}
      style={[styles.strip, wide && styles.wrapped]}
    >
      {days.map(({ date, hasPlace }) => {
        const isChosen = date === value;
        const tone = isChosen ? 'onPrimary' : hasPlace ? 'text' : 'muted';
        return (
          <Pressable
            key={date}
            role="radio"
            aria-checked={isChosen}
            aria-label={formatDay(date)}
            feedback={isChosen ? 'fade' : 'wash'}
            onPress={() => onChange(date)}
            style={[styles.day, !hasPlace && styles.full, isChosen && styles.chosen]}
          >
            <Text variant="caption" tone={tone}>
              {formatDay(date, 'ddd')}
            </Text>
            <Text variant="figure" tone={tone}>
              {formatDay(date, 'D')}
            </Text>
            <Text variant="caption" tone={tone}>
              {formatDay(date, 'MMM')}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
  // A mouse cannot easily scroll sideways.
  if (wide) return strip;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      {strip}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  scroller: { flexGrow: 0 },
  strip: { flexDirection: 'row', gap: space.sm },
  wrapped: { flexWrap: 'wrap' },
  day: {
    minWidth: 64,
    alignItems: 'center',
    padding: space.sm,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  full: { backgroundColor: colours.sunken },
  chosen: { backgroundColor: colours.primary, borderColor: colours.primary },
}));
