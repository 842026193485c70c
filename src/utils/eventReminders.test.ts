import { buildEvent, buildEventList } from '../../test/factories/events';
import { createFakeNotifications } from '../../test/fakes/createFakeNotifications';
import type { EventRead } from '../api/generated/endpoints';
import { syncEventReminders } from './eventReminders';
import { HOUR_MS } from './eventTime';

const event = buildEvent({ rsvpStatus: 'going' });

async function syncChange(change: Partial<EventRead>) {
  const notifications = createFakeNotifications();
  await syncEventReminders(notifications, [event]);
  await syncEventReminders(notifications, [{ ...event, ...change }]);
  return notifications;
}

it('schedules reminders a day and an hour before the start', async () => {
  const { scheduled } = await syncChange({});

  expect(
    scheduled.map(({ title, timestamp }) => [title, new Date(timestamp).toISOString()]),
  ).toEqual([
    ['Tomorrow: Washington Park sweep', '2099-01-09T15:00:00.000Z'],
    ['In 1 hour: Washington Park sweep', '2099-01-10T14:00:00.000Z'],
  ]);
});

it('does not reschedule an unchanged reminder', async () => {
  expect((await syncChange({})).scheduleNotification).toHaveBeenCalledTimes(2);
});

it('follows a new time and meeting point', async () => {
  const { scheduled } = await syncChange({
    startsAt: '2099-01-10T11:00:00-05:00',
    locationLabel: 'North gate',
  });

  expect(scheduled[1]).toMatchObject({
    body: 'Starts at 11:00 AM. Meet at North gate.',
    timestamp: Date.parse('2099-01-10T15:00:00Z'),
  });
});

it.each<Partial<EventRead>>([
  { status: 'cancelled' },
  { rsvpStatus: 'cancelled' },
  { rsvpStatus: 'waitlisted' },
])('removes the reminders after the change %j', async (change) => {
  expect((await syncChange(change)).scheduled).toEqual([]);
});

it('skips a reminder whose time has passed', async () => {
  const { scheduled } = await syncChange({
    startsAt: new Date(Date.now() + 3 * HOUR_MS).toISOString(),
  });

  expect(scheduled.map(({ title }) => title)).toEqual(['In 1 hour: Washington Park sweep']);
});

it('schedules at most 40 reminders', async () => {
  const notifications = createFakeNotifications();

  await syncEventReminders(notifications, buildEventList(Array(30).fill(event)).items);

  expect(notifications.scheduled).toHaveLength(40);
});

it("keeps another feature's notification", async () => {
  const notifications = createFakeNotifications();
  notifications.scheduled.push({ id: 'other', title: '', body: '', data: {}, timestamp: Infinity });

  await syncEventReminders(notifications, []);

  expect(notifications.scheduled).toHaveLength(1);
});
