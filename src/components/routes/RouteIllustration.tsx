import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { getMapPalette } from '../map/mapPalette';

const HEIGHT = 112;
const STREETS_PATH = [
  ...[-225, -135, -45, 45, 135, 225].map((x) => `M${x} -200v400`),
  ...[-108, -72, -36, 0, 36, 72, 108].map((y) => `M-300 ${y}h600`),
].join('');
const ROUTE_PATH = 'M-125 -36H-45V0H45V36H120';

/** A walk on a street grid, in the colors of the map. */
export function RouteIllustration(): ReactElement {
  const theme = useTheme();
  const { land, park, street, halo, route } = getMapPalette(theme);
  const { userLocation, onInverse } = theme.colors;

  return (
    <View aria-hidden style={{ backgroundColor: land }}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox="-175 -56 350 112"
        preserveAspectRatio="xMidYMid slice"
      >
        <G transform="rotate(-22)" fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Rect x={-135} y={0} width={90} height={72} fill={park} />
          <Path d={STREETS_PATH} stroke={street} strokeWidth={8} />
          <Rect x={49} y={-68} width={82} height={64} fill={park} />
          <Path d={ROUTE_PATH} stroke={route} strokeWidth={4.5} />
          <Circle cx={-125} cy={-36} r={5} fill={halo} stroke={route} strokeWidth={2.5} />
          <Circle cx={120} cy={36} r={20} fill={userLocation} fillOpacity={0.18} />
          <Circle
            cx={120}
            cy={36}
            r={7.5}
            fill={userLocation}
            stroke={onInverse}
            strokeWidth={2.5}
          />
        </G>
      </Svg>
    </View>
  );
}
