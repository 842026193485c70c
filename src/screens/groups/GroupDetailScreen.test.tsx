import { act, screen, waitFor } from '@testing-library/react-native';

import { buildCampaign } from '../../../test/factories/campaigns';
import { buildGroup, GROUP_ID } from '../../../test/factories/groups';
import { buildId } from '../../../test/factories/ids';
import { buildPage } from '../../../test/factories/pages';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/userActions';
import { generatedApi, type GroupRead } from '../../api/generated/endpoints';

const APPROVAL_ONLY = { requiresApproval: true, joinRequiresApproval: true, canViewContent: false };

async function renderGroup(overrides: Partial<GroupRead>, platform = createFakePlatform()) {
  let group = buildGroup(overrides);
  const api = createFakeApi();
  api.on('GET /groups/:id', () => group);
  api.on('GET /groups/:id/events', buildPage([]));
  api.on(`GET /campaigns/${buildId(1)}`, buildCampaign({ id: buildId(1), name: 'Bronx Days' }));
  api.on('POST /groups/:id/join', () => {
    group = group.joinRequiresApproval
      ? { ...group, hasPendingRequest: true }
      : { ...group, myRole: 'member' };
    return group;
  });
  api.on('POST /groups/:id/leave', () => {
    group = { ...group, myRole: null };
  });
  const result = await renderScreen('GroupDetail', { groupId: GROUP_ID }, { api, platform });
  await screen.findByRole('heading', { name: '3rd Street Block Club' });
  return result;
}

async function renderGroupWithEventsError() {
  const api = createFakeApi();
  api.on('GET /groups/:id', buildGroup());
  api.onNetworkError('GET /groups/:id/events');
  const result = await renderScreen('GroupDetail', { groupId: GROUP_ID }, { api });
  await screen.findByText("Couldn't load events.");
  return result;
}

test('the page shows the totals', async () => {
  await renderGroup({});

  for (const figure of ['612', '3,480', '13.1k'])
    expect(screen.getByText(figure)).toBeOnTheScreen();
});

test('rendering the page again does not refetch the group', async () => {
  const { api } = await renderGroup({});

  await screen.findByText(/^Nothing planned/);

  expect(api.getRequests('GET /groups/:id')).toHaveLength(1);
});

test('joining an open group replaces the main action', async () => {
  await renderGroup({});

  await pressButton('Join group');

  expect(await screen.findByRole('button', { name: 'Log a cleanup' })).toBeOnTheScreen();
});

test('a refused join gives the reason', async () => {
  const { api } = await renderGroup({});
  api.onError('POST /groups/:id/join', 409, 'group_limit_reached');

  await pressButton('Join group');

  expect(await screen.findByText(/up to 50 groups/)).toBeOnTheScreen();
});

test('a non-member of an approval-only group sees neither members nor events', async () => {
  const { api } = await renderGroup(APPROVAL_ONLY);

  expect(screen.getByText('For members only')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'See 42 members' })).toBeNull();
  expect(api.getRequests('GET /groups/:id/events')).toEqual([]);
});

test('asking to join explains notifications before the system prompt', async () => {
  const platform = createFakePlatform();
  platform.permissions.setStatus('notifications', 'requestable');
  await renderGroup(APPROVAL_ONLY, platform);

  await pressButton('Ask to join');

  expect(await screen.findByText(/when an organizer answers/)).toBeOnTheScreen();
  expect(platform.permissions.requestPermission).not.toHaveBeenCalled();
});

test('Invite shares the public landing page', async () => {
  const { platform } = await renderGroup({ myRole: 'member' });

  await pressButton('Invite');

  expect(platform.sharing.shareText).toHaveBeenCalledWith({
    message: 'Join 3rd Street Block Club on Stoopsweep and help clean up Park Slope.',
    url: `${platform.apiUrl}/share/groups/${GROUP_ID}`,
  });
});

test('a member leaves after confirming', async () => {
  await renderGroup({ myRole: 'member' });

  await pressButton('Group options');
  await pressButton('Leave group');
  await screen.findByText('Leave 3rd Street Block Club?');
  await pressButton('Leave group');

  expect(await screen.findByRole('button', { name: 'Join group' })).toBeOnTheScreen();
});

test('the last organizer is led to promote a member before leaving', async () => {
  const { getCurrentRoute } = await renderGroup({ myRole: 'organizer', isLastOrganizer: true });

  await pressButton('Group options');
  await pressButton('Leave group');
  await pressButton('See members');

  expect(getCurrentRoute().name).toBe('GroupMembers');
});

test('the only member closes the group instead of leaving', async () => {
  const { api } = await renderGroup({ myRole: 'organizer', isLastOrganizer: true, memberCount: 1 });
  api.on('POST /groups/:id/close');

  await pressButton('Group options');
  await pressButton('Close group');
  await screen.findByText('Close 3rd Street Block Club?');
  await pressButton('Close group');

  expect(await screen.findByText('You closed 3rd Street Block Club')).toBeOnTheScreen();
});

test('a group of another campaign names that campaign and offers no logging', async () => {
  await renderGroup({ myRole: 'member', campaignId: buildId(1) });

  expect(await screen.findByText(/part of Bronx Days/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Log a cleanup' })).toBeNull();
});

test('a link to a missing group says so', async () => {
  await renderScreen('GroupDetail', { groupId: GROUP_ID });

  expect(await screen.findByText("This group isn't available")).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const api = createFakeApi();
  api.onNetworkError('GET /groups/:id');
  await renderScreen('GroupDetail', { groupId: GROUP_ID }, { api });
  await screen.findByText("Couldn't load this group");
  api.on('GET /groups/:id', buildGroup());

  await pressButton('Try again');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Join group' })).toBeEnabled());
});

test('events that failed to load have their own retry', async () => {
  const { api } = await renderGroupWithEventsError();
  api.on('GET /groups/:id/events', buildPage([]));

  await pressButton('Try again');

  expect(await screen.findByText(/^Nothing planned/)).toBeOnTheScreen();
});

test('a failed refresh shows one error, whose retry also loads the events', async () => {
  const { api, store } = await renderGroupWithEventsError();
  api.onNetworkError('GET /groups/:id');
  await act(async () => store.dispatch(generatedApi.util.invalidateTags(['groups'])));
  await screen.findByText("Couldn't refresh this group.");
  expect(screen.getAllByText(/^Couldn't/)).toHaveLength(1);
  api.on('GET /groups/:id', buildGroup());
  api.on('GET /groups/:id/events', buildPage([]));

  await pressButton('Try again');

  expect(await screen.findByText(/^Nothing planned/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Couldn't/)).toBeNull();
});
