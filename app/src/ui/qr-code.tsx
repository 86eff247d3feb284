import { qrPath } from '@home-saree/domain/rules/qr-path';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

/** Always black on white, which is what scanners expect. */
export function QrCode({ text, label, width = 220 }: { text: string; label: string; width?: number }) {
  const { path, size } = qrPath(text);
  return (
    <View role="img" aria-label={label} accessible>
      <Svg width={width} height={width} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill="#fff" />
        <Path d={path} fill="#000" />
      </Svg>
    </View>
  );
}
