import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { RecordRouteScreen } from './RecordRouteScreen';
import { SaveRouteScreen } from './SaveRouteScreen';

export const routeScreens: ScreenDefinitions = {
  RecordRoute: { component: RecordRouteScreen, isModal: true },
  SaveRoute: { component: SaveRouteScreen, isModal: true },
};
