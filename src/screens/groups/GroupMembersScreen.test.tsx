import { fireEvent, screen } from '@testing-library/react-native';

import { buildGroup, buildMember, GROUP_ID } from '../../../test/factories/groups';
import { buildPage } from '../../../test/factories/pages';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';

function createOrganizerApi() {
  const api = createFakeApi();
  api.on('GET /groups/:id', buildGroup({ myRole: 'organizer' }));
  api.on('GET /groups/:id/members', buildPage([buildMember()]));
  return api;
}

async function confirmAction(label: string) {
  fireEvent.press(await screen.findByRole('button', { name: 'Manage Ben' }));
  fireEvent.press(screen.getByRole('button', { name: label }));
  await screen.findByRole('button', { name: 'Cancel' });
  fireEvent.press(screen.getByRole('button', { name: label }));
}

test('an organizer promotes a member', async () => {
  const api = createOrganizerApi();
  api.on('PATCH /groups/:id/members/:userId');
  await renderScreen('GroupMembers', { groupId: GROUP_ID }, { api });

  await confirmAction('Make organizer');

  expect(await screen.findByText('Ben is now an organizer')).toBeOnTheScreen();
  expect(api.getRequests('PATCH /groups/:id/members/:userId')[0]?.body).toEqual({
    role: 'organizer',
  });
});

test('a failed removal keeps its confirmation open with the reason', async () => {
  const api = createOrganizerApi();
  api.onNetworkError('DELETE /groups/:id/members/:userId');
  await renderScreen('GroupMembers', { groupId: GROUP_ID }, { api });

  await confirmAction('Remove from group');

  expect(await screen.findByText(/Can't reach Stoopsweep/)).toBeOnTheScreen();
  expect(screen.getByText('Remove Ben?')).toBeOnTheScreen();
});

test('a viewer who is no member sees why the list is unavailable', async () => {
  const api = createFakeApi();
  api.onError('GET /groups/:id/members', 403, 'membership_required');

  await renderScreen('GroupMembers', { groupId: GROUP_ID }, { api });

  expect(await screen.findByText('For members only')).toBeOnTheScreen();
});
