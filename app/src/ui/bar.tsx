import { View } from 'react-native';
import { useTheme } from './theme';

/** A share from 0 to 1. Its figure must be written beside it, since screen readers skip it. */
export function Bar({ share }: { share: number }) {
  const { colours } = useTheme();
  return (
    <View aria-hidden style={{ height: 10, backgroundColor: colours.sunken }}>
      <View style={{ height: '100%', width: `${100 * share}%`, backgroundColor: colours.primary }} />
    </View>
  );
}
