import Users from 'lucide-react-native/icons/users';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import type { LeaderboardEntry, Period } from '../../api/generated/endpoints';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { describeStanding } from '../../components/leaderboard/rankLabels';
import { buildUserTarget } from '../../components/moderation/safetyTarget';
import { useSafetyMenu } from '../../components/moderation/useSafetyMenu';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { usePagedList } from '../../hooks/usePagedList';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { useIsLargeText } from '../../styles/useIsLargeText';
import { formatAmounts, joinDetails } from '../../utils/formatAmount';
import { CompetitorRow } from './CompetitorRow';
import { type LeaderboardFilter, LeaderboardFilters } from './LeaderboardFilters';
import { Podium, PODIUM_SIZE, PodiumSkeleton } from './Podium';

const EMPTY_TITLES: Record<Period, string> = {
  week: 'No points yet this week',
  month: 'No points yet this month',
  all: 'No points yet',
};

function describeEntry({ homeAreaName, bags, pounds }: LeaderboardEntry): string {
  return homeAreaName
    ? joinDetails([formatAmounts({ bags }), homeAreaName])
    : formatAmounts({ bags, pounds });
}

export function LeaderboardScreen({
  navigation,
  route,
}: RootScreenProps<'Leaderboard'>): ReactElement {
  const campaign = useActiveCampaign();
  const { openSafetySheet, safetySheets } = useSafetyMenu();
  const isEnded = campaign.status === 'ended';
  const filter: LeaderboardFilter = {
    subject: route.params?.subject ?? 'individuals',
    period: route.params?.period ?? (isEnded ? 'all' : 'week'),
    boroughId: route.params?.boroughId,
  };
  const {
    items: entries,
    firstPage,
    ...list
  } = usePagedList('getLeaderboard', { campaignId: campaign.id, ...filter });

  // Large text does not fit in three columns, so it gets rows only.
  const podiumSize = useIsLargeText() ? 0 : PODIUM_SIZE;
  const podiumEntries = entries?.slice(0, podiumSize) ?? [];
  const rowEntries = useMemo(() => entries?.slice(podiumSize), [entries, podiumSize]);
  const isGroups = filter.subject === 'groups';
  const openGroup = (groupId: string): void => navigation.navigate('GroupDetail', { groupId });

  function openEntry({ id, name, isMine }: LeaderboardEntry): void {
    if (isGroups) openGroup(id);
    else if (isMine) navigation.popTo('Tabs', { screen: 'Profile' });
    else openSafetySheet('menu', buildUserTarget({ id, displayName: name }));
  }

  function renderOwnEntry(): ReactNode {
    if (!firstPage) return null;
    const { ownEntry } = firstPage;
    if (!ownEntry) {
      return (
        <ListRow
          icon={Users}
          title="Find your group"
          subtitle="Join one, or start your own"
          onPress={() => navigation.navigate('Groups')}
        />
      );
    }
    return (
      <View role="group" aria-label="Your position">
        <CompetitorRow
          {...ownEntry}
          {...ownEntry.standing}
          isMine
          subtitle={joinDetails([
            isGroups ? 'Your group' : 'You',
            describeStanding(ownEntry.standing),
          ])}
          onPress={isGroups ? () => openGroup(ownEntry.id) : undefined}
        />
      </View>
    );
  }

  return (
    <Screen title="Leaderboard" scroll={false} onBack={navigation.goBack} footer={renderOwnEntry()}>
      <PagedList
        {...list}
        items={rowEntries}
        keyExtractor={(entry) => entry.id}
        errorTitle="Couldn't load the leaderboard"
        header={
          <>
            <LeaderboardFilters
              filter={filter}
              onChange={(changes) => navigation.setParams(changes)}
            />
            {!entries && !list.isError && <PodiumSkeleton />}
            {podiumEntries.length > 0 && (
              <Podium entries={podiumEntries} onPressEntry={openEntry} />
            )}
          </>
        }
        empty={
          entries?.length === 0 && (
            <EmptyState
              illustration="trophy"
              title={EMPTY_TITLES[filter.period]}
              message={isEnded ? 'This campaign has ended.' : 'One bag takes first place.'}
              actionLabel="Log a cleanup"
              onAction={isEnded ? undefined : () => navigation.navigate('LogCleanup')}
            />
          )
        }
        renderItem={({ item }) => (
          <CompetitorRow
            {...item}
            subtitle={describeEntry(item)}
            subtitleLines={1}
            onPress={() => openEntry(item)}
          />
        )}
      />
      {safetySheets}
    </Screen>
  );
}
