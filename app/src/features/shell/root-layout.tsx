import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { SessionProvider } from '@/lib/session-provider';
import { ToastRoot } from '@/platform/toast';
import { fonts, useAppFonts } from '@/ui/fonts';
import { useTheme } from '@/ui/theme';
import { AppFrame } from './app-frame';

// The splash stays until the fonts and the stored session are known.
void preventAutoHideAsync();

export function RootLayout() {
  const { colours } = useTheme();
  const fontsReady = useAppFonts();
  return (
    <ToastRoot colours={colours} fontFamily={fonts.regular}>
      <StatusBar style="auto" />
      <SessionProvider>{fontsReady && <AppFrame />}</SessionProvider>
    </ToastRoot>
  );
}
