import { FontDisplay, useFonts } from 'expo-font';
import { fontFiles } from './font-files';

const sans = 'system-ui, sans-serif';

export const fonts = {
  heading: 'Marcellus, Georgia, serif',
  regular: `Mukta, ${sans}`,
  strong: `MuktaSemiBold, ${sans}`,
};

const swapped = Object.fromEntries(
  Object.entries(fontFiles).map(([name, uri]) => [name, { uri, display: FontDisplay.SWAP }]),
);

/** Always true: a browser draws in a fallback font and swaps when ours arrive. */
export function useAppFonts(): boolean {
  useFonts(swapped);
  return true;
}
