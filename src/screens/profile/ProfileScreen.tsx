import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CampaignEndedNotice } from '../../components/campaigns/CampaignEndedNotice';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { MyRankCard } from '../../components/leaderboard/MyRankCard';
import { SyncBanner } from '../../components/offline/SyncBanner';
import { MyClaimsSection } from '../../components/reports/MyClaimsSection';
import { StaffModeCard } from '../../components/rewards/StaffModeCard';
import { useTagRefresh } from '../../hooks/useTagRefresh';
import type { HistoryKind } from '../../navigation/routeTypes';
import { useIsLargeText } from '../../styles/useIsLargeText';
import { GroupsSection } from './GroupsSection';
import { HISTORY_ROW_COUNT, HistorySection } from './HistorySection';
import { MilestonesSection } from './MilestonesSection';
import { PointsCard } from './PointsCard';
import { ProfileHeader } from './ProfileHeader';
import { ProfileLoadError } from './ProfileLoadError';
import { useHistory } from './useHistory';

const REFRESHED_TAGS = [
  'account',
  'contributions',
  'events',
  'groups',
  'leaderboards',
  'milestones',
  'reports',
  'rewards',
] as const;

export function ProfileScreen(): ReactElement {
  const refreshProfile = useTagRefresh(REFRESHED_TAGS);
  const [historyKind, setHistoryKind] = useState<HistoryKind>('cleanups');
  const history = useHistory(historyKind, { limit: HISTORY_ROW_COUNT });
  const cardStyle = useIsLargeText() ? styles.fullWidthCard : styles.halfWidthCard;

  return (
    <Screen header={<ProfileHeader />} onRefresh={refreshProfile}>
      <SyncBanner />
      <CampaignEndedNotice />
      <Row align="stretch" wrap>
        <PointsCard style={cardStyle} />
        <MyRankCard style={cardStyle} />
      </Row>
      <StaffModeCard />
      <MilestonesSection />
      <MyClaimsSection />
      <HistorySection kind={historyKind} history={history} onKindChange={setHistoryKind} />
      <ProfileLoadError historyKind={historyKind} history={history} />
      <GroupsSection />
    </Screen>
  );
}

const styles = StyleSheet.create({ halfWidthCard: { flex: 1 }, fullWidthCard: { width: '100%' } });
