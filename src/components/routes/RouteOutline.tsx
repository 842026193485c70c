import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { radii, sizes } from '../../styles/tokens';
import { buildOutlinePath, type OutlineCoordinates } from './outlineGeometry';

const TILE_SIZE = sizes.touchTarget;
const TILE_PADDING = 10;

/** A route's shape, in place of a list row's icon tile. */
export function RouteOutline({ outline }: { outline: OutlineCoordinates }): ReactElement {
  const { tint, text } = useTheme().tones.contribution;

  return (
    <View aria-hidden testID="route-outline">
      <Svg width={TILE_SIZE} height={TILE_SIZE}>
        <Rect width={TILE_SIZE} height={TILE_SIZE} rx={radii.input} fill={tint} />
        <Path
          d={buildOutlinePath(outline, { size: TILE_SIZE, padding: TILE_PADDING })}
          fill="none"
          stroke={text}
          strokeWidth={2.25}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
