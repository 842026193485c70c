import notifee, { AlarmType, EventType, TriggerType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNativeNotifications } from './notifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const REMINDER = {
  id: 'reminder',
  title: 'Park sweep',
  body: 'Starts soon',
  data: { eventId: '7' },
};

async function emitEvent(register: unknown, type: EventType, notification = REMINDER) {
  await (register as jest.Mock).mock.lastCall[0]({ type, detail: { notification } });
}

function watchTaps(notifications = createNativeNotifications()) {
  const taps: unknown[] = [];
  notifications.watchNotificationTaps((data) => taps.push(data));
  return taps;
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
});

test('displays a notification that opens the app on a tap', async () => {
  await createNativeNotifications().displayNotification(REMINDER);

  expect(jest.mocked(notifee.displayNotification).mock.lastCall?.[0]).toMatchObject({
    ...REMINDER,
    android: { channelId: 'updates', pressAction: { id: 'default' } },
  });
});

test.each([
  ['android', '&lt;b>Mops &amp; Co'],
  ['ios', '<b>Mops & Co'],
] as const)('keeps markup in a title as text on %s', async (os, expectedTitle) => {
  jest.replaceProperty(Platform, 'OS', os);

  await createNativeNotifications().displayNotification({ ...REMINDER, title: '<b>Mops & Co' });

  expect(jest.mocked(notifee.displayNotification).mock.lastCall?.[0].title).toBe(expectedTitle);
});

test('schedules with an inexact alarm', async () => {
  await createNativeNotifications().scheduleNotification({ ...REMINDER, timestamp: 5000 });

  expect(jest.mocked(notifee.createTriggerNotification).mock.lastCall?.[1]).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: 5000,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('lists scheduled notifications as they were scheduled', async () => {
  jest.mocked(notifee.getTriggerNotifications).mockResolvedValue([
    {
      notification: { ...REMINDER, title: 'Mops &amp; Co' },
      trigger: { type: TriggerType.TIMESTAMP, timestamp: 5000 },
    },
  ]);

  expect(await createNativeNotifications().listScheduledNotifications()).toEqual([
    { ...REMINDER, title: 'Mops & Co', timestamp: 5000 },
  ]);
});

test('holds a background tap until there is a listener', async () => {
  const notifications = createNativeNotifications();

  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

  expect(watchTaps(notifications)).toEqual([{ eventId: '7' }]);
});

test('reports the tap that launched the app once', async () => {
  jest
    .mocked(notifee.getInitialNotification)
    .mockResolvedValue({ notification: REMINDER, pressAction: { id: 'default' } });
  const taps = watchTaps();
  await Promise.resolve();
  expect(taps).toEqual([{ eventId: '7' }]);

  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

  expect(taps).toHaveLength(1);
});

test('reports a tap on a notification that is displayed again', async () => {
  const notifications = createNativeNotifications();
  const taps = watchTaps(notifications);
  await emitEvent(notifee.onForegroundEvent, EventType.PRESS);

  await notifications.displayNotification(REMINDER);
  await emitEvent(notifee.onForegroundEvent, EventType.PRESS);

  expect(taps).toHaveLength(2);
});

test('does not report a dismissal', async () => {
  const taps = watchTaps();

  await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

  expect(taps).toEqual([]);
});
