import { screen, waitFor } from '@testing-library/react-native';

import {
  buildContribution,
  buildContributionItem,
  CONTRIBUTION_ID,
} from '../../../test/factories/contributions';
import { USER_ID } from '../../../test/factories/users';
import { acceptContributions } from '../../../test/fakes/acceptContributions';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/userActions';
import { writeQueueItem } from '../../offline/queueStorage';

function renderEditor(overrides = {}) {
  const api = createFakeApi();
  acceptContributions(api, overrides);
  return renderScreen('EditCleanup', { contributionId: CONTRIBUTION_ID }, { api });
}

test('an edit keeps uploaded photos and omits an unchanged position', async () => {
  const { api } = await renderEditor({ photoUrls: ['/media/old.jpg'] });
  api.on('PATCH /contributions/:id', buildContribution({ bags: 4, points: 40 }));

  await pressButton('More bags');
  await pressButton('Save · 40 points');

  await screen.findByText('It earns 40 points.');
  expect(api.getRequests('PATCH /contributions/:id')[0]?.body).toEqual({
    bags: 4,
    pounds: 0,
    note: '',
    groupId: null,
    photoUrls: ['/media/old.jpg'],
  });
});

test('a failed edit shows the cause and keeps the input', async () => {
  const { api } = await renderEditor();
  api.onNetworkError('PATCH /contributions/:id');

  await pressButton('More bags');
  await pressButton('Save · 40 points');

  expect(await screen.findByText(/^Can't reach Stoopsweep/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Number of bags')).toHaveDisplayValue('4');
});

test('a corrected refusal goes through the queue under the same id', async () => {
  await writeQueueItem(USER_ID, buildContributionItem({ refusalCode: 'invalid_input' }));
  const { api } = await renderEditor();

  await pressButton('Fewer bags');
  await pressButton('Save · +20 points');

  await waitFor(() =>
    expect(api.getRequests('POST /contributions')).toMatchObject([
      { body: { id: CONTRIBUTION_ID, bags: 2 } },
    ]),
  );
});
