import Sparkles from 'lucide-react-native/icons/sparkles';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Polygon, Svg } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { TrashBagIcon } from '../common/TrashBagIcon';

const MEDAL_CENTER = { x: 32, y: 28 };
const ICON_SIZE = 22;
const VIEW_BOX_SIZE = 64;
const MAX_DISTINCT_LEVEL = 6;

const METRIC_STYLES = {
  points: { icon: Sparkles, rim: '#E0A100', face: '#FFE08A', ink: '#6B4A00', ribbon: '#E2600F' },
  bags: { icon: TrashBagIcon, rim: '#009B96', face: '#A8F2E9', ink: '#0B4545', ribbon: '#0B7070' },
  pounds: { icon: Weight, rim: '#7C68EA', face: '#DDD7FF', ink: '#3D2C9E', ribbon: '#5742C4' },
};

/** Returns the vertices of a rosette. Each `level` adds two points, up to `MAX_DISTINCT_LEVEL`. */
function buildRosettePoints(level: number): string {
  const vertexCount = 2 * (4 + 2 * Math.min(level, MAX_DISTINCT_LEVEL));
  return Array.from({ length: vertexCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    const radius = index % 2 === 0 ? 25.5 : 21.5;
    return `${MEDAL_CENTER.x + radius * Math.sin(angle)},${MEDAL_CENTER.y - radius * Math.cos(angle)}`;
  }).join(' ');
}

interface MilestoneBadgeProps {
  metric: keyof typeof METRIC_STYLES;
  /** The milestone's position in its ladder, starting at 1. */
  level: number;
  earned: boolean;
  size?: number;
}

export function MilestoneBadge({
  metric,
  level,
  earned,
  size = VIEW_BOX_SIZE,
}: MilestoneBadgeProps): ReactElement {
  const { colors, tones } = useTheme();
  const { icon: Glyph, ...earnedColors } = METRIC_STYLES[metric];
  const lockedColors = {
    rim: colors.border,
    face: colors.surface,
    ink: tones.neutral.solid,
    ribbon: tones.neutral.tint,
  };
  const { rim, face, ink, ribbon } = earned ? earnedColors : lockedColors;
  const scale = size / VIEW_BOX_SIZE;

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        <Path d="M20 40 12 59 20 57 25 64 32 47 39 64 44 57 52 59 44 40z" fill={ribbon} />
        <Polygon
          points={buildRosettePoints(level)}
          fill={rim}
          stroke={rim}
          strokeWidth={4}
          strokeLinejoin="round"
        />
        <Circle cx={MEDAL_CENTER.x} cy={MEDAL_CENTER.y} r={18} fill={face} />
      </Svg>
      <View style={[styles.icon, { top: (MEDAL_CENTER.y - ICON_SIZE / 2) * scale }]}>
        <Glyph size={ICON_SIZE * scale} color={ink} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ icon: { position: 'absolute', alignSelf: 'center' } });
