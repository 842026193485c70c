import { useWindowDimensions } from 'react-native';

/** Fits the header, the points toast and a pin. */
const MIN_HERO_HEIGHT = 232;
const WINDOW_HEIGHT_FRACTION = 0.34;

/** The height of the map at the top of a cleanup's page. */
export function useHeroHeight(): number {
  const { height: windowHeight } = useWindowDimensions();
  return Math.max(MIN_HERO_HEIGHT, Math.round(windowHeight * WINDOW_HEIGHT_FRACTION));
}
