import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useGetMyRankQuery, type UserRankRead } from '../../api/generated/endpoints';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatCompactNumber, formatRank } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';

function describeUserRank(userRank: UserRankRead | undefined): { figure: string; caption: string } {
  if (!userRank) return { figure: 'Rank', caption: 'Leaderboard' };
  const { standing, rankedCount } = userRank;
  if (standing.rank === null) return { figure: 'No rank', caption: 'Leaderboard' };
  return {
    figure: formatRank(standing.rank),
    caption: `of ${formatCompactNumber(rankedCount)} overall`,
  };
}

export function MyRankCard({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const navigation = useAppNavigation();
  const campaign = useActiveCampaign();
  const { currentData: userRank } = useGetMyRankQuery({ campaignId: campaign.id });
  const { figure, caption } = describeUserRank(userRank);

  return (
    <Card
      tone="points"
      style={style}
      onPress={() => navigation.navigate('Leaderboard', { period: 'all' })}
    >
      <AppText variant="heading" color="points" numberOfLines={1} adjustsFontSizeToFit>
        {figure}
      </AppText>
      <Row gap="none">
        <AppText variant="caption" color="points" style={styles.caption}>
          {caption}
        </AppText>
        <Icon icon={ChevronRight} size={16} color="points" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ caption: { flexShrink: 1 } });
