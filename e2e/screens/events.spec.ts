import { expect, type Page } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { signInAccount } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { createEvent } from '../support/events';
import { test, updateControls } from '../support/fixtures';
import { createGroup } from '../support/groups';
import { tapPin } from '../support/map';
import { tapButton } from '../support/userActions';

const VOLUNTEER = 'volunteer@example.org';
const ORGANIZER = 'organizer@example.org';

async function openEventsTab(pagePromise: Promise<Page>): Promise<Page> {
  const page = await pagePromise;
  await page.getByRole('tab', { name: 'Events' }).click();
  return page;
}

/** Captures the screen once it shows `text`. */
async function captureWithText(
  page: Page,
  text: string | RegExp,
  screenName: string,
): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, screenName);
}

test('discovery and check-in', async ({ openDevice }) => {
  const controls = { position: { lat: 40.6742, lng: -73.9808 } };
  const page = await openEventsTab(
    openDevice({ account: await signInAccount(VOLUNTEER), controls }),
  );
  await captureWithText(page, 'Happening now', 'events-list');

  await tapButton(page, /Washington Park sweep/);
  await captureWithText(page, 'What to know', 'event-live');

  await tapButton(page, 'Check in');
  await tapButton(page, 'Use my location');
  await page.getByLabel('Join code').fill('K7M4');
  await captureWithText(page, 'from the meeting point', 'event-check-in-too-far');
});

test('without location', async ({ openDevice }) => {
  const controls = { permissions: { location: 'blocked' } } as const;
  const page = await openEventsTab(
    openDevice({ account: await signInAccount(VOLUNTEER), controls }),
  );
  await captureWithText(page, 'sorted by date', 'events-list-by-date');

  await tapButton(page, 'Check in');
  await captureWithText(page, 'Location access is off', 'event-check-in-code-only');
});

test('search and guests', async ({ openDevice }) => {
  const page = await openEventsTab(openDevice({ account: await signInAccount(VOLUNTEER) }));
  await tapButton(page, /^Search/);
  await page.getByLabel('Search events').fill('park');
  await captureWithText(page, 'Lakeside path cleanup', 'events-search');

  await tapButton(page, /Lakeside path cleanup/);
  await captureWithText(page, 'What to know', 'event-nearly-full');

  await tapButton(page, 'Guests');
  await page.getByLabel('Number of guests').fill('3');
  await captureWithText(page, 'Join the waitlist', 'event-guests');
});

test('running an event', async ({ openDevice }) => {
  const page = await openEventsTab(openDevice({ account: await signInAccount(ORGANIZER) }));
  await tapButton(page, /Washington Park sweep/);
  await captureWithText(page, 'Roster', 'event-organizer');

  await tapButton(page, 'Join code');
  await captureWithText(page, 'Open the roster', 'event-join-code');

  await tapButton(page, 'Open the roster');
  await captureWithText(page, /by (location|code)/, 'event-roster');
});

test('recap and export', async ({ openDevice }) => {
  const page = await openEventsTab(openDevice({ account: await signInAccount(ORGANIZER) }));
  await tapButton(page, /Washington Park sweep/);
  await tapButton(page, /^3rd Street Block Club/);
  await tapButton(page, /^Export attendance/);
  await captureWithText(page, 'Export CSV', 'group-attendance-export');
  await tapButton(page, 'Close');

  await tapButton(page, 'See all: Upcoming events');
  await page.getByRole('tab', { name: 'Past' }).click();
  await captureWithText(page, 'Attended', 'group-events-past');

  await page.getByRole('button', { name: 'monthly sweep' }).last().click();
  await captureWithText(page, 'You attended', 'event-ended');

  await tapButton(page, 'See the recap');
  await expect(page.getByRole('button', { name: /^View photo 1/ })).toBeVisible();
  await captureScreen(page, 'event-recap');
});

test('loading and failed lists of a recap', async ({ openDevice }) => {
  const page = await openEventsTab(openDevice({ account: await signInAccount(ORGANIZER) }));
  let releaseRequests = (): void => {};
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(`${API_URL}/events/*/{photos,contributions}*`, (route) =>
    release.then(() => route.abort()),
  );
  await tapButton(page, /Washington Park sweep/);
  await tapButton(page, /^3rd Street Block Club/);
  await tapButton(page, 'See all: Upcoming events');
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByText('Attended').filter({ visible: true }).first()).toBeVisible();
  await page.getByRole('button', { name: 'monthly sweep' }).last().click();
  await tapButton(page, 'See the recap');
  await captureWithText(page, /^\d+ photos$/, 'event-recap-lists-loading');

  releaseRequests();
  await captureWithText(page, "Couldn't load the cleanups", 'event-recap-lists-failed');
});

