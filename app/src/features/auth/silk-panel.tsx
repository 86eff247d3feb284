import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Pattern, Rect, Stop } from 'react-native-svg';
import { themes } from '@/ui/tokens';

/** Cloth keeps its colours in dark mode. */
export const silk = {
  body: themes.light.colours.primary,
  shade: themes.dark.colours.onPrimary,
  border: themes.dark.colours.successSoft,
  zari: themes.dark.colours.gold,
  ink: themes.light.colours.onPrimary,
};

const mango = 'M0 9C-7 9-9 2-5-3C-2-7 3-7 3-12C9-6 9 9 0 9Z';
const borderHeight = 78;

function Butta({ x, y }: { x: number; y: number }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d={mango} fill="none" stroke={silk.zari} />
      <Path d={mango} fill={silk.zari} transform="translate(0 1.5) scale(0.45)" />
    </G>
  );
}

function Border({ scale }: { scale: number }) {
  return (
    <Svg width="100%" height={borderHeight * scale}>
      <Defs>
        <Pattern id="korvai" width={32 * scale} height={borderHeight * scale} patternUnits="userSpaceOnUse">
          <G transform={`scale(${scale})`}>
            <Path d="M0 24h3v-5h4v-5h4v-5h3l2-8l2 8h3v5h4v5h4v5h3v54H0z" fill={silk.border} />
            <Path d="M0 24h3v-5h4v-5h4v-5h3l2-8l2 8h3v5h4v5h4v5h3" fill="none" stroke={silk.zari} />
            <Path
              d="M16 14l3 5l-3 5l-3-5zM0 28h32v2H0zM0 32h32v.7H0zM0 63.3h32v.7H0zM0 66h32v2H0zM0 72h32v6H0z"
              fill={silk.zari}
            />
            <Path d="M0 48l16-12l16 12l-16 12z" fill="none" stroke={silk.zari} />
            <Circle
              cx={16}
              cy={48}
              r={4.5}
              fill="none"
              stroke={silk.zari}
              strokeWidth={2.5}
              strokeDasharray="1.77"
            />
            <Circle cx={16} cy={48} r={1.6} fill={silk.zari} />
            {[0, 32].flatMap((x) =>
              [39, 57].map((y) => <Circle key={`${x} ${y}`} cx={x} cy={y} r={1.6} fill={silk.zari} />),
            )}
          </G>
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#korvai)" />
    </Svg>
  );
}

const folds = [0.5, 0.05, 0.3, 0, 0.12, 0.42, 0.04, 0.55];

interface SilkPanelProps {
  borderScale: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A length of maroon silk, with mango buttas and a temple border along its foot. */
export function SilkPanel({ borderScale, style, children }: SilkPanelProps) {
  return (
    <View style={[styles.cloth, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <Pattern id="buttas" width={88} height={104} patternUnits="userSpaceOnUse">
              <Butta x={22} y={26} />
              <Butta x={66} y={78} />
              <Circle cx={66} cy={26} r={1.4} fill={silk.zari} />
              <Circle cx={22} cy={78} r={1.4} fill={silk.zari} />
            </Pattern>
            <LinearGradient id="folds" x1="0" y1="0" x2="1" y2="0.25">
              {folds.map((opacity, index) => (
                <Stop
                  key={index}
                  offset={index / (folds.length - 1)}
                  stopColor={silk.shade}
                  stopOpacity={opacity}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#buttas)" opacity={0.2} />
          <Rect width="100%" height="100%" fill="url(#folds)" />
        </Svg>
      </View>
      {children}
      <View aria-hidden>
        <Border scale={borderScale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ cloth: { backgroundColor: silk.body, overflow: 'hidden' } });
