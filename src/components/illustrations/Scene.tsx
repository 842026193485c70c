import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { useIllustrationPalette } from './palette';
import { Cloud, Sparkle } from './shapes';

const SCENE_WIDTH = 400;
const SKY_HEIGHT = 400;
const GROUND_HEIGHT = 44;

/** Each `y` is relative to the sun. */
const SKY_LAYOUTS = {
  wide: {
    clouds: [
      { x: 112, y: -8, scale: 1 },
      { x: 326, y: 24, scale: 0.8 },
    ],
    stars: [
      { x: 226, y: -32, scale: 0.8 },
      { x: 36, y: 14, scale: 1 },
    ],
  },
  /** Leaves both top corners free for a screen's toolbar buttons. */
  inset: { clouds: [{ x: 254, y: -4, scale: 0.7 }], stars: [] },
};

interface SceneProps {
  ground?: 'pavement' | 'grass';
  /** The height of the sun above the ground line. Clouds and stars are placed relative to it. */
  sunHeight: number;
  sunX: number;
  skyLayout?: keyof typeof SKY_LAYOUTS;
  children: ReactNode;
}

/**
 * The sky and ground of an illustration that fills its parent, cropping the sky first.
 * Children draw with x from 0 to 400 and the ground line at y = 0.
 */
export function Scene({
  ground = 'pavement',
  sunHeight,
  sunX,
  skyLayout = 'wide',
  children,
}: SceneProps): ReactElement {
  const palette = useIllustrationPalette();
  const isNight = useTheme().scheme === 'dark';
  const { clouds, stars } = SKY_LAYOUTS[skyLayout];

  return (
    <View aria-hidden style={styles.scene}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 ${-SKY_HEIGHT} ${SCENE_WIDTH} ${SKY_HEIGHT + GROUND_HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      >
        <Rect y={-SKY_HEIGHT} width={SCENE_WIDTH} height={SKY_HEIGHT + 1} fill={palette.sky} />
        <Circle cx={sunX} cy={-sunHeight} r={25} fill={palette.sun} />
        {isNight && <Circle cx={sunX + 12} cy={-sunHeight - 8} r={21} fill={palette.sky} />}
        {clouds.map((cloud) => (
          <Cloud key={cloud.x} {...cloud} y={cloud.y - sunHeight} />
        ))}
        {stars.map((star) => (
          <Sparkle key={star.x} {...star} y={star.y - sunHeight} fill={palette.paper} />
        ))}
        <Path
          d="M0 0V-62H28V-78H58V-56H84V-70H118V-60H150V-78H181V-66H214V-84H222V-96H228V-112H231V-96H237V-84H245V-58H282V-68H330V-54H352V-76H384V-64H400V0z"
          transform={`scale(1 ${sunHeight / 105})`}
          fill={palette.skyline}
        />
        <Rect width={SCENE_WIDTH} height={GROUND_HEIGHT} fill={palette[ground]} />
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1, overflow: 'hidden' } });
