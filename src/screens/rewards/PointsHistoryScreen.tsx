import type { ReactElement } from 'react';

import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { BalanceCard } from '../../components/rewards/BalanceCard';
import { PendingPointsNotice } from '../../components/rewards/PendingPointsNotice';
import { PointsEntryRow } from '../../components/rewards/PointsEntryRow';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePagedList } from '../../hooks/usePagedList';
import type { RootScreenProps } from '../../navigation/routeTypes';

export function PointsHistoryScreen({
  navigation,
}: RootScreenProps<'PointsHistory'>): ReactElement {
  const { points } = useCurrentUser();
  const campaign = useActiveCampaign();
  const list = usePagedList('listPointsEntries', {});

  return (
    <Screen title="Points history" scroll={false} onBack={navigation.goBack}>
      <PagedList
        {...list}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => <PointsEntryRow entry={item} />}
        errorTitle="Couldn't load your history"
        header={
          <>
            <BalanceCard balance={points} />
            <PendingPointsNotice />
          </>
        }
        empty={
          <EmptyState
            illustration="bags"
            title="No points yet"
            message="Every point you earn and spend shows up here."
            actionLabel={campaign.status === 'ended' ? undefined : 'Log a cleanup'}
            onAction={() => navigation.navigate('LogCleanup')}
          />
        }
      />
    </Screen>
  );
}
