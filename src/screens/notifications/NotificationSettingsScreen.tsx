import type { ReactElement } from 'react';

import { AppText } from '../../components/common/AppText';
import { Screen } from '../../components/common/Screen';
import { NotificationPreferencesCard } from '../../components/notifications/NotificationPreferencesCard';
import type { RootScreenProps } from '../../navigation/routeTypes';

export function NotificationSettingsScreen({
  navigation,
}: RootScreenProps<'NotificationSettings'>): ReactElement {
  return (
    <Screen title="Notifications" onBack={navigation.goBack}>
      <AppText color="muted">
        Choose what alerts you. Updates you turn off still appear in your inbox.
      </AppText>
      <NotificationPreferencesCard />
    </Screen>
  );
}
