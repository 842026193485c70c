import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ListFilter from 'lucide-react-native/icons/list-filter';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type PresenceRead, useListFeedQuery } from '../../api/generated/endpoints';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { ListRow } from '../../components/common/ListRow';
import { SkeletonRows } from '../../components/common/SkeletonRows';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { spacing } from '../../styles/tokens';
import { useIsLargeText } from '../../styles/useIsLargeText';
import { joinDetails } from '../../utils/formatAmount';
import { formatCompactNumber, pluralizeNoun } from '../../utils/formatNumber';
import { formatRelativeTime } from '../../utils/formatTime';
import { formatItemTitle, formatPresenceSummary, ITEM_APPEARANCES } from './activityItems';
import { FirstPinPrompt } from './FirstPinPrompt';
import { isActivityMessage, useLiveRefetch, usePollingInterval } from './liveUpdates';
import { getKindFilters, type MapFilters } from './mapFilters';

interface FeedCardProps {
  filters: MapFilters;
  presences: PresenceRead[];
  visibleCleanupCount: number;
  hasPendingPins: boolean;
  onExpand: () => void;
  onResetFilters: () => void;
}

/** The campaign's newest item, or what to do when there is none. */
export function FeedCard({
  filters,
  presences,
  visibleCleanupCount,
  hasPendingPins,
  onExpand,
  onResetFilters,
}: FeedCardProps): ReactElement | null {
  const campaign = useActiveCampaign();
  const isLargeText = useIsLargeText();
  const kindFilters = getKindFilters(filters);
  // A whole page is loaded, so that the expanded list opens at once, also offline.
  const query = useListFeedQuery(
    { campaignId: campaign.id, ...kindFilters },
    { pollingInterval: usePollingInterval() },
  );
  useLiveRefetch(query, isActivityMessage);

  const newestItem = query.data?.items[0];
  const presenceSummary = formatPresenceSummary(presences);
  const isUnfiltered = Object.values(kindFilters).every(Boolean);
  if (isUnfiltered && query.currentData?.items.length === 0) {
    const canDropFirstPin = campaign.status !== 'ended' && !hasPendingPins;
    return canDropFirstPin ? <FirstPinPrompt presenceSummary={presenceSummary} /> : null;
  }

  function renderContent(): ReactElement {
    if (newestItem) {
      return (
        <ListRow
          {...(!isLargeText && ITEM_APPEARANCES[newestItem.kind])}
          aria-label={`Live feed: ${formatItemTitle(newestItem)}`}
          title={formatItemTitle(newestItem)}
          titleLines={1}
          subtitle={joinDetails([
            formatRelativeTime(newestItem.occurredAt),
            !isLargeText &&
              visibleCleanupCount > 0 &&
              `${formatCompactNumber(visibleCleanupCount)} ${pluralizeNoun(visibleCleanupCount, 'cleanup')} in view`,
          ])}
          trailing={<Icon icon={ChevronUp} color="muted" />}
          onPress={onExpand}
        >
          {presenceSummary && !isLargeText && (
            <AppText variant="captionStrong" color="contribution" numberOfLines={2}>
              {presenceSummary}
            </AppText>
          )}
        </ListRow>
      );
    }
    if (query.currentData) {
      return (
        <ListRow
          icon={ListFilter}
          tone="neutral"
          title="Nothing matches your filters"
          subtitle="Tap to show everything"
          trailing={null}
          onPress={onResetFilters}
        />
      );
    }
    if (query.error) {
      return (
        <ListRow
          icon={WifiOff}
          tone="error"
          title="Couldn't load the live feed"
          subtitle="Tap to try again"
          trailing={<Icon icon={RotateCw} color="muted" />}
          onPress={query.refetch}
        />
      );
    }
    return <SkeletonRows rowCount={1} />;
  }

  return (
    <Card variant="floating" style={styles.card}>
      {renderContent()}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'center',
    minHeight: 72,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
});
