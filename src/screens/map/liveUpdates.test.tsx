import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildCleanupActivity,
  buildMapActivity,
  buildMarker,
} from '../../../test/factories/activity';
import { buildId } from '../../../test/factories/ids';
import { buildPage } from '../../../test/factories/pages';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { findPin, renderMapScreen } from '../../../test/renderMapScreen';
import * as activityItems from './activityItems';

const NEARBY_MESSAGE = { kind: 'contribution', lat: 40.6727, lng: -73.9833 } as const;

/** Advances in steps, because React runs the effects that a timer causes only when `act` ends. */
async function advanceTime(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
}

/** Renders an empty map, after which the server has one cleanup. */
async function renderOutdatedMap() {
  const environment = await renderMapScreen({ markers: [] });
  await advanceTime(500);
  const handleMapRequest = jest.fn((): unknown => buildMapActivity([buildMarker()]));
  environment.api.on('GET /map', handleMapRequest);
  return { ...environment, handleMapRequest };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the poll shows a new pin within 5 seconds', async () => {
  await renderOutdatedMap();

  await advanceTime(4500);

  expect(screen.getByTestId('map-feature-pins')).toBeOnTheScreen();
});

test('a socket message shows a pulsing pin before the next poll', async () => {
  const { emitLiveMessage } = await renderOutdatedMap();

  emitLiveMessage(NEARBY_MESSAGE);
  await advanceTime(300);

  expect(screen.getByTestId('map-feature-pins')).toBeOnTheScreen();
  expect(screen.getByTestId('map-feature-pulse')).toBeOnTheScreen();
});

test('a socket message outside the viewport sends no request', async () => {
  const { emitLiveMessage, handleMapRequest } = await renderOutdatedMap();

  emitLiveMessage({ kind: 'contribution', lat: 40.85, lng: -73.9 });
  await advanceTime(1000);

  expect(handleMapRequest).toHaveBeenCalledTimes(0);
});

test('a burst of socket messages sends one leading and one trailing request', async () => {
  const { emitLiveMessage, handleMapRequest } = await renderOutdatedMap();

  for (let index = 0; index < 5; index += 1) {
    emitLiveMessage(NEARBY_MESSAGE);
    await advanceTime(100);
  }
  await advanceTime(1500);

  expect(handleMapRequest).toHaveBeenCalledTimes(2);
});

test('a socket message during a slow request is followed by another request', async () => {
  const { emitLiveMessage, handleMapRequest } = await renderOutdatedMap();
  handleMapRequest.mockReturnValueOnce(
    new Promise((resolve) => setTimeout(resolve, 1500, buildMapActivity([]))),
  );
  emitLiveMessage(NEARBY_MESSAGE);
  await advanceTime(1000);

  emitLiveMessage(NEARBY_MESSAGE);
  await advanceTime(1000);

  expect(screen.getByTestId('map-feature-pins')).toBeOnTheScreen();
});

test('updates pause while another screen covers the map', async () => {
  const { emitLiveMessage, handleMapRequest } = await renderOutdatedMap();

  fireEvent.press(screen.getByRole('button', { name: 'Clean NYC, switch campaign' }));
  emitLiveMessage(NEARBY_MESSAGE);
  await advanceTime(5000);

  expect(handleMapRequest).toHaveBeenCalledTimes(0);
});

test('a restart without a connection shows the last pins and feed item', async () => {
  await renderMapScreen();
  await advanceTime(1000);
  await screen.unmountAsync();
  const api = createFakeApi();
  api.onNetworkError('GET /.*');

  await renderMapScreen({ api });

  expect(await findPin()).toBeOnTheScreen();
  expect(screen.getByText('3 bags on 5th Ave')).toBeOnTheScreen();
});

test('retrying after a failed request shows the pins', async () => {
  const api = createFakeApi();
  api.onError('GET /map', 500, 'internal_error');
  await renderMapScreen({ api });
  await advanceTime(500);
  api.on('GET /map', buildMapActivity([buildMarker()]));

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await advanceTime(300);

  expect(screen.getByTestId('map-feature-pins')).toBeOnTheScreen();
});

test('a new feed item renders no other row', async () => {
  const { api, emitLiveMessage } = await renderMapScreen();
  fireEvent.press(await screen.findByRole('button', { name: /^Live feed/ }));
  await advanceTime(500);
  api.on(
    'GET /feed',
    buildPage([buildCleanupActivity({ id: buildId(2), bags: 9 }), buildCleanupActivity()]),
  );
  const formatItemTitle = jest.spyOn(activityItems, 'formatItemTitle');

  emitLiveMessage(NEARBY_MESSAGE);
  await advanceTime(500);

  expect(formatItemTitle.mock.results.map(({ value }) => value)).toEqual([
    '9 bags on 5th\u00a0Ave',
  ]);
});
