import { useFonts } from 'expo-font';
import { fontFiles } from './font-files';

export const fonts = { heading: 'Marcellus', regular: 'Mukta', strong: 'MuktaSemiBold' };

/** True once text may be drawn. If a font fails to load, the system's stands in. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(fontFiles);
  return loaded || error !== null;
}
