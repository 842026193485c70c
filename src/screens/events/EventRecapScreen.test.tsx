import { screen } from '@testing-library/react-native';

import { buildEndedEvent, EVENT_ID } from '../../../test/factories/events';
import { buildId } from '../../../test/factories/ids';
import { buildPage } from '../../../test/factories/pages';
import { createFakeApi, type FakeApi } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/userActions';

const PHOTO_PAGE = buildPage([
  { contributionId: buildId(1), url: '/media/a.jpg', thumbnailUrl: '/media/a-thumbnail.jpg' },
]);

function createRecapApi({ isOrganizer = false } = {}): FakeApi {
  const api = createFakeApi();
  api.on('GET /events/:id', buildEndedEvent({ attendeeCount: 12, isOrganizer }));
  api.on('GET /events/:id/recap', {
    bags: 31,
    pounds: 120.5,
    points: 552,
    contributionCount: 9,
    attendeeCount: 12,
    volunteerHours: 24,
    photoCount: 1,
  });
  api.on('GET /events/:id/contributions', buildPage([]));
  api.on('GET /events/:id/photos', PHOTO_PAGE);
  return api;
}

async function renderRecap(api: FakeApi): Promise<void> {
  await renderScreen('EventRecap', { eventId: EVENT_ID }, { api });
  await screen.findByText('12 attended');
}

it('shows the totals and the photos', async () => {
  await renderRecap(createRecapApi());

  expect(screen.getByLabelText('31 bags')).toBeOnTheScreen();
  expect(screen.getByLabelText('24 volunteer hours')).toBeOnTheScreen();
  expect(await screen.findByLabelText('View photo 1 of 1')).toBeOnTheScreen();
});

it.each([
  [true, 1],
  [false, 0],
])('with isOrganizer %s, shows %i export buttons', async (isOrganizer, expectedCount) => {
  await renderRecap(createRecapApi({ isOrganizer }));

  expect(screen.queryAllByRole('button', { name: 'Export attendance' })).toHaveLength(
    expectedCount,
  );
});

it('shows one error for the cleanups and the photos, whose retry loads both', async () => {
  const api = createRecapApi();
  api.onNetworkError('GET /events/:id/contributions');
  api.onNetworkError('GET /events/:id/photos');
  await renderRecap(api);
  await screen.findByText("Couldn't load the cleanups");
  expect(screen.getAllByText(/^Couldn't load/)).toHaveLength(1);
  api.on('GET /events/:id/contributions', buildPage([]));
  api.on('GET /events/:id/photos', PHOTO_PAGE);

  await pressButton('Try again');

  expect(await screen.findByText('No cleanups were logged')).toBeOnTheScreen();
  expect(await screen.findByLabelText('View photo 1 of 1')).toBeOnTheScreen();
});

it('shows the error of the photos when only they fail', async () => {
  const api = createRecapApi();
  api.onNetworkError('GET /events/:id/photos');

  await renderRecap(api);

  expect(await screen.findByText("Couldn't load the photos.")).toBeOnTheScreen();
});
