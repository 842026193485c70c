import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { EventRead } from '../../api/generated/endpoints';
import { useEventFiles } from '../../hooks/events/useEventFiles';
import { useDirections } from '../../hooks/useDirections';
import { usePassivePosition } from '../../hooks/usePassivePosition';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../styles/tokens';
import { getDistanceMeters } from '../../utils/distance';
import { formatLongDate, formatTimeRange, getEventPhase, isFinished } from '../../utils/eventTime';
import { joinDetails } from '../../utils/formatAmount';
import { formatDistance } from '../../utils/formatDistance';
import { formatCount } from '../../utils/formatNumber';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Stack } from '../common/Stack';
import { GROUP_TYPES } from '../groups/groupTypes';

/** Below this distance, GPS error dominates the figure. */
const ARRIVAL_DISTANCE_M = 25;

function describeDistance(distanceM: number): string {
  return distanceM < ARRIVAL_DISTANCE_M ? "You're here" : `${formatDistance(distanceM)} away`;
}

/** When and where an event is, and who hosts it. */
export function EventFacts({ event, now }: { event: EventRead; now: number }): ReactElement {
  const navigation = useAppNavigation();
  const openDirections = useDirections();
  const { position } = usePassivePosition();
  const { isDownloading, shareCalendarFile } = useEventFiles();
  const hasActions = !isFinished(getEventPhase(event, now));
  const repeatLabel =
    event.repeatRule && `Repeats\u00A0${event.repeatRule === 'weekly' ? 'weekly' : 'monthly'}`;
  const distanceLabel =
    hasActions && position && describeDistance(getDistanceMeters(position, event));

  return (
    <Stack gap="none">
      <ListRow
        icon={CalendarDays}
        tone="event"
        title={formatLongDate(event.startsAt, now)}
        subtitle={joinDetails([formatTimeRange(event), repeatLabel])}
        action={
          hasActions && (
            <IconButton
              variant="plain"
              icon={CalendarPlus}
              aria-label="Add to calendar"
              loading={isDownloading}
              onPress={() => shareCalendarFile(event)}
              style={styles.action}
            />
          )
        }
      />
      <ListRow
        icon={MapPin}
        tone="event"
        title={event.locationLabel ?? 'Meet at the pin'}
        titleLines={4}
        subtitle={joinDetails([event.neighborhoodName, distanceLabel])}
        action={
          hasActions && (
            <IconButton
              variant="plain"
              icon={Navigation}
              aria-label="Directions"
              onPress={() => openDirections(event)}
              style={styles.action}
            />
          )
        }
      />
      <ListRow
        icon={GROUP_TYPES[event.groupType].icon}
        title={event.groupName}
        subtitle={joinDetails(['Host', formatCount(event.groupMemberCount, 'member')])}
        onPress={() => navigation.navigate('GroupDetail', { groupId: event.groupId })}
      />
    </Stack>
  );
}

// Aligns the icons with the chevron of the host row.
const styles = StyleSheet.create({ action: { marginRight: -spacing.md } });
