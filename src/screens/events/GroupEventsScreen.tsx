import type { ReactElement } from 'react';

import type { EventPeriod } from '../../api/generated/endpoints';
import { EmptyState } from '../../components/common/EmptyState';
import type { Option } from '../../components/common/option';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { EventRow } from '../../components/events/EventRow';
import { usePagedList } from '../../hooks/usePagedList';
import type { RootScreenProps } from '../../navigation/routeTypes';

const PERIOD_OPTIONS: Option<EventPeriod>[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

export function GroupEventsScreen({
  navigation,
  route,
}: RootScreenProps<'GroupEvents'>): ReactElement {
  const { groupId, period } = route.params;
  const list = usePagedList('listGroupEvents', { groupId, period });

  return (
    <Screen title="Group events" scroll={false} onBack={navigation.goBack}>
      <PagedList
        {...list}
        header={
          <SegmentedControl
            aria-label="Period"
            options={PERIOD_OPTIONS}
            value={period}
            onChange={(nextPeriod) => navigation.setParams({ period: nextPeriod })}
          />
        }
        errorTitle="Couldn't load events"
        empty={<EmptyState illustration="events" title={`No ${period} events`} />}
        keyExtractor={(event) => event.id}
        renderItem={({ item }) => <EventRow hidesHost event={item} />}
      />
    </Screen>
  );
}
