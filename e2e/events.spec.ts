import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { type Account, callApi, fetchSignInCode, generateEmail, uploadPhoto } from './support/api';
import { logCleanup } from './support/cleanups';
import { checkInByCode, createEvent } from './support/events';
import { test as baseTest } from './support/fixtures';
import { createGroup } from './support/groups';
import { PARK_SLOPE } from './support/positions';
import { tapButton } from './support/userActions';

const ONE_KILOMETER_NORTH = { lat: PARK_SLOPE.lat + 0.009, lng: PARK_SLOPE.lng };

const test = baseTest.extend<{ organizer: Account; groupId: string }>({
  organizer: async ({ createAccount }, provide) => provide(await createAccount('Maya')),
  groupId: async ({ organizer }, provide) => provide((await createGroup(organizer)).id),
});

// Event times are in the campaign's time zone, whatever the device's is.
test.use({ timezoneId: 'Asia/Tokyo' });

async function downloadText(page: Page, buttonName: string): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, buttonName),
  ]);
  return readFile(await download.path(), 'utf8');
}

test('GPS check-in is refused 1 km away, and the join code checks in', async ({
  organizer,
  groupId,
  createAccount,
  openDevice,
}) => {
  const event = await createEvent(organizer, { groupId });
  const account = await createAccount('Ben');
  const page = await openDevice({ account, controls: { position: ONE_KILOMETER_NORTH } });
  await page.getByRole('tab', { name: 'Events' }).click();
  await tapButton(page, 'Check in');

  await tapButton(page, 'Use my location');
  await expect(page.getByText("You're 0.6 mi from the meeting point.")).toBeVisible();
  await page.getByLabel('Join code').fill(String(event.joinCode).toLowerCase());
  await tapButton(page, 'Check in with code');

  await expect(page.getByText('Checked in', { exact: true })).toBeVisible();
  expect(await account.callApi(`GET /events/${event.id}`)).toMatchObject({ checkInMethod: 'code' });
});

test('after a GPS check-in, a cleanup counts for the event', async ({
  organizer,
  groupId,
  createAccount,
  openDevice,
}) => {
  const event = await createEvent(organizer, { groupId });
  const page = await openDevice({
    account: await createAccount('Ben'),
    path: `/events/${event.id}`,
  });
  await tapButton(page, 'Check in');
  await tapButton(page, 'Use my location');

  await tapButton(page, 'Log a cleanup');
  await page.getByLabel('Number of bags').fill('2');
  await expect(page.getByText(event.title).filter({ visible: true })).toBeVisible();
  await tapButton(page, /^Save/);

  await expect
    .poll(() => organizer.callApi(`GET /events/${event.id}/recap`))
    .toMatchObject({ bags: 2 });
});

for (const { permission, order, expectedTitles } of [
  {
    permission: 'granted',
    order: 'distance',
    expectedTitles: ['Near and later', 'Far and sooner'],
  },
  { permission: 'blocked', order: 'date', expectedTitles: ['Far and sooner', 'Near and later'] },
] as const) {
  test(`with location ${permission}, the Events list sorts by ${order}`, async ({
    organizer,
    groupId,
    openDevice,
  }) => {
    await createEvent(organizer, { groupId, title: 'Near and later', startsInHours: 96 });
    await createEvent(organizer, {
      groupId,
      title: 'Far and sooner',
      startsInHours: 48,
      ...ONE_KILOMETER_NORTH,
    });
    const page = await openDevice({
      account: organizer,
      controls: { permissions: { location: permission } },
    });

    await page.getByRole('tab', { name: 'Events' }).click();

    await expect(page.getByRole('button', { name: /Near and later|Far and sooner/ })).toContainText(
      expectedTitles,
    );
  });
}

test('a user without a group starts one and creates a weekly event', async ({
  campaign,
  createAccount,
  openDevice,
}) => {
  const account = await createAccount('Maya');
  const page = await openDevice({ account });
  await page.getByRole('tab', { name: 'Events' }).click();
  await tapButton(page, 'Host an event');
  await tapButton(page, 'Start a group');
  await page.getByLabel('Group name').fill('Tree Pit Crew');
  await tapButton(page, /^Home area/);
  await page.getByLabel('Search neighborhoods').fill('gowanus');
  await page.getByRole('dialog').getByRole('button', { name: 'Gowanus' }).click();
  await tapButton(page, 'Create group');

  await page.getByLabel('Event name').fill('Tree pit tidy-up');
  await tapButton(page, /^Starts/);
  await page.getByLabel('Time picker').fill('09:30');
  await tapButton(page, 'OK');
  await tapButton(page, /^Repeat/);
  await page.getByRole('radio', { name: 'Every Saturday' }).click();
  await page.getByLabel('Number of dates').fill('3');
  await page.getByRole('tab', { name: 'GPS' }).click();
  await expect(page.getByText('Within 25 ft')).toBeVisible();
  await page.getByLabel('Limit on people').fill('40');
  await tapButton(page, 'Create event');

  await expect(page.getByText('9:30 AM – 11:30 AM · Repeats weekly')).toBeVisible();
  await expect(page.getByText('40 spots left')).toBeVisible();
  expect(await account.callApi(`GET /events?campaignId=${campaign.id}`)).toHaveProperty(
    'items.length',
    3,
  );
});

