import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Sheet from 'lucide-react-native/icons/sheet';
import type { ReactElement, ReactNode } from 'react';

import { type EventPeriod, useListGroupEventsQuery } from '../../api/generated/endpoints';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { SectionHeader } from '../common/SectionHeader';
import { SkeletonRows } from '../common/SkeletonRows';
import { Stack } from '../common/Stack';
import { EventRow } from './EventRow';

const PREVIEW_SIZE = 3;

interface PeriodPreviewProps {
  groupId: string;
  period: EventPeriod;
  title: string;
  /** Without it, the section is shown only when it has events. */
  emptyMessage?: string;
  hasScreenError?: boolean;
}

function PeriodPreview({
  groupId,
  period,
  title,
  emptyMessage,
  hasScreenError,
}: PeriodPreviewProps): ReactElement | null {
  const navigation = useAppNavigation();
  const {
    currentData: page,
    isError,
    refetch,
  } = useListGroupEventsQuery({ groupId, period, limit: PREVIEW_SIZE });
  if (!emptyMessage && !page?.items.length) return null;
  if (hasScreenError && isError && !page) return null;

  function renderContent(): ReactNode {
    if (!page) {
      return isError ? (
        <Notice message="Couldn't load events." actionLabel="Try again" onAction={refetch} />
      ) : (
        <SkeletonRows rowCount={2} />
      );
    }
    if (page.items.length === 0) {
      return (
        <ListRow
          icon={CalendarDays}
          tone="event"
          title="Nothing planned yet"
          subtitle={emptyMessage}
        />
      );
    }
    return page.items.map((event) => <EventRow key={event.id} hidesHost event={event} />);
  }

  return (
    <Stack gap="xs">
      <SectionHeader
        title={title}
        actionLabel={page?.nextCursor ? 'See all' : undefined}
        onAction={() => navigation.navigate('GroupEvents', { groupId, period })}
      />
      {renderContent()}
    </Stack>
  );
}

interface GroupEventsSectionProps {
  groupId: string;
  isOrganizer: boolean;
  /** True while the screen shows an error whose retry also refetches the events. */
  hasScreenError: boolean;
}

export function GroupEventsSection({
  groupId,
  isOrganizer,
  hasScreenError,
}: GroupEventsSectionProps): ReactElement {
  const navigation = useAppNavigation();
  const nextStep = isOrganizer
    ? 'Host an event to get everyone outside'
    : 'Members hear about new events first';

  return (
    <>
      <PeriodPreview
        groupId={groupId}
        period="upcoming"
        title="Upcoming events"
        emptyMessage={nextStep}
        hasScreenError={hasScreenError}
      />
      <PeriodPreview groupId={groupId} period="past" title="Past events" />
      {isOrganizer && (
        <ListRow
          icon={Sheet}
          tone="event"
          title="Export attendance"
          subtitle="A spreadsheet of volunteer hours"
          onPress={() => navigation.navigate('AttendanceExport', { groupId })}
        />
      )}
    </>
  );
}
