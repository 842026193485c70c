import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { RecordingBar } from '../components/routes/RecordingBar';
import type { TabParamList } from './routeTypes';
import { TabBar } from './TabBar';
import { tabScreens } from './tabScreens';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <RecordingBar />
          <TabBar {...props} />
        </>
      )}
    >
      <Tab.Screen name="Map" component={tabScreens.Map.component} />
      <Tab.Screen name="Events" component={tabScreens.Events.component} />
      <Tab.Screen name="Stats" component={tabScreens.Stats.component} />
      <Tab.Screen name="Profile" component={tabScreens.Profile.component} />
    </Tab.Navigator>
  );
}
