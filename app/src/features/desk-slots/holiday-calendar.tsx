import { indiaDate, inIndia } from '@home-saree/domain/rules/india-time';
import { formatDay } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import { useNow } from '@/lib/clock';
import { toggled } from '@/lib/toggled';
import { IconButton } from '@/ui/icon-button';
import { Pressable } from '@/ui/pressable';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { touchTarget } from '@/ui/tokens';
import { weekdays } from './pattern-row';

export function HolidayCalendar({
  value,
  onChange,
}: {
  value: string[];
  onChange: (dates: string[]) => void;
}) {
  const styles = useStyles();
  const now = useNow();
  const [monthsAhead, setMonthsAhead] = useState(0);
  const first = inIndia(now).startOf('month').add(monthsAhead, 'month');
  const dates = Array.from({ length: first.daysInMonth() }, (_, day) =>
    first.add(day, 'day').format('YYYY-MM-DD'),
  );
  const blanks = weekdays.findIndex((weekday) => weekday.value === first.day());
  return (
    <View>
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label={td('slots.pattern.lastMonth')}
          disabled={monthsAhead === 0}
          onPress={() => setMonthsAhead(monthsAhead - 1)}
        />
        <Text variant="strong">{first.format('MMMM YYYY')}</Text>
        <IconButton
          icon={ChevronRight}
          label={td('slots.pattern.nextMonth')}
          onPress={() => setMonthsAhead(monthsAhead + 1)}
        />
      </Row>
      <View style={styles.grid}>
        {[...weekdays.map(({ label }) => label), ...Array<string>(blanks).fill('')].map((label, index) => (
          <View key={index} aria-hidden style={styles.cell}>
            <Text variant="caption" tone="muted">
              {label}
            </Text>
          </View>
        ))}
        {dates.map((date, index) => {
          const [isHoliday, isPast] = [value.includes(date), date < indiaDate(now)];
          return (
            <Pressable
              key={date}
              role="checkbox"
              aria-checked={isHoliday}
              aria-label={formatDay(date)}
              disabled={isPast}
              style={[styles.cell, isHoliday && styles.holiday, isPast && styles.past]}
              onPress={() => onChange(toggled(value, date))}
            >
              <Text tone={isHoliday ? 'onPrimary' : 'text'}>{index + 1}</Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', minHeight: touchTarget, alignItems: 'center', justifyContent: 'center' },
  holiday: { backgroundColor: colours.primary },
  past: { opacity: 0.35 },
}));
