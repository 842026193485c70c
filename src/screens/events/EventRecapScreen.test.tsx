import { screen } from '@testing-library/react-native';

import { buildEndedEvent, EVENT_ID } from '../../../test/factories/events';
import { buildId } from '../../../test/factories/ids';
import { buildPage } from '../../../test/factories/pages';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';

async function renderRecap({ isOrganizer }: { isOrganizer: boolean }) {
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
  api.on(
    'GET /events/:id/photos',
    buildPage([
      { contributionId: buildId(1), url: '/media/a.jpg', thumbnailUrl: '/media/a-thumbnail.jpg' },
    ]),
  );
  await renderScreen('EventRecap', { eventId: EVENT_ID }, { api });
  await screen.findByText('12 attended');
}

it('shows the totals and the photos', async () => {
  await renderRecap({ isOrganizer: false });

  expect(screen.getByLabelText('31 bags')).toBeOnTheScreen();
  expect(screen.getByLabelText('24 volunteer hours')).toBeOnTheScreen();
  expect(await screen.findByLabelText('View photo 1 of 1')).toBeOnTheScreen();
});

it.each([
  [true, 1],
  [false, 0],
])('with isOrganizer %s, shows %i export buttons', async (isOrganizer, expectedCount) => {
  await renderRecap({ isOrganizer });

  expect(screen.queryAllByRole('button', { name: 'Export attendance' })).toHaveLength(
    expectedCount,
  );
});
