import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCleanupActivity, buildMarker } from '../../../test/factories/activity';
import { buildCampaign } from '../../../test/factories/campaigns';
import { buildContribution } from '../../../test/factories/contributions';
import { buildId } from '../../../test/factories/ids';
import { buildPage } from '../../../test/factories/pages';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { findPin, renderMapScreen } from '../../../test/renderMapScreen';
import { pressButton } from '../../../test/userActions';

const CLUSTER = buildMarker({ cleanupCount: 40, itemId: null });

function waitForCamera(text: string | RegExp) {
  return waitFor(() => expect(screen.getByTestId('map-camera')).toHaveAccessibilityValue({ text }));
}

test('an empty campaign shows the first-pin prompt', async () => {
  await renderMapScreen({ markers: [] });

  expect(await screen.findByText('No activity yet — drop the first pin')).toBeOnTheScreen();
});

test('centers on the user', async () => {
  await renderMapScreen();

  await waitForCamera('40.6727,-73.9833,14');
});

test('shows the whole region without the location permission', async () => {
  const platform = createFakePlatform();
  platform.permissions.setStatus('location', 'blocked');

  await renderMapScreen({ platform });
  await findPin();

  await waitForCamera(/^40\.705,-73\.975,9\./);
});

test('the locate button says when the user is outside the region', async () => {
  const platform = createFakePlatform();
  platform.location.emitFix({ lat: 42.36, lng: -71.06 });
  await renderMapScreen({ platform });

  await pressButton('Show my location');

  expect(await screen.findByText("You're outside this campaign's area")).toBeOnTheScreen();
});

test('requests snapped bounds rather than those around the user', async () => {
  const { api } = await renderMapScreen();

  await waitFor(() =>
    expect(api.getRequests('GET /map').at(-1)?.query).toMatchObject({
      west: -74,
      south: 40.66,
      east: -73.9625,
      north: 40.69,
      zoom: 14,
    }),
  );
});

test('turning off a chip removes that kind from the map', async () => {
  await renderMapScreen();
  await findPin();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Cleanups' }));

  await waitFor(() => expect(screen.queryByTestId('map-feature-pins')).toBeNull());
});

test('the period chip changes the requested period', async () => {
  const { api } = await renderMapScreen();

  await pressButton('Period: 7 days');
  fireEvent.press(await screen.findByText('Last 24 hours'));

  await waitFor(() => expect(api.getRequests('GET /map').at(-1)?.query.period).toBe('24h'));
});

test("a pin's sheet leads to the cleanup's page", async () => {
  const { api, getCurrentRoute } = await renderMapScreen();
  api.on('GET /contributions/:id', buildContribution({ id: buildId(1) }));

  fireEvent.press(await findPin());
  await pressButton('View cleanup');

  expect(getCurrentRoute()).toEqual({
    name: 'CleanupDetail',
    params: { contributionId: buildId(1) },
  });
});

test("a pin's sheet says when the cleanup was removed", async () => {
  await renderMapScreen();

  fireEvent.press(await findPin());

  expect(await screen.findByText('This cleanup is no longer on the map.')).toBeOnTheScreen();
});

test('a cluster zooms in on tap', async () => {
  await renderMapScreen({ markers: [CLUSTER] });
  await waitForCamera('40.6727,-73.9833,14');

  fireEvent.press(await findPin());

  await waitForCamera('40.6727,-73.9833,17');
});

test('a cluster that cannot split opens as a list', async () => {
  const { api } = await renderMapScreen({ markers: [CLUSTER] });
  api.on('GET /map/items', buildPage([buildCleanupActivity({ bags: 7 })]));
  await waitForCamera('40.6727,-73.9833,14');

  fireEvent.press(await findPin());
  fireEvent.press(await findPin());

  expect(await screen.findByText('7 bags on 5th Ave')).toBeOnTheScreen();
});

test('a feed row moves the map to its item', async () => {
  const api = createFakeApi();
  api.on('GET /feed', buildPage([buildCleanupActivity({ lat: 40.81, lng: -73.92 })]));
  await renderMapScreen({ api });

  await pressButton(/^Live feed/);
  await pressButton(/^3 bags on/);

  await waitForCamera('40.81,-73.92,16');
});

test('the feed card names who is out cleaning', async () => {
  const api = createFakeApi();
  const user = { id: buildId(2), displayName: 'Maya', avatarUrl: null };
  api.on('GET /presences', buildPage([{ user, neighborhoodName: 'Gowanus' }]));

  await renderMapScreen({ api });

  expect(await screen.findByText('Maya is out cleaning in Gowanus')).toBeOnTheScreen();
});

test('the + menu opens Log', async () => {
  const { getCurrentRoute } = await renderMapScreen();

  await pressButton('Add to the map');
  await pressButton(/^Log a cleanup/);

  expect(getCurrentRoute().name).toBe('LogCleanup');
});

test('a long press starts a log at that position', async () => {
  const { getCurrentRoute } = await renderMapScreen();
  await findPin();

  fireEvent(screen.getByTestId('map'), 'longPress', { lat: 40.67, lng: -73.98 });

  expect(getCurrentRoute()).toEqual({
    name: 'LogCleanup',
    params: { position: { lat: 40.67, lng: -73.98 } },
  });
});

test('an ended campaign says so and has no + button', async () => {
  await renderMapScreen({ campaign: buildCampaign({ status: 'ended' }) });
  await findPin();

  expect(screen.getByText('This campaign has ended')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add to the map' })).toBeNull();
});
