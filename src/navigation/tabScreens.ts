import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import MapIcon from 'lucide-react-native/icons/map';

import { EventsScreen } from '../screens/events/EventsScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';

export const tabScreens = {
  Map: { component: MapScreen, icon: MapIcon },
  Events: { component: EventsScreen, icon: CalendarDays },
  Stats: { component: StatsScreen, icon: ChartColumn },
  Profile: { component: ProfileScreen, icon: CircleUserRound },
};
