import { expect, type Page, type Route } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { signInAccount } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const LARGE_COUNT = 1_234_567;
const LONG_NAME = 'Maximiliana Featherstonehaugh-Villanueva';
const COUNT_KEY_PATTERN =
  /^(points|bags|pounds|total(Bags|Pounds)?|contributions|participants|stock|costPoints|(member|going|attendee|ranked)Count)$/;
const NAME_KEY_PATTERN = /^(name|title|displayName|groupName)$/;

interface ScreenCase {
  name: string;
  /** The deep link at which the device starts. */
  path?: string;
  /** The tab and the button to press from there. */
  tab?: string;
  button?: RegExp;
  /** Matches the path of the request that the screen needs to render. */
  endpoint: RegExp;
}

const SCREEN_CASES: ScreenCase[] = [
  { name: 'events', tab: 'Events', endpoint: /^\/events$/ },
  { name: 'event', tab: 'Events', button: /Gowanus Canal banks/, endpoint: /^\/events\/[^/]+$/ },
  { name: 'groups', path: '/groups', endpoint: /groups/ },
  { name: 'group', path: '/groups', button: /^3rd Street/, endpoint: /^\/groups\/[\da-f-]{36}$/ },
  { name: 'inbox', path: '/inbox', endpoint: /notifications$/ },
  { name: 'stats', tab: 'Stats', endpoint: /^\/stats/ },
  { name: 'leaderboard', path: '/leaderboard', endpoint: /^\/leaderboard/ },
  { name: 'rewards', path: '/rewards', endpoint: /^\/offers$/ },
  { name: 'milestones', path: '/milestones', endpoint: /^\/milestones$/ },
  { name: 'profile', tab: 'Profile', endpoint: /^\/(milestones|leaderboard|me\/contributions)/ },
];

/** Opens the screen with `handleRoute` answering its requests. */
async function openScreen(
  page: Page,
  { path = '/', tab, button, endpoint }: ScreenCase,
  handleRoute: (route: Route) => Promise<void>,
): Promise<void> {
  const isEndpoint = (url: URL): boolean => url.origin === API_URL && endpoint.test(url.pathname);
  await page.route(isEndpoint, handleRoute);
  const request = page.waitForRequest((candidate) => isEndpoint(new URL(candidate.url())));
  await page.goto(path);
  if (tab) await page.getByRole('tab', { name: tab }).click();
  if (button) await page.getByRole('button', { name: button }).first().click();
  await request;
}

async function fulfillWithExtremeValues(route: Route): Promise<void> {
  const response = await route.fetch();
  const json: unknown = JSON.parse(await response.text(), (key, value: unknown) => {
    if (key === 'isReached') return true;
    if (typeof value === 'number' && COUNT_KEY_PATTERN.test(key)) return LARGE_COUNT;
    return typeof value === 'string' && NAME_KEY_PATTERN.test(key) ? LONG_NAME : value;
  });
  await route.fulfill({ response, json });
}

for (const screenCase of SCREEN_CASES) {
  test.describe(screenCase.name, () => {
    let page: Page;

    // Settings requests none of the endpoints, so the device has not cached their responses.
    test.beforeEach(async ({ openDevice }) => {
      const account = await signInAccount('volunteer@example.org');
      page = await openDevice({ account, path: '/settings' });
    });

    test('loading and failed', async () => {
      let releaseRequests = (): void => {};
      const release = new Promise<void>((resolve) => (releaseRequests = resolve));
      await openScreen(page, screenCase, (route) => release.then(() => route.abort()));
      await captureScreen(page, `${screenCase.name}-loading`);

      releaseRequests();
      await expect(page.getByRole('button', { name: 'Try again' }).first()).toBeVisible();
      await captureScreen(page, `${screenCase.name}-failed`);
    });

    test('long names and large counts', async () => {
      await page.route(`${API_URL}/me`, fulfillWithExtremeValues);
      await openScreen(page, screenCase, fulfillWithExtremeValues);
      await expect(
        page
          .getByText(/^Maximiliana|1,234,567/)
          .filter({ visible: true })
          .first(),
      ).toBeVisible();
      await captureScreen(page, `${screenCase.name}-extreme-values`);
      await page.unrouteAll({ behavior: 'ignoreErrors' });
    });
  });
}