test('event form', async ({ openDevice }) => {
  const page = await openEventsTab(openDevice({ account: await signInAccount(ORGANIZER) }));
  await tapButton(page, 'Host an event');
  await tapButton(page, 'Create event');
  await captureWithText(page, 'Give your event a name', 'event-form-invalid');

  await page.getByLabel('Event name').fill('Tree pit tidy-up');
  await tapButton(page, /^Repeat/);
  await page
    .getByRole('radio', { name: /^Monthly/ })
    .first()
    .click();
  await page.getByRole('tab', { name: 'GPS' }).click();
  await page.getByLabel('Limit on people').fill('40');
  await captureScreen(page, 'event-form-details');

  await page.getByLabel('Event name').scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-form');
});

test('waitlist, cancellation and long names', async ({ createAccount, openDevice }) => {
  const organizer = await createAccount('Maximiliana Featherstonehaugh-Castellano');
  const group = await createGroup(organizer, { name: 'Friends and Neighbors of Washington Park' });
  const event = await createEvent(organizer, {
    groupId: group.id,
    title: 'The great annual leaf, litter and storm drain clearing of the whole south slope',
    startsInHours: 72,
    capacity: 1,
    repeat: { rule: 'weekly', count: 4 },
  });
  const path = `/events/${event.id}`;
  await organizer.callApi(`POST /events/${event.id}/rsvp`, {});
  const page = await openDevice({ account: await createAccount('Ben'), path });
  await tapButton(page, 'Join waitlist');
  await captureWithText(page, 'number 1 in line', 'event-waitlist');

  const organizerPage = await openDevice({ account: organizer, path });
  await tapButton(organizerPage, 'Cancel event');
  await organizerPage.getByRole('radio', { name: 'This and all later dates' }).click();
  await captureScreen(organizerPage, 'event-cancel-series');

  await tapButton(organizerPage, 'Cancel 4 events');
  await captureWithText(page, 'The organizer cancelled', 'event-cancelled');
});

test('map pin, attendees and editing a series', async ({ createAccount, openDevice }) => {
  const organizer = await createAccount('Maya Okafor');
  const group = await createGroup(organizer);
  const repeat = { rule: 'monthly', count: 4 } as const;
  const event = await createEvent(organizer, { groupId: group.id, startsInHours: 240, repeat });
  await organizer.callApi(`POST /events/${event.id}/rsvp`, { guestCount: 2 });
  const page = await openDevice({ account: organizer });
  await tapPin(page, { id: event.id });
  await captureWithText(page, 'View event', 'map-event-sheet');

  await tapButton(page, 'View event');
  await captureWithText(page, 'Invite people', 'event-going');

  await tapButton(page, /3 going/);
  await captureWithText(page, '+2 guests', 'event-attendees');

  await tapButton(page, 'Back');
  await tapButton(page, 'Edit');
  await page.getByLabel('Event name').fill('Playground sweep');
  await tapButton(page, 'Save changes');
  await captureWithText(page, 'Change which dates?', 'event-edit-series');

  await tapButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Playground sweep' })).toBeVisible();
});

test('public pages of a shared event', async ({ createAccount, page }) => {
  const organizer = await createAccount('Maya');
  const group = await createGroup(organizer);
  const event = await createEvent(organizer, { groupId: group.id, startsInHours: 72 });
  await page.goto(`${API_URL}/share/events/${event.id}`);
  await captureWithText(page, 'Open in Stoopsweep', 'event-share-page');

  await page.goto(`${API_URL}/share/events/${event.id.slice(0, 8)}`);
  await captureWithText(page, "This link doesn't work", 'event-share-page-not-found');
});

test('empty, offline and refused states', async ({ createAccount, openDevice }) => {
  const organizer = await createAccount('Maya');
  const group = await createGroup(organizer, { type: 'school' });
  const event = await createEvent(organizer, { groupId: group.id });
  const page = await openDevice({
    account: await createAccount('Ben'),
    path: `/events/${event.id}`,
  });
  await captureWithText(page, 'for group members', 'event-members-only');

  await updateControls(page, { isOnline: false });
  await tapButton(page, 'Back');
  await page.getByRole('tab', { name: 'Events' }).click();
  await captureWithText(page, "Couldn't load events", 'events-offline');

  await updateControls(page, { isOnline: true });
  await captureWithText(page, 'No events in the next 30 days', 'events-empty');

  await tapButton(page, 'Host an event');
  await captureWithText(page, 'Start a group first', 'event-form-no-group');
});
