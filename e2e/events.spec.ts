import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import type { EventRead } from '../src/api/generated/endpoints';
import { type Account, uploadPhoto } from './support/api';
import { logCleanup } from './support/cleanups';
import { checkInByCode, createEvent, endEvent } from './support/events';
import { test as baseTest } from './support/fixtures';
import { createGroup, startGroup } from './support/groups';
import { PARK_SLOPE } from './support/positions';
import { signUp } from './support/signIn';
import { tapButton, tapTab } from './support/userActions';

const ONE_KILOMETER_NORTH = { lat: PARK_SLOPE.lat + 0.009, lng: PARK_SLOPE.lng };

interface Fixtures {
  organizer: Account;
  /** Not a member of the organizer's group. */
  volunteer: Account;
  groupId: string;
  liveEvent: EventRead;
  upcomingEvent: EventRead;
  openEvent(account: Account, event: EventRead): Promise<Page>;
}

const test = baseTest.extend<Fixtures>({
  organizer: async ({ createAccount }, provide) => provide(await createAccount('Maya')),
  volunteer: async ({ createAccount }, provide) => provide(await createAccount('Ben')),
  groupId: async ({ organizer }, provide) => provide((await createGroup(organizer)).id),
  liveEvent: async ({ organizer, groupId }, provide) =>
    provide(await createEvent(organizer, { groupId })),
  upcomingEvent: async ({ organizer, groupId }, provide) =>
    provide(await createEvent(organizer, { groupId, startsInHours: 48 })),
  openEvent: ({ openDevice }, provide) =>
    provide((account, event) => openDevice({ account, path: `/events/${event.id}` })),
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

function listReminders(page: Page): Promise<unknown[]> {
  return page.evaluate(() => window.stoopsweepPreview.listScheduledNotifications());
}

test('acceptance 7: GPS check-in is refused 1 km away, and the join code checks in', async ({
  volunteer,
  liveEvent,
  openDevice,
}) => {
  const page = await openDevice({
    account: volunteer,
    controls: { position: ONE_KILOMETER_NORTH },
  });
  await tapTab(page, 'Events');
  await tapButton(page, 'Check in');

  await tapButton(page, 'Use my location');
  await expect(page.getByText("You're 0.6 mi from the meeting point.")).toBeVisible();
  await page.getByLabel('Join code').fill(String(liveEvent.joinCode).toLowerCase());
  await tapButton(page, 'Check in with code');

  await expect(page.getByText('Checked in', { exact: true })).toBeVisible();
  expect(await volunteer.callApi(`GET /events/${liveEvent.id}`)).toMatchObject({
    checkInMethod: 'code',
  });
});

test('after a GPS check-in, a cleanup counts for the event', async ({
  organizer,
  volunteer,
  liveEvent,
  openEvent,
}) => {
  const page = await openEvent(volunteer, liveEvent);
  await tapButton(page, 'Check in');
  await tapButton(page, 'Use my location');

  await tapButton(page, 'Log a cleanup');
  await page.getByLabel('Number of bags').fill('2');
  await expect(page.getByText(liveEvent.title).filter({ visible: true })).toBeVisible();
  await tapButton(page, /^Save/);

  await expect
    .poll(() => organizer.callApi(`GET /events/${liveEvent.id}/recap`))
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
  test(`acceptance 10: with location ${permission}, the Events list sorts by ${order}`, async ({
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

    await tapTab(page, 'Events');

    await expect(page.getByRole('button', { name: /Near and later|Far and sooner/ })).toContainText(
      expectedTitles,
    );
  });
}

test('a user without a group starts one and creates its first event', async ({
  campaign,
  volunteer,
  openDevice,
}) => {
  const page = await openDevice({ account: volunteer });
  await tapTab(page, 'Events');
  await tapButton(page, 'Host an event');

  await startGroup(page, { name: 'Tree Pit Crew', homeAreaName: 'Gowanus' });
  await page.getByLabel('Event name').fill('Tree pit tidy-up');
  await tapTab(page, 'GPS');
  await expect(page.getByText('Within 25 ft')).toBeVisible();
  await tapButton(page, 'Create event');

  await expect(page.getByRole('heading', { name: 'Tree pit tidy-up' })).toBeVisible();
  expect(await volunteer.callApi(`GET /events?campaignId=${campaign.id}`)).toMatchObject({
    items: [{ groupName: 'Tree Pit Crew' }],
  });
});

test('an organizer creates a weekly event', async ({
  campaign,
  organizer,
  groupId,
  openDevice,
}) => {
  const page = await openDevice({ account: organizer, path: `/groups/${groupId}` });
  await tapButton(page, 'Host an event');

  await page.getByLabel('Event name').fill('Tree pit tidy-up');
  await tapButton(page, /^Starts/);
  await page.getByLabel('Time picker').fill('09:30');
  await tapButton(page, 'OK');
  await tapButton(page, /^Repeat/);
  await page.getByRole('radio', { name: 'Every Saturday' }).click();
  await page.getByLabel('Number of dates').fill('3');
  await tapTab(page, 'GPS');
  await expect(page.getByText('Within 25 ft')).toBeVisible();
  await page.getByLabel('Limit on people').fill('40');
  await tapButton(page, 'Create event');

  await expect(page.getByText('9:30 AM – 11:30 AM · Repeats weekly')).toBeVisible();
  await expect(page.getByText('40 spots left')).toBeVisible();
  expect(await organizer.callApi(`GET /events?campaignId=${campaign.id}`)).toHaveProperty(
    'items.length',
    3,
  );
});

test('an RSVP with a guest counts as 2 going', async ({
  organizer,
  volunteer,
  upcomingEvent,
  openEvent,
}) => {
  const page = await openEvent(volunteer, upcomingEvent);

  await tapButton(page, 'Guests');
  await tapButton(page, 'More guests');
  await tapButton(page, 'RSVP for 2');

  await expect(page.getByText("You're going")).toBeVisible();
  await expect
    .poll(() => organizer.callApi(`GET /events/${upcomingEvent.id}`))
    .toMatchObject({ goingCount: 2 });
});

test('Add to calendar exports the event', async ({ volunteer, upcomingEvent, openEvent }) => {
  await volunteer.callApi(`POST /events/${upcomingEvent.id}/rsvp`, {});

  const page = await openEvent(volunteer, upcomingEvent);

  expect(await downloadText(page, 'Add to calendar')).toContain('SUMMARY:Washington Park sweep');
});

test('a waitlisted user gets a freed spot and its reminders', async ({
  organizer,
  volunteer,
  groupId,
  openEvent,
}) => {
  const event = await createEvent(organizer, { groupId, startsInHours: 48, capacity: 1 });
  await organizer.callApi(`POST /events/${event.id}/rsvp`, {});
  const page = await openEvent(volunteer, event);
  await tapButton(page, 'Join waitlist');
  await expect(page.getByText("You're number 1 in line")).toBeVisible();

  await organizer.callApi(`DELETE /events/${event.id}/rsvp`);

  await expect(page.getByText("You're going", { exact: true })).toBeVisible();
  await expect.poll(() => listReminders(page)).toHaveLength(2);
});

test('a cancellation is shown and removes the reminders', async ({
  organizer,
  volunteer,
  upcomingEvent,
  openEvent,
}) => {
  await volunteer.callApi(`POST /events/${upcomingEvent.id}/rsvp`, {});
  const page = await openEvent(volunteer, upcomingEvent);
  await expect.poll(() => listReminders(page)).toHaveLength(2);

  await organizer.callApi(`POST /events/${upcomingEvent.id}/cancel`, {});

  await expect(page.getByText('The organizer cancelled this event.')).toBeVisible();
  await expect.poll(() => listReminders(page)).toHaveLength(0);
});

test('an organizer checks a member in from the roster', async ({
  organizer,
  liveEvent,
  openEvent,
}) => {
  const page = await openEvent(organizer, liveEvent);
  await tapButton(page, 'Roster');

  await tapButton(page, 'Check in Maya');

  await expect(page.getByText('by an organizer')).toBeVisible();
});

test('the roster shows check-ins as they happen', async ({
  organizer,
  volunteer,
  liveEvent,
  openEvent,
}) => {
  const page = await openEvent(organizer, liveEvent);
  await tapButton(page, 'Roster');
  await expect(page.getByRole('button', { name: 'Check in Maya' })).toBeVisible();

  await checkInByCode(volunteer, liveEvent);

  await expect(page.getByText('by code')).toBeVisible();
});

test('the recap shows totals, attendees and photos', async ({
  organizer,
  volunteer,
  liveEvent,
  openEvent,
}) => {
  await checkInByCode(volunteer, liveEvent);
  await logCleanup(volunteer, { bags: 4, photoUrls: [await uploadPhoto(volunteer)] });
  await endEvent(liveEvent);
  const page = await openEvent(organizer, liveEvent);

  await tapButton(page, 'See the recap');

  await expect(page.getByRole('group', { name: '4 bags' })).toBeVisible();
  await expect(page.getByRole('button', { name: '1 attended' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'View photo 1 of 1' })).toBeVisible();
});

test('the recap exports volunteer hours', async ({
  organizer,
  liveEvent,
  createAccount,
  openEvent,
}) => {
  await checkInByCode(await createAccount('=Zoë'), liveEvent);
  await endEvent(liveEvent);
  const page = await openEvent(organizer, liveEvent);

  await tapButton(page, 'See the recap');

  expect(await downloadText(page, 'Export attendance')).toMatch(
    /^\uFEFF"Date",.*\r\n.*,"'=Zoë",\d\.\d+,/,
  );
});

test("Share event offers the link to the event's page", async ({
  organizer,
  upcomingEvent,
  openEvent,
}) => {
  const page = await openEvent(organizer, upcomingEvent);

  await tapButton(page, 'Share event');

  await expect(page.getByRole('dialog', { name: 'Share' })).toContainText(
    `/share/events/${upcomingEvent.id}`,
  );
});

test('a shared link opens the event after sign-up', async ({
  campaign,
  upcomingEvent,
  openDevice,
}) => {
  const page = await openDevice({ path: `/events/${upcomingEvent.id}` });

  await signUp(page, campaign);

  await expect(page.getByRole('heading', { name: upcomingEvent.title })).toBeVisible();
});
