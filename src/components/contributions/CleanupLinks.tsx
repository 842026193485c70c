import CalendarDays from 'lucide-react-native/icons/calendar-days';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import type { ContributionRead } from '../../api/generated/endpoints';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { joinDetails } from '../../utils/formatAmount';
import { formatCount } from '../../utils/formatNumber';
import { ListRow } from '../common/ListRow';
import { Stack } from '../common/Stack';
import { useGroupRankLabel } from '../leaderboard/useGroupRankLabel';
import { AreaWeekRow } from '../stats/AreaWeekRow';

/** Rows for the event, the group and the area that a saved cleanup counts toward. */
export function CleanupLinks({ contribution }: { contribution: ContributionRead }): ReactElement {
  const navigation = useAppNavigation();
  const { campaignId, areaIds, areaNames, eventId, eventTitle, groupId, groupName } = contribution;
  const { reportId, bonusPoints } = contribution;
  const groupRankLabel = useGroupRankLabel(groupId);

  return (
    <Stack gap="xs">
      {reportId && (
        <ListRow
          icon={TriangleAlert}
          tone="report"
          title="Cleared a trash report"
          subtitle={joinDetails([
            bonusPoints > 0 && formatCount(bonusPoints, 'bonus point'),
            'See before and after',
          ])}
          onPress={() => navigation.navigate('ReportDetail', { reportId }, { pop: true })}
        />
      )}
      {eventId && eventTitle ? (
        <ListRow
          icon={CalendarDays}
          tone="event"
          title={eventTitle}
          subtitle="Logged at this event"
          onPress={() => navigation.navigate('EventDetail', { eventId })}
        />
      ) : null}
      {groupId && groupName ? (
        <ListRow
          icon={Users}
          title={groupName}
          subtitle={groupRankLabel ?? 'Counts for this group'}
          onPress={() => navigation.navigate('GroupDetail', { groupId })}
        />
      ) : null}
      {areaIds.neighborhood && areaNames.neighborhood ? (
        <AreaWeekRow
          campaignId={campaignId}
          areaId={areaIds.neighborhood}
          areaName={areaNames.neighborhood}
        />
      ) : null}
    </Stack>
  );
}
