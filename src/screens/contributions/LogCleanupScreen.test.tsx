import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { buildCampaign } from '../../../test/factories/campaigns';
import { buildGroup } from '../../../test/factories/groups';
import { buildId } from '../../../test/factories/ids';
import { buildPage } from '../../../test/factories/pages';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { renderScreen } from '../../../test/renderScreen';
import { enterText, pressButton } from '../../../test/userActions';
import { selectQueueItems } from '../../offline/queueSlice';

test('Save is disabled with a message at 0 bags and 0 pounds', async () => {
  await renderScreen('LogCleanup');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText('Add at least one bag or a weight.')).toBeOnTheScreen();
});

test('Save previews the points of bags and pounds', async () => {
  await renderScreen('LogCleanup');

  await enterText('Number of bags', '3');
  await enterText('Weight in pounds', '12,4');

  expect(await screen.findByRole('button', { name: 'Save · +54 points' })).toBeEnabled();
});

test('an invalid weight disables Save although there are bags', async () => {
  await renderScreen('LogCleanup');

  await enterText('Number of bags', '3');
  await enterText('Weight in pounds', '501');

  expect(screen.getByText('Enter 500 lb or less.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('Save opens the detail page while the request is still unanswered', async () => {
  const { api, store, getCurrentRoute } = await renderScreen('LogCleanup');
  api.on('POST /contributions', () => new Promise(() => {}));

  await pressButton('More bags');
  await pressButton('Save · +10 points');

  expect(getCurrentRoute().name).toBe('CleanupDetail');
  expect(selectQueueItems(store.getState())).toMatchObject([
    { bags: 1, position: { lat: 40.6727, lng: -73.9833 } },
  ]);
});

test('a failed write to the device is shown and keeps the form', async () => {
  await renderScreen('LogCleanup');
  await pressButton('More bags');
  const saveButton = await screen.findByRole('button', { name: 'Save · +10 points' });
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await fireEventAsync.press(saveButton);

  expect(await screen.findByText(/^Couldn't save on this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Number of bags')).toHaveDisplayValue('1');
});

test('a draft survives a restart and stays where it was started', async () => {
  await renderScreen('LogCleanup');
  await enterText('Number of bags', '2');
  await enterText('Note', 'Under the bridge');
  await screen.findByRole('button', { name: 'Save · +20 points' });
  await screen.unmountAsync();
  const platform = createFakePlatform();
  platform.connectivity.setOnline(false);
  platform.location.emitFix({ lat: 40.75, lng: -73.99 });

  const { store } = await renderScreen('LogCleanup', undefined, { platform });
  await pressButton('Save · +20 points');

  expect(selectQueueItems(store.getState())).toMatchObject([
    { bags: 2, note: 'Under the bridge', position: { lat: 40.6727, lng: -73.9833 } },
  ]);
});

test.each([
  ['saved', ['Save · +10 points']],
  ['discarded', ['Close', 'Discard']],
])('a %s cleanup leaves no draft', async (_name, buttonNames) => {
  await renderScreen('LogCleanup');
  for (const name of ['More bags', ...buttonNames]) await pressButton(name);
  await screen.unmountAsync();

  await renderScreen('LogCleanup');

  expect(screen.getByLabelText('Number of bags')).toHaveDisplayValue('0');
});

test('closing a form with input asks first', async () => {
  const { getCurrentRoute } = await renderScreen('LogCleanup');

  await pressButton('More bags');
  await pressButton('Close');

  expect(await screen.findByText('Discard this cleanup?')).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('LogCleanup');
});

test('an untouched form closes without asking', async () => {
  const { getCurrentRoute } = await renderScreen('LogCleanup');

  await pressButton('Close');

  expect(getCurrentRoute().name).toBe('Tabs');
});

test('an ended campaign offers no form', async () => {
  await renderScreen('LogCleanup', undefined, { campaign: buildCampaign({ status: 'ended' }) });

  expect(screen.getByText('This campaign has ended')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Save/ })).toBeNull();
});

test("a cleanup counts for the user's group without a tap on the field", async () => {
  const api = createFakeApi();
  api.on(
    'GET /me/groups',
    buildPage([buildGroup({ id: buildId(1), name: 'Eco Club', myRole: 'member' })]),
  );
  api.onNetworkError('POST /contributions');
  const { store } = await renderScreen('LogCleanup', undefined, { api });
  await screen.findByText('Eco Club');

  await pressButton('More bags');
  await pressButton('Save · +10 points');

  expect(selectQueueItems(store.getState())).toMatchObject([{ groupId: buildId(1) }]);
});

test('Save waits for a photo that is still being resized', async () => {
  const { platform } = await renderScreen('LogCleanup');
  let finishResizing: () => void;
  platform.photos.storePhoto.mockReturnValue(new Promise((resolve) => (finishResizing = resolve)));

  for (const name of ['More bags', 'Add photo', 'Take a photo']) await pressButton(name);
  expect(screen.getByRole('button', { name: 'Save · +10 points' })).toBeDisabled();

  await act(async () => finishResizing());
  expect(screen.getByRole('button', { name: 'Save · +10 points' })).toBeEnabled();
});
