import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LeaderboardEntry } from '../../api/generated/endpoints';
import { AppPressable } from '../../components/common/AppPressable';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { Icon } from '../../components/common/Icon';
import { Row } from '../../components/common/Row';
import { Skeleton } from '../../components/common/Skeleton';
import { Stack } from '../../components/common/Stack';
import { useTheme } from '../../context/ThemeContext';
import { useMediaUrlResolver } from '../../hooks/useMediaUrl';
import type { Tone } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { formatCount } from '../../utils/formatNumber';

export const PODIUM_SIZE = 3;

/** Entry indexes from left to right. */
const COLUMN_ORDER = [1, 0, 2];

function getStepAppearance(rank: number): { tone: Tone; height: number; avatarSize: number } {
  if (rank === 1) return { tone: 'points', height: 80, avatarSize: 60 };
  if (rank === 2) return { tone: 'event', height: 60, avatarSize: 52 };
  return { tone: 'report', height: 46, avatarSize: 52 };
}

interface PodiumColumnProps {
  entry: LeaderboardEntry;
  onPressEntry: (entry: LeaderboardEntry) => void;
}

function PodiumColumn({ entry, onPressEntry }: PodiumColumnProps): ReactElement {
  const { tones } = useTheme();
  const resolveMediaUrl = useMediaUrlResolver();
  const { tone, height, avatarSize } = getStepAppearance(entry.rank);
  const pointsLabel = formatCount(entry.points, 'point');
  const label = `Rank ${entry.rank}, ${entry.name}, ${pointsLabel}`;

  return (
    <AppPressable aria-label={label} onPress={() => onPressEntry(entry)} style={styles.column}>
      {entry.rank === 1 && <Icon icon={Crown} size={22} color="points" />}
      <Avatar
        name={entry.name}
        imageUrl={resolveMediaUrl(entry.avatarUrl)}
        size={avatarSize}
        tone={tone}
      />
      <View style={styles.text}>
        <AppText
          variant="captionStrong"
          color={entry.isMine ? 'contribution' : 'text'}
          align="center"
          numberOfLines={2}
        >
          {entry.name}
        </AppText>
        <AppText variant="caption" color="muted" align="center">
          {pointsLabel}
        </AppText>
      </View>
      <View style={[styles.step, { height, backgroundColor: tones[tone].tint }]}>
        <AppText variant="title" color={tone} align="center" allowFontScaling={false}>
          {entry.rank}
        </AppText>
      </View>
    </AppPressable>
  );
}

function EmptyColumn({ rank }: { rank: number }): ReactElement {
  const { colors } = useTheme();
  const { height } = getStepAppearance(rank);
  return (
    <View style={styles.column}>
      <View style={[styles.step, { height, backgroundColor: colors.surface }]} />
    </View>
  );
}

export function PodiumSkeleton(): ReactElement {
  return (
    <Row aria-hidden gap="sm" align="flex-end">
      {COLUMN_ORDER.map((index) => {
        const { height, avatarSize } = getStepAppearance(index + 1);
        return (
          <Stack key={index} grow gap="sm" align="center">
            <Skeleton width={avatarSize} height={avatarSize} radius={radii.full} />
            <Skeleton width="70%" />
            <Skeleton width="50%" height={12} />
            <Skeleton height={height} radius={radii.card} />
          </Stack>
        );
      })}
    </Row>
  );
}

interface PodiumProps {
  entries: LeaderboardEntry[];
  onPressEntry: (entry: LeaderboardEntry) => void;
}

export function Podium({ entries, onPressEntry }: PodiumProps): ReactElement {
  return (
    <Row gap="sm" align="flex-end">
      {COLUMN_ORDER.map((index) => {
        const entry = entries[index];
        return entry ? (
          <PodiumColumn key={index} entry={entry} onPressEntry={onPressEntry} />
        ) : (
          <EmptyColumn key={index} rank={index + 1} />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center' },
  text: { alignSelf: 'stretch', paddingVertical: 6 },
  step: {
    alignSelf: 'stretch',
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
});
