import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from './theme';

interface SuitcaseDrawingProps {
  /** One for each saree inside. A missing colour is drawn in the shop's maroon. */
  colours: readonly (string | null | undefined)[];
  capacity: number;
  width: number;
}

const inside = { left: 11, bottom: 89, height: 57 };
const fold = { width: 48, gap: 2 };

/** An open suitcase holding two piles of folded sarees, with an outline for each place still free. */
export function SuitcaseDrawing({ colours: cloths, capacity, width }: SuitcaseDrawingProps) {
  const { colours } = useTheme();
  const pitch = inside.height / Math.ceil(capacity / 2);
  const height = pitch - fold.gap;
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 100) / 120} viewBox="0 0 120 100">
        <Path d="M45 15V8q0-5 5-5h20q5 0 5 5v7" fill="none" stroke={colours.leather} strokeWidth={3.5} />
        <Path d="M41 11h8v5h-8zM71 11h8v5h-8zM14 95h12v4H14zM94 95h12v4H94z" fill={colours.gold} />
        <Rect x={2} y={15} width={116} height={81} rx={7} fill={colours.leather} />
        <Rect x={6} y={24} width={108} height={68} rx={3} fill={colours.surface} />
        <Path d={`M6 23v1${'l3 4.5l3-4.5'.repeat(18)}v-1z`} fill={colours.gold} />
        {Array.from({ length: capacity }, (_, place) => {
          const x = inside.left + (place % 2) * (fold.width + fold.gap);
          const y = inside.bottom - height - Math.floor(place / 2) * pitch;
          const shape = { width: fold.width, height, rx: height / 2.6 };
          return (
            <G key={place} transform={`translate(${x} ${y})`}>
              {place < cloths.length ? (
                <>
                  <Rect
                    {...shape}
                    fill={cloths[place] ?? colours.leather}
                    stroke={colours.pressed}
                    strokeWidth={0.8}
                  />
                  <Path d={`M34 0h5v${height}h-5zM40.5 0h1v${height}h-1z`} fill={colours.gold} />
                  <Path
                    d={`M7 ${height * 0.58}H${fold.width}`}
                    stroke={colours.scrim}
                    strokeOpacity={0.45}
                    strokeWidth={0.7}
                  />
                </>
              ) : (
                <Rect
                  {...shape}
                  fill="none"
                  stroke={colours.outline}
                  strokeOpacity={0.55}
                  strokeWidth={0.7}
                  strokeDasharray="2 2"
                />
              )}
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
