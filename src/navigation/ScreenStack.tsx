import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { RootStackParamList, RouteName } from './routeTypes';
import type { ScreenDefinition, ScreenDefinitions } from './screenDefinition';

const Stack = createNativeStackNavigator<RootStackParamList>();

// `presentation: 'modal'` is avoided because on iOS every screen opened from it is a modal too,
// and a form must be able to open, or replace itself with, an ordinary screen.
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 300,
  gestureEnabled: false,
};

/** Renders `screens` as a stack that starts on the first of them. */
export function ScreenStack({ screens }: { screens: ScreenDefinitions }): ReactElement {
  const entries = Object.entries(screens) as [RouteName, ScreenDefinition<RouteName>][];
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {entries.map(([name, { component, isModal }]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={isModal ? MODAL_OPTIONS : undefined}
        />
      ))}
    </Stack.Navigator>
  );
}
