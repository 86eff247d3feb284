// Runs in Node, during the web build. See scripts/bundle/web-page.js.
import { renderToStaticMarkup } from 'react-dom/server';
import { Appearance, Dimensions, StyleSheet, View } from 'react-native';
import { SignInFrame } from '@/features/auth/sign-in-frame';
import { Display } from '@/ui/display';
import { fontFiles } from '@/ui/font-files';
import { languageFontFiles } from '@/ui/language-font-files';
import { fontsOf } from '@/ui/language-fonts';
import { Skeleton } from '@/ui/skeleton';
import { Stack } from '@/ui/stack';
import { useTheme } from '@/ui/theme';
import { touchTarget } from '@/ui/tokens';
import { wideFrom } from '@/ui/use-layout';

const demoStripHeight = 80;

/** The sign-in screen, with blanks for what would not answer a tap yet. */
function FirstPaint({ demo }: { demo: boolean }) {
  const { colours } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colours.ground }}>
      {demo && <View style={{ height: demoStripHeight, backgroundColor: colours.infoSoft }} />}
      <SignInFrame>
        <Stack gap="lg">
          <Skeleton width="70%" height={touchTarget} />
          <Skeleton width="40%" height={31} />
          <Skeleton width="85%" height={37} />
          <Skeleton height={touchTarget} />
          <Skeleton height={touchTarget} />
        </Stack>
      </SignInFrame>
    </View>
  );
}

const widths = [
  { width: 400, media: `(max-width: ${wideFrom - 0.01}px)` },
  { width: wideFrom, media: `(min-width: ${wideFrom}px)` },
];

/** One picture for each kind of screen, with the media query that tells it. */
export function drawFirstPaints(demo: boolean) {
  return widths.flatMap(({ width, media }) =>
    (['light', 'dark'] as const).map((scheme) => {
      Dimensions.set({ window: { width, height: 800, scale: 1, fontScale: 1 } });
      Appearance.getColorScheme = () => scheme;
      const html = renderToStaticMarkup(
        <Display>
          <FirstPaint demo={demo} />
        </Display>,
      );
      return { media: `${media} and (prefers-color-scheme: ${scheme})`, html };
    }),
  );
}

export const styleSheet = () =>
  (StyleSheet as unknown as { getSheet(): { id: string; textContent: string } }).getSheet();

export { fontFiles };

/** For the picture of Home, which may be in any language. */
export const languageFonts = Object.keys(languageFontFiles).flatMap(fontsOf);
