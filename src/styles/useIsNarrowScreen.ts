import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 380;

/** Returns true on a small phone, where a row of controls needs their compact form. */
export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
