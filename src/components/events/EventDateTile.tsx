import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../styles/tokens';
import { formatWallClockDate } from '../../utils/eventTime';
import { AppText } from '../common/AppText';

interface EventDateTileProps {
  startsAt: string;
  isMuted: boolean;
}

export function EventDateTile({ startsAt, isMuted }: EventDateTileProps): ReactElement {
  const tone = isMuted ? 'neutral' : 'event';
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <AppText
        variant="captionStrong"
        color={tone}
        maxFontSizeMultiplier={1.4}
        style={styles.caption}
      >
        {formatWallClockDate(startsAt, 'MMM')}
      </AppText>
      <AppText variant="heading" color={tone} maxFontSizeMultiplier={1.4}>
        {formatWallClockDate(startsAt, 'd')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    minWidth: 54,
    paddingTop: 7,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
  },
  caption: { fontSize: 11.5, lineHeight: 15, textTransform: 'uppercase' },
});
