import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildId } from '../../../test/factories/ids';
import { buildPage } from '../../../test/factories/pages';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { setFontScale } from '../../../test/fontScale';
import { renderScreen } from '../../../test/renderScreen';
import type { RootStackParamList } from '../../navigation/routeTypes';

const BROOKLYN = { id: buildId(1), name: 'Brooklyn', isMine: true };
const LEADER = {
  id: buildId(2),
  name: 'Ben',
  avatarUrl: null,
  rank: 1,
  points: 3180,
  bags: 318,
  pounds: 0,
  homeAreaName: null,
  isMine: false,
};
const OWN_ENTRY = {
  id: buildId(3),
  name: 'Ada',
  avatarUrl: null,
  standing: { points: 1600, rank: 11, gap: { rank: 10, points: 10 } },
};

function renderLeaderboard(page = {}, params?: RootStackParamList['Leaderboard']) {
  const api = createFakeApi();
  api.on('GET /leaderboard', { ...buildPage([LEADER]), ownEntry: OWN_ENTRY, ...page });
  api.on('GET /leaderboard/boroughs', buildPage([BROOKLYN]));
  return renderScreen('Leaderboard', params, { api });
}

test('pins the own entry with the gap to the next rank', async () => {
  await renderLeaderboard();

  expect(await screen.findByText('You · 10 points from #10')).toBeOnTheScreen();
});

test('requests the selected subject, period and borough', async () => {
  const { api } = await renderLeaderboard();

  fireEvent.press(screen.getByRole('tab', { name: 'Groups' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Month' }));
  fireEvent.press(screen.getByRole('button', { name: 'Area: Overall' }));
  fireEvent.press(await screen.findByText('Your borough'));

  await waitFor(() =>
    expect(api.getRequests('GET /leaderboard').at(-1)?.query).toMatchObject({
      subject: 'groups',
      period: 'month',
      boroughId: BROOKLYN.id,
    }),
  );
});

test('names the period in the empty state', async () => {
  await renderLeaderboard({ items: [] });

  expect(await screen.findByText('No points yet this week')).toBeOnTheScreen();
});

test('displays no empty state when every entry is on the podium', async () => {
  await renderLeaderboard();

  await screen.findByLabelText('Rank 1, Ben, 3,180 points');

  expect(screen.queryByText('No points yet this week')).toBeNull();
});

test('replaces the podium with rows at a large text size', async () => {
  setFontScale(2);

  await renderLeaderboard();

  expect(await screen.findByText('318 bags')).toBeOnTheScreen();
});

test('offers to find a group to a user without one', async () => {
  await renderLeaderboard({ ownEntry: null }, { subject: 'groups' });

  expect(await screen.findByText('Find your group')).toBeOnTheScreen();
});
