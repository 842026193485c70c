import { useNavigation } from '@react-navigation/native';

import type { AppNavigation } from './routeTypes';

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
