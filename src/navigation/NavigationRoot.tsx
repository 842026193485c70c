import { NavigationContainer } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { useNavigationTheme } from '../styles/navigationTheme';
import type { RootStackParamList } from './routeTypes';

type NavigationRootProps = ComponentProps<typeof NavigationContainer<RootStackParamList>>;

export function NavigationRoot(props: NavigationRootProps): ReactElement {
  const theme = useNavigationTheme();
  return <NavigationContainer theme={theme} {...props} />;
}
