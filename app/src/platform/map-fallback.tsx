import { t } from '@home-saree/domain/text';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { showInMaps } from './links';
import type { MapViewProps } from './types';

/** Stands in wherever no map can be drawn. */
export function MapFallback({ pins, centre, label, colours, fontFamily }: MapViewProps) {
  const point = pins.find((pin) => pin.kind === 'stylist') ?? pins[0] ?? centre;
  return (
    <View style={[styles.panel, { backgroundColor: colours.sunken }]}>
      <Text style={[styles.text, { color: colours.text, fontFamily }]}>{label}</Text>
      {point ? (
        <Pressable
          role="link"
          onPress={() => showInMaps(point)}
          style={({ pressed }) => [styles.link, pressed && styles.pressed]}
        >
          <Text style={[styles.text, styles.underlined, { color: colours.primary, fontFamily }]}>
            {t('platform.openInMaps')}
          </Text>
        </Pressable>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: 16, paddingVertical: 12, borderRadius: 4 },
  text: { fontSize: 16 },
  link: { minHeight: 48, justifyContent: 'center', alignSelf: 'flex-start' },
  underlined: { textDecorationLine: 'underline' },
  pressed: { opacity: 0.6 },
});
