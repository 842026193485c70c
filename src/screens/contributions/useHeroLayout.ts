import { useWindowDimensions } from 'react-native';

import { radii } from '../../styles/tokens';

const MIN_HERO_HEIGHT = 232;
const WINDOW_HEIGHT_FRACTION = 0.34;
/** The distance from the status bar at which a pin is clear of the header and the points toast. */
const MIN_PIN_CENTER_OFFSET = 168;

/** Returns the height of the map on a cleanup's page, and the padding that keeps its pin uncovered. */
export function useHeroLayout(): { heroHeight: number; topPadding: number } {
  const { height: windowHeight } = useWindowDimensions();
  const heroHeight = Math.max(MIN_HERO_HEIGHT, Math.round(windowHeight * WINDOW_HEIGHT_FRACTION));
  const visibleHeight = heroHeight - radii.sheet;
  return { heroHeight, topPadding: Math.max(0, 2 * MIN_PIN_CENTER_OFFSET - visibleHeight) };
}
