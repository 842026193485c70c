import { fireEvent, screen } from '@testing-library/react-native';

import { buildId } from '../../../test/factories/ids';
import { buildPage } from '../../../test/factories/pages';
import { buildRankedArea, buildStats } from '../../../test/factories/stats';
import { buildUser } from '../../../test/factories/users';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';

const ASTORIA = buildRankedArea({ id: buildId(1), name: 'Astoria', rank: 1 });
const PARK_SLOPE = buildRankedArea({ id: buildId(2), name: 'Park Slope', rank: 2 });
const GOWANUS = buildRankedArea({ id: buildId(3), name: 'Gowanus', rank: null });
const ZIP_11215 = buildRankedArea({ id: buildId(4), name: '11215' });
const SHARING_OFF_USER = buildUser({ locationShare: 'off' });

function createStatsApi() {
  const api = createFakeApi();
  api.on('GET /stats', ({ query }) => buildStats(query.areaId ? {} : { bags: 1234567 }));
  api.on('GET /stats/areas', ({ query }) =>
    buildPage(query.kind === 'zip' ? [ZIP_11215] : [ASTORIA, PARK_SLOPE, GOWANUS]),
  );
  api.on('GET /areas/outlines', buildPage([]));
  api.on('POST /geocode/reverse', {
    isInsideRegion: true,
    label: null,
    areaIds: { neighborhood: PARK_SLOPE.id, zip: ZIP_11215.id, borough: null },
    areaNames: { neighborhood: 'Park Slope', zip: '11215', borough: null },
  });
  return api;
}

test("opens the neighborhood at the device's position, with its rank", async () => {
  await renderScreen('Stats', undefined, { api: createStatsApi() });

  expect(await screen.findByText('#2 of 3 neighborhoods')).toBeOnTheScreen();
});

test('opens the area named by the route', async () => {
  await renderScreen('Stats', { areaId: ZIP_11215.id, areaKind: 'zip' }, { api: createStatsApi() });

  expect(await screen.findByRole('heading', { name: '11215' })).toBeOnTheScreen();
});

test("displays the campaign's totals in the Campaign segment", async () => {
  await renderScreen('Stats', undefined, { api: createStatsApi() });

  fireEvent.press(screen.getByRole('tab', { name: 'Campaign' }));

  expect(await screen.findByLabelText('1.2M bags')).toBeOnTheScreen();
});

test('sends no position while location sharing is off', async () => {
  const api = createStatsApi();
  await renderScreen('Stats', undefined, { api, user: SHARING_OFF_USER });

  await screen.findByText('128 bags this week');

  expect(api.getRequests('POST /geocode/reverse')).toEqual([]);
});

test('opens the area selected in the picker', async () => {
  const api = createStatsApi();
  const bounds = { west: -74, south: 40.66, east: -73.98, north: 40.68 };
  api.on(
    'GET /areas',
    buildPage([
      {
        ...GOWANUS,
        kind: 'neighborhood',
        boroughName: 'Brooklyn',
        lat: 40.67,
        lng: -73.99,
        bounds,
      },
    ]),
  );
  await renderScreen('Stats', undefined, { api, user: SHARING_OFF_USER });

  fireEvent.press(await screen.findByRole('button', { name: 'Change neighborhood' }));
  fireEvent.press(await screen.findByText('Gowanus'));

  expect(await screen.findByRole('heading', { name: 'Gowanus' })).toBeOnTheScreen();
});

test('opens the top neighborhood when the position lookup fails', async () => {
  const api = createStatsApi();
  api.onNetworkError('POST /geocode/reverse');

  await renderScreen('Stats', undefined, { api });

  expect(await screen.findByRole('heading', { name: 'Astoria' })).toBeOnTheScreen();
});

test('offers to log a cleanup in an area without contributions', async () => {
  const api = createStatsApi();
  api.on('GET /stats', buildStats({ contributions: 0 }));

  await renderScreen('Stats', undefined, { api });

  expect(await screen.findByRole('button', { name: 'Log a cleanup' })).toBeOnTheScreen();
});

test('loads after a retry', async () => {
  const api = createStatsApi();
  api.onNetworkError('GET /stats/areas');
  await renderScreen('Stats', undefined, { api });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  api.on('GET /stats/areas', buildPage([PARK_SLOPE]));
  fireEvent.press(retryButton);

  expect(await screen.findByText('128 bags this week')).toBeOnTheScreen();
});
