import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Flag from 'lucide-react-native/icons/flag';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MapIcon from 'lucide-react-native/icons/map';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { LocationSharingCard } from '../../components/location/LocationSharingCard';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { AppearanceSection } from './AppearanceSection';
import { ContactRow } from './ContactRow';
import { SettingsGroup } from './SettingsGroup';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const user = useCurrentUser();
  const campaign = useActiveCampaign();

  return (
    <Screen title="Settings" onBack={navigation.goBack}>
      <SettingsGroup title="Account">
        <ListRow
          icon={UserRound}
          title="Name and photo"
          subtitle={user.displayName}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <ListRow
          icon={Flag}
          tone="event"
          title="Switch campaign"
          subtitle={`You're in ${campaign.name}`}
          onPress={() => navigation.navigate('CampaignPicker')}
        />
        <ListRow
          icon={Bell}
          tone="points"
          title="Notifications"
          subtitle="Choose what you hear about"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon={Ban}
          tone="report"
          title="Blocked users"
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      </SettingsGroup>
      <LocationSharingCard />
      <AppearanceSection />
      <SettingsGroup title="About">
        <ListRow
          icon={HeartHandshake}
          tone="neutral"
          title="Community rules"
          onPress={() => navigation.navigate('CommunityRules')}
        />
        <ListRow
          icon={ShieldCheck}
          tone="neutral"
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon={MapIcon}
          tone="neutral"
          title="Data credits"
          onPress={() => navigation.navigate('DataCredits')}
        />
        <ContactRow />
      </SettingsGroup>
      <SettingsGroup title="Leaving">
        <SignOutRow />
        <ListRow
          icon={Trash}
          tone="error"
          title="Delete my data"
          titleColor="error"
          subtitle="Erases your account for good"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsGroup>
    </Screen>
  );
}
