import { act, screen, waitFor } from '@testing-library/react-native';

import { buildGroup, GROUP_ID } from '../../test/factories/groups';
import { buildId } from '../../test/factories/ids';
import { createFakeApi } from '../../test/fakes/createFakeApi';
import { createFakePlatform } from '../../test/fakes/createFakePlatform';
import { renderApp } from '../../test/renderApp';
import { renderComponent } from '../../test/renderScreen';
import type { NotificationData } from '../platform/types';
import { useNotificationTaps } from './useNotificationTaps';

const TARGET_ID = buildId(1);

function Session() {
  useNotificationTaps();
  return null;
}

test.each<[NotificationData, object]>([
  [
    { kind: 'event_reminder', targetId: TARGET_ID },
    { name: 'EventDetail', params: { eventId: TARGET_ID } },
  ],
  [
    { kind: 'join_requested', targetId: TARGET_ID },
    { name: 'JoinRequests', params: { groupId: TARGET_ID } },
  ],
  [{}, { name: 'Inbox' }],
])('a tap with data %j opens its route', async (data, expectedRoute) => {
  const { platform, getCurrentRoute } = await renderComponent(<Session />);

  await act(async () => platform.notifications.emitTap(data));

  expect(getCurrentRoute()).toEqual(expectedRoute);
});

test('a tap that launches the app opens its target and marks it as read', async () => {
  const api = createFakeApi();
  api.on('GET /groups/:id', buildGroup());
  const platform = createFakePlatform();
  platform.notifications.emitTap({ id: buildId(2), kind: 'join_approved', targetId: GROUP_ID });

  await renderApp({ api, platform });

  expect(await screen.findByRole('heading', { name: '3rd Street Block Club' })).toBeOnTheScreen();
  await waitFor(() =>
    expect(api.getRequests(`POST /notifications/${buildId(2)}/read`)).toHaveLength(1),
  );
});
