import Camera from 'lucide-react-native/icons/camera';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { AppText } from '../../components/common/AppText';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { ContactRow } from './ContactRow';
import { SettingsGroup } from './SettingsGroup';

export function PrivacyScreen({ navigation }: RootScreenProps<'Privacy'>): ReactElement {
  return (
    <Screen title="Privacy" onBack={navigation.goBack}>
      <AppText color="muted">
        Stoopsweep has no ads and no trackers. Here is what happens to what you share.
      </AppText>
      <SettingsGroup title="What others see">
        <ListRow
          icon={MapPin}
          title="Your cleanups and reports"
          subtitle="Anyone signed in sees the place, time, amounts, note and photos, with your name and rank."
        />
        <ListRow
          icon={Users}
          title="Groups that need approval"
          subtitle="Only members see who logged the group's cleanups, and their notes and photos."
        />
        <ListRow
          icon={ClipboardList}
          title="Events"
          subtitle="Your name is on the list when you RSVP or check in. Organizers can export attendance."
        />
      </SettingsGroup>
      <SettingsGroup title="What stays private">
        <ListRow
          icon={Lock}
          tone="event"
          title="Your email or phone number"
          subtitle="Used for sign-in codes and changes to your events. Never shown to other volunteers."
        />
        <ListRow
          icon={LocateFixed}
          tone="event"
          title="Where you are"
          subtitle="We keep only the pins and routes you save, and your neighborhood for an hour if you choose nearby activity."
        />
        <ListRow
          icon={Route}
          tone="event"
          title="Where a walk starts and ends"
          subtitle="Others see your route with both ends cut off."
        />
        <ListRow
          icon={Camera}
          tone="event"
          title="Your photo library"
          subtitle="Only photos you attach are sent. We remove the location and camera details inside them."
        />
      </SettingsGroup>
      <SettingsGroup title="Your choices">
        <ContactRow />
        <ListRow
          icon={Trash}
          tone="error"
          title="Delete my data"
          subtitle="At any time, right from the app"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsGroup>
    </Screen>
  );
}
