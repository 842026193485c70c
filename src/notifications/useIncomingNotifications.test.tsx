import { screen, waitFor } from '@testing-library/react-native';

import { buildNotification, buildUnread } from '../../test/factories/notifications';
import { createFakeApi } from '../../test/fakes/createFakeApi';
import { renderComponent } from '../../test/renderScreen';
import type { NotificationRead } from '../api/generated/endpoints';
import { InboxButton } from '../components/notifications/InboxButton';
import { useIncomingNotifications } from './useIncomingNotifications';

function Session() {
  useIncomingNotifications();
  return <InboxButton />;
}

/** Starts with one unread notification from before the sign-in. */
async function renderSession() {
  const latest = [buildNotification({ title: 'Backlog' })];
  const api = createFakeApi();
  api.on('GET /notifications/unread', () => buildUnread(latest));
  const { platform, emitLiveMessage } = await renderComponent(<Session />, { api });
  await screen.findByLabelText('Inbox, 1 unread');

  async function receiveNotifications(
    arrivals: Partial<NotificationRead>[],
    kind: 'notification' | 'ready' = 'notification',
  ) {
    for (const arrival of arrivals) {
      latest.unshift(buildNotification({ ...arrival, sequenceNumber: latest.length + 1 }));
    }
    emitLiveMessage({ kind });
    await screen.findByLabelText(`Inbox, ${latest.length} unread`);
  }

  function expectDisplayedTitles(expectedTitles: string[]) {
    const { calls } = platform.notifications.displayNotification.mock;
    return waitFor(() => expect(calls.map(([{ title }]) => title)).toEqual(expectedTitles));
  }

  return { platform, receiveNotifications, expectDisplayedTitles };
}

test('each new notification is displayed once, and the backlog never', async () => {
  const { receiveNotifications, expectDisplayedTitles } = await renderSession();

  await receiveNotifications([{ title: 'First' }]);
  await receiveNotifications([{ title: 'Second' }]);

  await expectDisplayedTitles(['First', 'Second']);
});

test('a reconnection displays the missed notifications in order', async () => {
  const { receiveNotifications, expectDisplayedTitles } = await renderSession();

  await receiveNotifications([{ title: 'First' }, { title: 'Second' }], 'ready');

  await expectDisplayedTitles(['First', 'Second']);
});

test('more than three arrivals are displayed as one summary', async () => {
  const { receiveNotifications, expectDisplayedTitles } = await renderSession();

  await receiveNotifications([{}, {}, {}, {}], 'ready');

  await expectDisplayedTitles(['5 updates in your inbox']);
});

test('a muted notification is not displayed', async () => {
  const { receiveNotifications, expectDisplayedTitles } = await renderSession();

  await receiveNotifications([{ title: 'Muted', isMuted: true }, { title: 'Unmuted' }]);

  await expectDisplayedTitles(['Unmuted']);
});

test('a toast replaces the system notification when the permission is denied', async () => {
  const { platform, receiveNotifications, expectDisplayedTitles } = await renderSession();
  platform.permissions.setStatus('notifications', 'blocked');

  await receiveNotifications([{ title: 'A spot opened up' }]);

  expect(await screen.findByText('A spot opened up')).toBeOnTheScreen();
  await expectDisplayedTitles([]);
});

test('a notification of an unknown kind is displayed', async () => {
  const { receiveNotifications, expectDisplayedTitles } = await renderSession();

  await receiveNotifications([{ kind: 'badge_earned', title: 'New badge' }]);

  await expectDisplayedTitles(['New badge']);
});
