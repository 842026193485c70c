import ChartColumn from 'lucide-react-native/icons/chart-column';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Images from 'lucide-react-native/icons/images';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/common/ListRow';
import { formatQueueCount } from '../../components/offline/describeQueueItem';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { selectQueueItems } from '../../offline/queueSlice';
import { useAppSelector } from '../../store/hooks';
import { formatCount } from '../../utils/formatNumber';
import { SettingsGroup } from './SettingsGroup';

export function DeletionSummary(): ReactElement {
  const { identifier, points } = useCurrentUser();
  const unsentItems = useAppSelector(selectQueueItems);

  return (
    <>
      <SettingsGroup title="What gets erased">
        <ListRow
          icon={UserRound}
          tone="error"
          title="Your name and sign-in"
          subtitle={identifier}
        />
        <ListRow
          icon={Images}
          tone="error"
          title="Your photos, notes and routes"
          subtitle="Open reports, claims and RSVPs go too."
        />
        <ListRow
          icon={Sparkles}
          tone="error"
          title={points > 0 ? `Your ${formatCount(points, 'point')}` : 'Your points'}
          subtitle="With your rank and badges."
        />
        {unsentItems.length > 0 && (
          <ListRow
            icon={CloudOff}
            tone="error"
            title={`${formatQueueCount(unsentItems)} not sent yet`}
            subtitle="Removed from this phone."
          />
        )}
      </SettingsGroup>
      <SettingsGroup title="What stays">
        <ListRow
          icon={ChartColumn}
          title="Your bags and pounds"
          subtitle="They stay on the map and in area and group totals, without your name."
        />
        <ListRow
          icon={Users}
          title="Groups and events you started"
          subtitle="If you're the only organizer, the longest-standing member takes over. A group with nobody left closes."
        />
      </SettingsGroup>
    </>
  );
}
