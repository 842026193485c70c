import { fireEvent, screen } from '@testing-library/react-native';

import { buildGroup, buildJoinRequest, GROUP_ID } from '../../../test/factories/groups';
import { buildPage } from '../../../test/factories/pages';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';

const ANSWER_ROUTE = 'POST /groups/:id/join-requests/:userId/:answer';

async function renderRequests() {
  const requests = [buildJoinRequest()];
  const api = createFakeApi();
  api.on('GET /groups/:id', buildGroup({ myRole: 'organizer' }));
  api.on('GET /groups/:id/join-requests', () => buildPage(requests));
  api.on(ANSWER_ROUTE, () => void requests.pop());
  await renderScreen('JoinRequests', { groupId: GROUP_ID }, { api });
  return { listAnswers: () => api.getRequests(ANSWER_ROUTE).map(({ params }) => params.answer) };
}

test('an approved request leaves the list', async () => {
  const { listAnswers } = await renderRequests();

  fireEvent.press(await screen.findByRole('button', { name: 'Approve Ben' }));

  expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
  expect(listAnswers()).toEqual(['approve']);
});

test('declining needs a confirmation', async () => {
  const { listAnswers } = await renderRequests();

  fireEvent.press(await screen.findByRole('button', { name: 'Decline Ben' }));
  expect(listAnswers()).toEqual([]);
  fireEvent.press(screen.getByRole('button', { name: 'Decline request' }));

  await screen.findByText('Nobody is waiting');
  expect(listAnswers()).toEqual(['decline']);
});
