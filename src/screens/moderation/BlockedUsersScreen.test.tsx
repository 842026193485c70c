import { screen } from '@testing-library/react-native';

import { buildId } from '../../../test/factories/ids';
import { buildPage } from '../../../test/factories/pages';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/userActions';

const BLOCK = {
  user: { id: buildId(2), displayName: 'Ben', avatarUrl: null },
  createdAt: '2027-01-04T15:00:00Z',
};

function renderBlockedUsers() {
  const api = createFakeApi();
  api.on('GET /me/blocks', buildPage([BLOCK]));
  return renderScreen('BlockedUsers', undefined, { api });
}

test('unblocking the only blocked user shows the empty state', async () => {
  const { api } = await renderBlockedUsers();
  api.on(`DELETE /me/blocks/${BLOCK.user.id}`, () => api.on('GET /me/blocks', buildPage([])));

  await pressButton('Unblock Ben');

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
});

test('a failed unblock shows an error and keeps the row', async () => {
  const { api } = await renderBlockedUsers();
  api.onNetworkError('DELETE /me/blocks/:id');

  await pressButton('Unblock Ben');

  expect(await screen.findByText("Couldn't unblock")).toBeOnTheScreen();
  expect(screen.getByText('Ben')).toBeOnTheScreen();
});
