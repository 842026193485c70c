import { Comfortaa_700Bold } from '@expo-google-fonts/comfortaa/700Bold';
import { useFonts } from 'expo-font';

import { HEADING_FONT_FAMILY } from './typography';

/** Returns true once text can render. After a load error, headings use the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({ [HEADING_FONT_FAMILY]: Comfortaa_700Bold });
  return isLoaded || error !== null;
}
