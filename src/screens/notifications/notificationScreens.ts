import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { InboxScreen } from './InboxScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

export const notificationScreens: ScreenDefinitions = {
  Inbox: { component: InboxScreen, path: 'inbox' },
  NotificationSettings: { component: NotificationSettingsScreen },
};
