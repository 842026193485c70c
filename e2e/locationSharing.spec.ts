import { expect, type Page } from '@playwright/test';

import { API_URL } from './support/addresses';
import { openLogFromMap, saveBags } from './support/cleanups';
import { test } from './support/fixtures';
import { waitForMapIdle } from './support/map';
import { tapButton, tapTab } from './support/userActions';

/** Both coordinates are more than `NEAR_DEGREES` from the lines of the map's request grid. */
const POSITION = { lat: 40.6751, lng: -73.9726 };
const NEAR_DEGREES = 0.004;

interface SentMessage {
  name: string;
  text: string;
}

/** Records each API request, with its headers and body, and each socket frame. */
function recordTraffic(page: Page): SentMessage[] {
  const messages: SentMessage[] = [];
  page.on('request', (request) => {
    if (!request.url().startsWith(API_URL)) return;
    const { pathname, search } = new URL(request.url());
    const parts = [
      pathname,
      decodeURIComponent(search),
      JSON.stringify(request.headers()),
      request.postData(),
    ];
    messages.push({ name: `${request.method()} ${pathname}`, text: parts.join(' ') });
  });
  page.on('websocket', (socket) => {
    socket.on('framesent', ({ payload }) =>
      messages.push({ name: 'socket', text: String(payload) }),
    );
  });
  return messages;
}

function listMessagesWithPosition(messages: SentMessage[]): string[] {
  const isNearPosition = (value: string) =>
    [POSITION.lat, POSITION.lng].some(
      (degrees) => Math.abs(Number(value) - degrees) < NEAR_DEGREES,
    );
  const matches = messages.filter(({ text }) => text.match(/-?\d+\.\d+/g)?.some(isNearPosition));
  return [...new Set(matches.map(({ name }) => name))].sort();
}

/** Restarts the app, visits every screen that uses the position, and saves a cleanup. */
async function visitLocatedScreens(page: Page) {
  await page.reload();
  await tapButton(page, 'Show my location');
  await waitForMapIdle(page);
  await tapButton(page, /switch campaign$/);
  await expect(page.getByText('Campaigns near you')).toBeVisible();
  await tapButton(page, 'Close');
  for (const name of ['Events', 'Stats', 'Profile', 'Map']) {
    await page.getByRole('tablist', { name: 'Main' }).getByRole('tab', { name }).click();
  }
  await openLogFromMap(page);
  await expect(page.getByText(/^Within \d+\sft$/)).toBeVisible();
  await tapTab(page, 'Address');
  const searchResponse = page.waitForResponse(/\/geocode\?/);
  await page.getByLabel('Address or place').fill('Park Slope');
  await searchResponse;
  await tapButton(page, 'Choose on the map');
  await tapButton(page, 'Move the pin to my location');
  await waitForMapIdle(page);
  await tapButton(page, 'Use this spot');
  await saveBags(page, 1);
  await expect(page.getByRole('button', { name: 'Delete cleanup' })).toBeVisible();
}

const CASES = [
  { locationShare: 'off', expected: ['POST /contributions'] },
  { locationShare: 'logging', expected: ['POST /contributions', 'POST /geocode/reverse'] },
];

for (const { locationShare, expected } of CASES) {
  test(`with sharing "${locationShare}" the position is only in ${expected.join(' and ')}`, async ({
    createAccount,
    openDevice,
  }) => {
    const account = await createAccount('Ada');
    await account.callApi('PATCH /me', { locationShare });
    const page = await openDevice({ account, controls: { position: POSITION } });
    const messages = recordTraffic(page);

    await visitLocatedScreens(page);

    expect(listMessagesWithPosition(messages)).toEqual(expected);
  });
}
