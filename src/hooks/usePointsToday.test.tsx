import { screen } from '@testing-library/react-native';

import { buildContributionItem, CONTRIBUTION_ID } from '../../test/factories/contributions';
import { buildId } from '../../test/factories/ids';
import { USER_ID } from '../../test/factories/users';
import { acceptContributions } from '../../test/fakes/acceptContributions';
import { createFakeApi, type FakeApi } from '../../test/fakes/createFakeApi';
import { renderScreen } from '../../test/renderScreen';
import { enterText } from '../../test/userActions';
import { writeQueueItem } from '../offline/queueStorage';
import type { PointsById } from '../utils/dailyPoints';

const DAILY_POINTS_ROUTE = 'GET /me/daily-points';

function createApiWithPoints(pointsByContributionId: PointsById): FakeApi {
  const api = createFakeApi();
  api.on(DAILY_POINTS_ROUTE, {
    startsAt: '2000-01-01T00:00:00Z',
    endsAt: '2200-01-01T00:00:00Z',
    pointsByContributionId,
  });
  return api;
}

async function enterThreeBags(api: FakeApi): Promise<void> {
  await renderScreen('LogCleanup', undefined, { api });
  await enterText('Number of bags', '3');
}

test('Save previews only the rest of the daily cap and says why', async () => {
  await enterThreeBags(createApiWithPoints({ [buildId(901)]: 990 }));

  expect(await screen.findByRole('button', { name: 'Save · +10 points' })).toBeEnabled();
  expect(screen.getByText(/daily limit of 1,000 points/)).toBeOnTheScreen();
});

test("Save is enabled while the request for today's points is unanswered", async () => {
  const api = createFakeApi();
  api.on(DAILY_POINTS_ROUTE, () => new Promise(() => {}));

  await enterThreeBags(api);

  expect(await screen.findByRole('button', { name: 'Save · +30 points' })).toBeEnabled();
});

test('the daily cap applies after a restart without a connection', async () => {
  await enterThreeBags(createApiWithPoints({ [buildId(901)]: 990 }));
  await screen.findByRole('button', { name: 'Save · +10 points' });
  await screen.unmountAsync();
  const api = createFakeApi();
  api.onNetworkError(DAILY_POINTS_ROUTE);

  await enterThreeBags(api);

  expect(await screen.findByRole('button', { name: 'Save · +10 points' })).toBeEnabled();
});

test('an edit does not count its own old points against the daily cap', async () => {
  const api = createApiWithPoints({ [buildId(901)]: 950, [CONTRIBUTION_ID]: 30 });
  acceptContributions(api);
  await renderScreen('EditCleanup', { contributionId: CONTRIBUTION_ID }, { api });

  await enterText('Number of bags', '9');

  expect(await screen.findByRole('button', { name: 'Save · 50 points' })).toBeEnabled();
});

test('the detail page of a queued cleanup applies the daily cap', async () => {
  await writeQueueItem(USER_ID, buildContributionItem({ bags: 3 }));
  const api = createApiWithPoints({ [buildId(901)]: 983 });
  api.on('POST /contributions', () => new Promise(() => {}));

  await renderScreen('CleanupDetail', { contributionId: CONTRIBUTION_ID }, { api });

  expect(await screen.findByText('17')).toBeOnTheScreen();
});
