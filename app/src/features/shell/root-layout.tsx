import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useHerLanguage, useLanguage } from '@/lib/language';
import { SessionProvider } from '@/lib/session-provider';
import { ToastRoot } from '@/platform/toast';
import { Display } from '@/ui/display';
import { useAppFonts } from '@/ui/fonts';
import { shownFont } from '@/ui/language-fonts';
import { useTheme } from '@/ui/theme';
import { AppFrame } from './app-frame';

// The splash stays until the fonts, the stored session and her language are known.
void preventAutoHideAsync();

function InHerLanguage() {
  return useHerLanguage() && <AppFrame />;
}

function Services() {
  useLanguage();
  const { colours } = useTheme();
  const fontsReady = useAppFonts();
  return (
    <ToastRoot colours={colours} fontFamily={shownFont('regular')}>
      <StatusBar style="auto" />
      <SessionProvider>{fontsReady && <InHerLanguage />}</SessionProvider>
    </ToastRoot>
  );
}

export function RootLayout() {
  return (
    <Display>
      <Services />
    </Display>
  );
}
