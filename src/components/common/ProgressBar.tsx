import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { createThemedStyles } from '../../styles/createThemedStyles';
import type { Tone } from '../../styles/theme';
import { radii } from '../../styles/tokens';

interface ProgressBarProps {
  value: number;
  max: number;
  'aria-label': string;
  tone?: Tone;
}

export function ProgressBar({
  value,
  max,
  'aria-label': ariaLabel,
  tone,
}: ProgressBarProps): ReactElement {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  // Native accessibility values must be integers.
  const percent = max > 0 ? Math.min(100, Math.max(0, Math.floor((value * 100) / max))) : 0;
  const backgroundColor = tone ? tones[tone].solid : colors.accent;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={ariaLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radii.full },
}));
