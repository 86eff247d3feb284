import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from './theme';
import { useLayout } from './use-layout';

const pitch = 10;
const height = 6;

export function TempleBorder() {
  const { colours } = useTheme();
  const { width } = useLayout();
  const teeth = 'l1 0l4 5l4 -5l1 0'.repeat(Math.ceil(width / pitch));
  return (
    <View aria-hidden style={{ height, alignSelf: 'stretch' }}>
      <Svg width="100%" height={height}>
        <Path d={`M0 0v1${teeth}v-1z`} fill={colours.gold} />
      </Svg>
    </View>
  );
}
