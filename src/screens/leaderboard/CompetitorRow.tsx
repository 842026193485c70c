import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { ListRow } from '../../components/common/ListRow';
import { Row } from '../../components/common/Row';
import { RankNumber } from '../../components/leaderboard/RankNumber';
import { useMediaUrlResolver } from '../../hooks/useMediaUrl';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/tokens';
import { useIsLargeText } from '../../styles/useIsLargeText';
import { formatCount, formatNumber } from '../../utils/formatNumber';

interface CompetitorRowProps {
  name: string;
  avatarUrl: string | null;
  rank: number | null;
  points: number;
  subtitle: string;
  subtitleLines?: number;
  isMine: boolean;
  onPress?: () => void;
}

export function CompetitorRow({
  name,
  avatarUrl,
  rank,
  points,
  subtitle,
  subtitleLines,
  isMine,
  onPress,
}: CompetitorRowProps): ReactElement {
  const styles = useStyles();
  const resolveMediaUrl = useMediaUrlResolver();
  const isLargeText = useIsLargeText();
  const pointsLabel = formatCount(points, 'point');

  return (
    <View accessible={!onPress} style={isMine && styles.highlighted}>
      <ListRow
        title={name}
        titleLines={1}
        subtitle={subtitle}
        subtitleLines={subtitleLines}
        onPress={onPress}
        leading={
          <Row gap="xs">
            <RankNumber rank={rank} />
            {!isLargeText && (
              <View style={styles.avatarOutline}>
                <Avatar name={name} imageUrl={resolveMediaUrl(avatarUrl)} />
              </View>
            )}
          </Row>
        }
        trailing={
          !isLargeText && (
            <AppText variant="subheading" aria-label={pointsLabel}>
              {formatNumber(points)}
            </AppText>
          )
        }
      >
        {isLargeText && <AppText variant="subheading">{pointsLabel}</AppText>}
      </ListRow>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  highlighted: {
    marginHorizontal: -spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: tones.contribution.tint,
  },
  avatarOutline: { padding: 2, borderRadius: radii.full, backgroundColor: colors.background },
}));
