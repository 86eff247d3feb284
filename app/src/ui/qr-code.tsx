import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

/** Always black on white, which is what scanners expect. */
export function QrCode({ text, label, width = 220 }: { text: string; label: string; width?: number }) {
  const { data, size } = encode(text, { ecc: 'M', border: 4 });
  const modules = data
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return (
    <View role="img" aria-label={label} accessible>
      <Svg width={width} height={width} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill="#fff" />
        <Path d={modules} fill="#000" />
      </Svg>
    </View>
  );
}
