import { fireEvent, screen } from '@testing-library/react-native';

import { buildCampaign } from '../../../test/factories/campaigns';
import { buildGroup, HOME_AREA_ID } from '../../../test/factories/groups';
import { buildId } from '../../../test/factories/ids';
import { buildPage } from '../../../test/factories/pages';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';

const CANAL_KEEPERS = buildGroup({ id: buildId(1), name: 'Canal Keepers' });

function createGroupsApi() {
  const api = createFakeApi();
  api.on('GET /me/suggested-groups', buildPage([CANAL_KEEPERS]));
  return api;
}

test("suggestions start from the home area of the user's group", async () => {
  const api = createGroupsApi();
  api.on('GET /me/groups', buildPage([buildGroup({ myRole: 'member' })]));

  await renderScreen('Groups', undefined, { api });

  expect(await screen.findByText('Canal Keepers')).toBeOnTheScreen();
  expect(api.getRequests('GET /me/suggested-groups')[0]?.query.areaId).toBe(HOME_AREA_ID);
});

test('a pending request is listed with my groups', async () => {
  const api = createGroupsApi();
  api.on('GET /me/groups', buildPage([buildGroup({ hasPendingRequest: true })]));

  await renderScreen('Groups', undefined, { api });

  expect(await screen.findByText('Requested')).toBeOnTheScreen();
});

test('one retry reloads both my groups and the suggestions', async () => {
  const api = createFakeApi();
  api.onNetworkError('GET /me/groups');
  api.onNetworkError('GET /me/suggested-groups');
  await renderScreen('Groups', undefined, { api });
  await screen.findByText("Couldn't load groups");
  api.on('GET /me/groups', buildPage([buildGroup({ name: 'Eco Club', myRole: 'member' })]));
  api.on('GET /me/suggested-groups', buildPage([CANAL_KEEPERS]));

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Eco Club')).toBeOnTheScreen();
  expect(await screen.findByText('Canal Keepers')).toBeOnTheScreen();
});

test('a search without results offers to start a group', async () => {
  const api = createGroupsApi();
  api.on('GET /groups', buildPage([]));
  const { getCurrentRoute } = await renderScreen('Groups', undefined, { api });

  fireEvent.changeText(screen.getByLabelText('Search groups'), ' maple ');
  await screen.findByText('No groups found');
  fireEvent.press(screen.getByRole('button', { name: 'Start a group' }));

  expect(api.getRequests('GET /groups')[0]?.query.query).toBe('maple');
  expect(getCurrentRoute().name).toBe('GroupForm');
});

test('an ended campaign offers no way to start a group', async () => {
  const campaign = buildCampaign({ status: 'ended' });

  await renderScreen('Groups', undefined, { api: createGroupsApi(), campaign });

  await screen.findByText('Canal Keepers');
  expect(screen.queryByRole('button', { name: /Start a group|New group/ })).toBeNull();
});
