import type { Overview } from '@home-saree/domain/contract';
import { formatRupees, sumOf } from '@home-saree/domain/rules/money';
import { formatDay } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Row } from '@/ui/row';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';

const inks = { visit: 'primary', app: 'gold', counter: 'info', phone: 'success' } as const;
const channels = ['visit', 'app', 'counter', 'phone'] as const;
const height = 200;

type Day = Overview['days'][number];
const totalOf = (day: Day) => sumOf(channels, (channel) => day[channel]);

/** Stacked bars. Choosing one puts that day's figures in place of the period's. */
export function SalesChart({ days }: { days: Day[] }) {
  const { colours } = useTheme();
  const [date, setDate] = useState<string>();
  const chosen = days.find((day) => day.date === date);
  const shown = chosen ? [chosen] : days;
  const topPaise = Math.max(...days.map(totalOf));
  const ends = [days[0], days.at(-1)].map((day) => day && formatDay(day.date, 'D MMM'));
  const hairline = { borderColor: colours.line, borderTopWidth: 1, borderBottomWidth: 1 };

  return (
    <Stack gap="sm">
      <Row align="baseline" wrap>
        <Text variant="figure">{formatRupees(sumOf(shown, totalOf))}</Text>
        <Text tone="muted">{chosen ? formatDay(chosen.date) : td('today.overview.pickDay')}</Text>
      </Row>
      <Text variant="caption" tone="muted">
        {formatRupees(topPaise)}
      </Text>
      <View style={[hairline, { height, flexDirection: 'row' }]}>
        {days.map((day) => (
          <Pressable
            key={day.date}
            role="button"
            aria-label={`${formatDay(day.date)}: ${formatRupees(totalOf(day))}`}
            onPress={() => setDate(day === chosen ? undefined : day.date)}
            style={{
              flex: 1,
              flexDirection: 'column-reverse',
              alignItems: 'center',
              backgroundColor: day === chosen ? colours.sunken : undefined,
            }}
          >
            {channels.map((channel) => (
              <View
                key={channel}
                style={{
                  width: '72%',
                  height: `${(100 * day[channel]) / (topPaise || 1)}%`,
                  backgroundColor: colours[inks[channel]],
                }}
              />
            ))}
          </Pressable>
        ))}
      </View>
      <Row justify="space-between">
        {ends.map((label, index) => (
          <Text key={index} variant="caption" tone="muted">
            {label}
          </Text>
        ))}
      </Row>
      <Row wrap gap="lg">
        {channels.map((channel) => (
          <Row key={channel} gap="xs">
            <View style={{ width: 12, height: 12, backgroundColor: colours[inks[channel]] }} />
            <Text variant="small">{`${td(`orders.channels.${channel}`)} ${formatRupees(sumOf(shown, (day) => day[channel]))}`}</Text>
          </Row>
        ))}
      </Row>
    </Stack>
  );
}