test('an RSVP with a guest counts as 2 going', async ({
  organizer,
  groupId,
  createAccount,
  openDevice,
}) => {
  const event = await createEvent(organizer, { groupId, startsInHours: 48 });
  const page = await openDevice({
    account: await createAccount('Ben'),
    path: `/events/${event.id}`,
  });

  await tapButton(page, 'Guests');
  await tapButton(page, 'More guests');
  await tapButton(page, 'RSVP for 2');

  await expect(page.getByText("You're going")).toBeVisible();
  await expect
    .poll(() => organizer.callApi(`GET /events/${event.id}`))
    .toMatchObject({ goingCount: 2 });
});

test('Add to calendar exports the event', async ({
  organizer,
  groupId,
  createAccount,
  openDevice,
}) => {
  const event = await createEvent(organizer, { groupId, startsInHours: 48 });
  const account = await createAccount('Ben');
  await account.callApi(`POST /events/${event.id}/rsvp`, {});

  const page = await openDevice({ account, path: `/events/${event.id}` });

  expect(await downloadText(page, 'Add to calendar')).toContain('SUMMARY:Washington Park sweep');
});

test('a waitlisted user is promoted, and the reminders follow the cancellation', async ({
  organizer,
  groupId,
  createAccount,
  openDevice,
}) => {
  const event = await createEvent(organizer, { groupId, startsInHours: 48, capacity: 1 });
  await organizer.callApi(`POST /events/${event.id}/rsvp`, {});
  const page = await openDevice({
    account: await createAccount('Ben'),
    path: `/events/${event.id}`,
  });
  const listReminders = () =>
    page.evaluate(() => window.stoopsweepPreview.listScheduledNotifications());
  await tapButton(page, 'Join waitlist');
  await expect(page.getByText("You're number 1 in line")).toBeVisible();

  await organizer.callApi(`DELETE /events/${event.id}/rsvp`);
  await expect(page.getByText("You're going", { exact: true })).toBeVisible();
  await expect.poll(listReminders).toHaveLength(2);

  await organizer.callApi(`POST /events/${event.id}/cancel`, {});
  await expect(page.getByText('The organizer cancelled this event.')).toBeVisible();
  await expect.poll(listReminders).toHaveLength(0);
});

test('an organizer checks a member in from the roster', async ({
  organizer,
  groupId,
  openDevice,
}) => {
  const event = await createEvent(organizer, { groupId });
  const page = await openDevice({ account: organizer, path: `/events/${event.id}` });
  await tapButton(page, 'Roster');

  await tapButton(page, 'Check in Maya');

  await expect(page.getByText('by an organizer')).toBeVisible();
});

test('the roster shows check-ins as they happen', async ({
  organizer,
  groupId,
  createAccount,
  openDevice,
}) => {
  const event = await createEvent(organizer, { groupId });
  const attendee = await createAccount('Ben');
  const page = await openDevice({ account: organizer, path: `/events/${event.id}` });
  await tapButton(page, 'Roster');
  await expect(page.getByRole('button', { name: 'Check in Maya' })).toBeVisible();

  await checkInByCode(attendee, event);

  await expect(page.getByText('by code')).toBeVisible();
});

test('the recap shows totals, attendees and photos', async ({
  organizer,
  groupId,
  createAccount,
  openDevice,
}) => {
  const event = await createEvent(organizer, { groupId });
  const attendee = await createAccount('Ben');
  await checkInByCode(attendee, event);
  await logCleanup(attendee, { bags: 4, photoUrls: [await uploadPhoto(attendee)] });
  await callApi(`POST /dev/events/${event.id}/end`);
  const page = await openDevice({ account: organizer, path: `/events/${event.id}` });

  await tapButton(page, 'See the recap');

  await expect(page.getByRole('group', { name: '4 bags' })).toBeVisible();
  await expect(page.getByRole('button', { name: '1 attended' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'View photo 1 of 1' })).toBeVisible();
});

test('the recap exports volunteer hours', async ({
  organizer,
  groupId,
  createAccount,
  openDevice,
}) => {
  const event = await createEvent(organizer, { groupId });
  await checkInByCode(await createAccount('=Zoë'), event);
  await callApi(`POST /dev/events/${event.id}/end`);
  const page = await openDevice({ account: organizer, path: `/events/${event.id}` });

  await tapButton(page, 'See the recap');

  expect(await downloadText(page, 'Export attendance')).toMatch(
    /^\uFEFF"Date",.*\r\n.*,"'=Zoë",\d\.\d+,/,
  );
});

test('a shared link opens the event after sign-up', async ({
  campaign,
  organizer,
  groupId,
  openDevice,
}) => {
  const event = await createEvent(organizer, { groupId, startsInHours: 48 });
  const organizerPage = await openDevice({ account: organizer, path: `/events/${event.id}` });
  await tapButton(organizerPage, 'Share event');
  await expect(organizerPage.getByRole('dialog', { name: 'Share' })).toContainText(
    `/share/events/${event.id}`,
  );

  const email = generateEmail();
  const page = await openDevice({ path: `/events/${event.id}` });
  await page.getByLabel('Email address').fill(email);
  await tapButton(page, 'Send my code');
  await expect(async () =>
    page.getByLabel('6-digit code').fill(await fetchSignInCode(email)),
  ).toPass();
  await page.getByLabel('Your name').fill('Ben');
  await tapButton(page, `Join ${campaign.name}`);

  await expect(page.getByRole('heading', { name: event.title })).toBeVisible();
});
