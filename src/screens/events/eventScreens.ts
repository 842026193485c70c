import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { AttendanceExportScreen } from './AttendanceExportScreen';
import { EventAttendeesScreen } from './EventAttendeesScreen';
import { EventDetailScreen } from './EventDetailScreen';
import { EventFormScreen } from './EventFormScreen';
import { EventJoinCodeScreen } from './EventJoinCodeScreen';
import { EventRecapScreen } from './EventRecapScreen';
import { EventRosterScreen } from './EventRosterScreen';
import { GroupEventsScreen } from './GroupEventsScreen';

export const eventScreens: ScreenDefinitions = {
  EventDetail: { component: EventDetailScreen, path: 'events/:eventId' },
  EventForm: { component: EventFormScreen, isModal: true },
  EventAttendees: { component: EventAttendeesScreen },
  EventJoinCode: { component: EventJoinCodeScreen },
  EventRoster: { component: EventRosterScreen },
  EventRecap: { component: EventRecapScreen },
  GroupEvents: { component: GroupEventsScreen },
  AttendanceExport: { component: AttendanceExportScreen, isModal: true },
};
