import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';

import { useCurrentCheckIn } from '../../hooks/events/useCurrentCheckIn';
import { Notice } from '../common/Notice';
import { GroupSelectField, type GroupSelectFieldProps } from './GroupSelectField';

/** For a new cleanup. A check-in overrides the choice, so the event then replaces the field. */
export function CountForField(props: GroupSelectFieldProps): ReactElement {
  const event = useCurrentCheckIn();
  if (!event) return <GroupSelectField {...props} />;

  return (
    <Notice
      tone="event"
      icon={CalendarCheck}
      title={`Counts for ${event.title}`}
      message={`You're checked in, so this cleanup also counts for ${event.groupName}.`}
    />
  );
}
