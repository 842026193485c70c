import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildContribution, CONTRIBUTION_ID } from '../../../test/factories/contributions';
import { buildId } from '../../../test/factories/ids';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { renderComponent, renderScreen } from '../../../test/renderScreen';
import { enterText, pressButton } from '../../../test/userActions';
import { PhotoViewer } from '../photos/PhotoViewer';
import { SafetyMenuButton } from './SafetyMenuButton';

const AUTHOR = { id: buildId(2), displayName: 'Ben', avatarUrl: null };

async function openCleanupMenu() {
  const onBlocked = jest.fn();
  const { api } = await renderComponent(
    <SafetyMenuButton
      target={{ kind: 'cleanup', reference: CONTRIBUTION_ID, author: AUTHOR }}
      onBlocked={onBlocked}
    />,
  );
  await pressButton('Flag or block');
  return { api, onBlocked };
}

async function sendFlag(label: string) {
  await pressButton(label);
  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Spam or an ad' }));
  await enterText('Details (optional)', 'Sells watches');
  await pressButton('Send flag');
}

test('a flag carries its target, reason and note', async () => {
  const { api } = await openCleanupMenu();
  api.on('POST /flags');

  await sendFlag('Flag this cleanup');

  await screen.findByText('Thanks for telling us');
  expect(api.getRequests('POST /flags').map(({ body }) => body)).toEqual([
    { targetKind: 'cleanup', targetId: CONTRIBUTION_ID, reason: 'spam', note: 'Sells watches' },
  ]);
});

test('a flag that fails keeps its note', async () => {
  const { api } = await openCleanupMenu();
  api.onNetworkError('POST /flags');

  await sendFlag('Flag this cleanup');

  expect(await screen.findByText(/^Can't reach Stoopsweep/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Sells watches')).toBeOnTheScreen();
});

test('a confirmed block calls onBlocked', async () => {
  const { api, onBlocked } = await openCleanupMenu();
  api.on(`PUT /me/blocks/${AUTHOR.id}`);

  await pressButton('Block Ben');
  await pressButton('Block');

  expect(await screen.findByText('You blocked Ben')).toBeOnTheScreen();
  expect(onBlocked).toHaveBeenCalledTimes(1);
});

test('a block that fails shows the error and does not call onBlocked', async () => {
  const { api, onBlocked } = await openCleanupMenu();
  api.onNetworkError('PUT /me/blocks/:id');

  await pressButton('Block Ben');
  await pressButton('Block');

  expect(await screen.findByText(/^Can't reach Stoopsweep/)).toBeOnTheScreen();
  expect(onBlocked).not.toHaveBeenCalled();
});

test('the photo viewer flags the photo that it shows', async () => {
  const { api } = await renderComponent(
    <PhotoViewer photos={['/media/a.jpg', '/media/b.jpg']} onClose={jest.fn()} />,
  );
  api.on('POST /flags');

  await pressButton('Next photo');
  await sendFlag('Flag this photo');

  await screen.findByText('Thanks for telling us');
  expect(api.getRequests('POST /flags')[0]?.body).toMatchObject({ photoUrl: '/media/b.jpg' });
});

test.each([
  ['my own', { isMine: true }, []],
  ["another user's", { isMine: false, author: AUTHOR }, ['Flag or block']],
  ['an anonymous', { isMine: false, author: null }, ['Flag this cleanup']],
])('the page of %s cleanup has the matching button', async (_, overrides, expectedLabels) => {
  const api = createFakeApi();
  api.on('GET /contributions/:id', buildContribution(overrides));

  await renderScreen('CleanupDetail', { contributionId: CONTRIBUTION_ID }, { api });

  await screen.findByRole('button', { name: 'Done' });
  const labels = ['Flag or block', 'Flag this cleanup'];
  expect(labels.filter((name) => screen.queryByRole('button', { name }))).toEqual(expectedLabels);
});
