import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Picture } from './picture';
import { makeStyles, useTheme } from './theme';
import { photoAspect, radius } from './tokens';

interface PhotoProps {
  uri?: string | null;
  /** Shown beneath the picture while it loads. */
  colour?: string | null;
  /** Empty when the name is written beside it. */
  alt: string;
  /** Without one, the photo fills the width of its parent. */
  width?: number;
  style?: StyleProp<ViewStyle>;
}

export function Photo({ uri, colour, alt, width, style }: PhotoProps) {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string>();
  const naming = alt
    ? ({ role: 'img', 'aria-label': alt, accessible: true } as const)
    : { 'aria-hidden': true };
  return (
    <View
      {...naming}
      style={[styles.frame, width ? { width } : null, colour ? { backgroundColor: colour } : null, style]}
    >
      {uri ? (
        <Picture uri={uri} onError={() => setFailedUri(uri)} onLoad={() => setFailedUri(undefined)} />
      ) : null}
      {(!uri || uri === failedUri) && <FoldedCloth />}
    </View>
  );
}

function FoldedCloth() {
  const { colours } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 90 120" style={{ position: 'absolute' }}>
      <Path d="M45 44l7 10-7 10-7-10z" fill="none" stroke={colours.gold} strokeWidth={0.8} />
      <Path
        d={`M45 50l2.8 4-2.8 4-2.8-4zM0 104${'l3-5l3 5'.repeat(15)}v5H0zM0 111h90v1H0z`}
        fill={colours.gold}
        opacity={0.7}
      />
    </Svg>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  frame: {
    width: '100%',
    aspectRatio: photoAspect,
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colours.sunken,
  },
}));
