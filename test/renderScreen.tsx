import { createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';

import { AppProviders } from '../src/AppProviders';
import { ActiveCampaignContext } from '../src/context/ActiveCampaignContext';
import { mainScreens } from '../src/navigation/mainScreens';
import { NavigationRoot } from '../src/navigation/NavigationRoot';
import type { RootStackParamList, TabParamList } from '../src/navigation/routeTypes';
import { tabScreens } from '../src/navigation/tabScreens';
import { useAppSelector } from '../src/store/hooks';
import { selectUser } from '../src/store/sessionSlice';
import { createTestStore, type EnvironmentOptions } from './environment';

type ParamList = RootStackParamList & TabParamList;

const Stack = createNativeStackNavigator();
const screens = { ...mainScreens, ...tabScreens };

function EmptyScreen(): null {
  return null;
}

/** Unmounts its children on sign-out, as the root navigator does. */
function SessionGate({ children }: { children: ReactElement }): ReactElement | null {
  return useAppSelector(selectUser) && children;
}

/** Renders `component` above an empty `Tabs` route. Every other route is empty too. */
async function renderRoute(
  route: { name: string; params?: object },
  component: ComponentType,
  options?: EnvironmentOptions,
) {
  const environment = await createTestStore(options);
  const navigationRef = createNavigationContainerRef<RootStackParamList>();
  const routeNames = [...new Set([...Object.keys(mainScreens), route.name])];

  await renderAsync(
    <AppProviders platform={environment.platform} store={environment.store}>
      <SessionGate>
        <ActiveCampaignContext value={environment.campaign}>
          <NavigationRoot ref={navigationRef} initialState={{ routes: [{ name: 'Tabs' }, route] }}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              {routeNames.map((name) => (
                <Stack.Screen
                  key={name}
                  name={name}
                  component={name === route.name ? component : EmptyScreen}
                />
              ))}
            </Stack.Navigator>
          </NavigationRoot>
        </ActiveCampaignContext>
      </SessionGate>
    </AppProviders>,
  );

  function getCurrentRoute(): { name: string | undefined; params: object | undefined } {
    const currentRoute = navigationRef.getCurrentRoute();
    return { name: currentRoute?.name, params: currentRoute?.params };
  }

  return { ...environment, getCurrentRoute };
}

/** Renders one registered screen or tab for a signed-in user. */
export function renderScreen<Name extends keyof ParamList>(
  name: Name,
  params?: ParamList[Name],
  options?: EnvironmentOptions,
) {
  const component = screens[name]?.component;
  if (!component) throw new Error(`Screen "${name}" is not registered in mainScreens`);
  return renderRoute({ name, params }, component as ComponentType, options);
}

export function renderComponent(element: ReactElement, options?: EnvironmentOptions) {
  return renderRoute({ name: 'ComponentUnderTest' }, () => element, options);
}
