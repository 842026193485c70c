import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { GROUP_ID } from '../../../test/factories/groups';
import { buildNotification, buildUnread } from '../../../test/factories/notifications';
import { buildPage } from '../../../test/factories/pages';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';
import type { NotificationRead } from '../../api/generated/endpoints';

function renderInbox(notifications: NotificationRead[]) {
  const api = createFakeApi();
  api.on('GET /notifications', () => buildPage(notifications));
  api.on('GET /notifications/unread', () =>
    buildUnread(notifications.filter(({ readAt }) => !readAt)),
  );
  api.on('POST /notifications/read', () => {
    for (const notification of notifications) notification.readAt = '2027-01-09T12:00:00Z';
  });
  return renderScreen('Inbox', undefined, { api });
}

test('an empty inbox says what will appear in it', async () => {
  await renderInbox([]);

  expect(await screen.findByText(/^News about your groups/)).toBeOnTheScreen();
});

test('a row opens its target', async () => {
  const { getCurrentRoute } = await renderInbox([buildNotification()]);

  fireEvent.press(await screen.findByText('Welcome to Eco Club'));

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: 'GroupDetail', params: { groupId: GROUP_ID } }),
  );
});

test('Mark all read covers the notifications up to the newest on screen', async () => {
  const { api } = await renderInbox([
    buildNotification({ sequenceNumber: 7 }),
    buildNotification(),
  ]);

  fireEvent.press(await screen.findByText('Mark all read'));

  await waitFor(() => expect(screen.queryAllByLabelText(/unread/i)).toHaveLength(0));
  expect(api.getRequests('POST /notifications/read')[0]?.body).toEqual({ maxSequenceNumber: 7 });
});

test('a row of an unknown kind is marked as read and stays in the inbox', async () => {
  const { api, getCurrentRoute } = await renderInbox([
    buildNotification({ kind: 'badge_earned', title: 'New badge' }),
  ]);

  fireEvent.press(await screen.findByText('New badge'));

  await waitFor(() => expect(api.getRequests('POST /notifications/:id/read')).toHaveLength(1));
  expect(getCurrentRoute().name).toBe('Inbox');
});
