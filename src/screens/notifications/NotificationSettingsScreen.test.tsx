import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { renderScreen } from '../../../test/renderScreen';

const UPDATE_ROUTE = 'PATCH /notifications/preferences';

function renderSettings(platform = createFakePlatform()) {
  const api = createFakeApi();
  api.on('GET /notifications/preferences', { mutedKinds: [] });
  api.on(UPDATE_ROUTE);
  return renderScreen('NotificationSettings', undefined, { api, platform });
}

test('turning a topic off mutes each of its kinds', async () => {
  const { api } = await renderSettings();

  fireEvent(await screen.findByLabelText('Changes and cancellations'), 'valueChange', false);

  await waitFor(() =>
    expect(api.getRequests(UPDATE_ROUTE)).toMatchObject([
      { body: { kinds: ['event_changed', 'event_cancelled'], isMuted: true } },
    ]),
  );
});

test('a switch changes at once and rolls back when saving fails', async () => {
  const { api } = await renderSettings();
  await screen.findByLabelText('New events');
  api.onNetworkError('(GET|PATCH) /notifications/preferences');

  fireEvent(screen.getByLabelText('New events'), 'valueChange', false);
  expect(screen.getByLabelText('New events')).not.toBeChecked();

  await screen.findByText("Couldn't save that");
  expect(screen.getByLabelText('New events')).toBeChecked();
});

test('a blocked permission links to the system settings', async () => {
  const platform = createFakePlatform();
  platform.permissions.setStatus('notifications', 'blocked');
  await renderSettings(platform);

  fireEvent.press(await screen.findByText('Open Settings'));

  expect(platform.permissions.openSettings).toHaveBeenCalledTimes(1);
});

test('an unknown muted kind is ignored', async () => {
  const api = createFakeApi();
  api.on('GET /notifications/preferences', { mutedKinds: ['badge_earned', 'event_created'] });

  await renderScreen('NotificationSettings', undefined, { api });

  expect(await screen.findByLabelText('New events')).not.toBeChecked();
});
