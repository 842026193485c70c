import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useEffect, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useListRankedAreasQuery } from '../../api/generated/endpoints';
import { AREA_NOUNS } from '../../components/areas/areaKinds';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorState } from '../../components/common/ErrorState';
import { Notice } from '../../components/common/Notice';
import type { Option } from '../../components/common/option';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { SyncBanner } from '../../components/offline/SyncBanner';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useTagRefresh } from '../../hooks/useTagRefresh';
import type { TabScreenProps } from '../../navigation/routeTypes';
import { AreaCard } from './AreaCard';
import { ScopeTotals } from './ScopeTotals';
import { StatsAreaPicker } from './StatsAreaPicker';
import { StatsSkeleton } from './StatsSkeleton';
import { TopAreas } from './TopAreas';
import { useSelectedArea } from './useSelectedArea';
import { type StatsScope, useStatsScope } from './useStatsScope';

const SCOPE_OPTIONS: Option<StatsScope>[] = [
  { value: 'neighborhood', label: 'Neighborhood' },
  { value: 'zip', label: 'ZIP' },
  { value: 'borough', label: 'Borough' },
  { value: 'campaign', label: 'Campaign' },
];
const REFRESHED_TAGS = ['stats'] as const;

export function StatsScreen({ navigation, route }: TabScreenProps<'Stats'>): ReactElement {
  const campaign = useActiveCampaign();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { scope, setScope, pickedAreaIds, pickArea } = useStatsScope(route.params);
  const isCampaignScope = scope === 'campaign';
  const kind = isCampaignScope ? 'neighborhood' : scope;

  const ranking = useListRankedAreasQuery({ campaignId: campaign.id, kind });
  const refreshStats = useTagRefresh(REFRESHED_TAGS);
  const areas = ranking.currentData?.items;
  const { area, currentArea, isFallback } = useSelectedArea(
    kind,
    isCampaignScope ? undefined : areas,
    pickedAreaIds[kind],
  );

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [pickedAreaIds]);

  function renderContent(): ReactElement {
    if (!areas) {
      return ranking.isError ? (
        <ErrorState title="Couldn't load stats" onRetry={ranking.refetch} />
      ) : (
        <StatsSkeleton hasMap />
      );
    }
    if (!isCampaignScope && areas.length === 0) {
      return (
        <EmptyState
          illustration="search"
          title={`This campaign has no ${AREA_NOUNS[kind]}s`}
          actionLabel="See campaign totals"
          onAction={() => setScope('campaign')}
        />
      );
    }
    if (!isCampaignScope && !area) return <StatsSkeleton hasMap />;

    return (
      <>
        {area && isFallback && (
          <Notice
            tone="neutral"
            message={`Not your ${AREA_NOUNS[kind]}? Tap Change to choose yours.`}
          />
        )}
        <AreaCard
          kind={kind}
          areas={areas}
          area={area}
          action={
            area && (
              <StatsAreaPicker
                kind={kind}
                selectedAreaId={area.id}
                currentAreaName={currentArea?.name}
                onPick={(areaId) => pickArea(kind, areaId)}
              />
            )
          }
        />
        <ScopeTotals areaId={area?.id} />
        <TopAreas kind={kind} areas={areas} onPick={(areaId) => pickArea(kind, areaId)} />
      </>
    );
  }

  return (
    <Screen
      largeTitle
      title="Stats"
      scrollViewRef={scrollViewRef}
      onRefresh={refreshStats}
      actions={
        <Button
          label="Leaderboard"
          icon={Trophy}
          variant="tinted"
          tone="points"
          size="small"
          onPress={() => navigation.navigate('Leaderboard')}
        />
      }
    >
      <SyncBanner />
      <SegmentedControl
        aria-label="Area size"
        options={SCOPE_OPTIONS}
        value={scope}
        onChange={setScope}
      />
      {renderContent()}
    </Screen>
  );
}
