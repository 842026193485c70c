import { screen } from '@testing-library/react-native';

import type { MapMarker } from '../src/api/generated/endpoints';
import type { EnvironmentOptions } from './environment';
import { buildCleanupActivity, buildMapActivity, buildMarker } from './factories/activity';
import { buildPage } from './factories/pages';
import { createFakeApi } from './fakes/createFakeApi';
import { renderScreen } from './renderScreen';

interface MapScreenOptions extends EnvironmentOptions {
  markers?: MapMarker[];
}

/** By default the campaign has one cleanup, at the fake device's position. */
export function renderMapScreen({
  api = createFakeApi(),
  markers = [buildMarker()],
  ...options
}: MapScreenOptions = {}) {
  api.onDefault('GET /map', () => buildMapActivity(markers));
  api.onDefault('GET /feed', () => buildPage(markers.length > 0 ? [buildCleanupActivity()] : []));
  api.onDefault('GET /presences', () => buildPage([]));
  return renderScreen('Map', undefined, { api, ...options });
}

export function findPin() {
  return screen.findByTestId('map-feature-pins');
}
