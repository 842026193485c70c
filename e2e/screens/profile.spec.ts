import { expect, type Page } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { signInAccount } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { saveBags } from '../support/cleanups';
import { test, updateControls } from '../support/fixtures';
import { tapButton } from '../support/userActions';

async function scrollToHeading(page: Page, name: string) {
  await page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

test('profile', async ({ openDevice }) => {
  const page = await openDevice({ account: await signInAccount('volunteer@example.org') });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('button', { name: 'See all: History' })).toBeVisible();
  await captureScreen(page, 'profile');
  await scrollToHeading(page, 'History');
  await captureScreen(page, 'profile-groups');

  await tapButton(page, 'See all: History');
  await expect(page.getByText('bags in all')).toBeVisible();
  await captureScreen(page, 'history-cleanups');
  for (const kind of ['Reports', 'Events']) {
    await page.getByRole('tab', { name: kind }).click();
    await captureScreen(page, `history-${kind.toLowerCase()}`);
  }
  await tapButton(page, 'Back');

  await tapButton(page, 'See all: Next milestones');
  await captureScreen(page, 'milestones');
  await tapButton(page, 'Back');

  await tapButton(page, /edit profile$/);
  await captureScreen(page, 'profile-edit');
});

test('profile states', async ({ createAccount, openDevice }) => {
  const account = await createAccount('Maximiliana Wolfeschlegelstein-Montgomer');
  const page = await openDevice({ account });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('No cleanups yet')).toBeVisible();
  await captureScreen(page, 'profile-empty');

  await updateControls(page, { isOnline: false });
  await tapButton(page, 'Log a cleanup');
  await saveBags(page, 2);
  await tapButton(page, 'Done');
  await page
    .getByText('1 cleanup will send later')
    .filter({ visible: true })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-offline');

  await tapButton(page, 'Settings');
  await tapButton(page, /^Sign out/);
  await captureScreen(page, 'settings-sign-out-unsent');
});

test('profile errors', async ({ createAccount, openDevice }) => {
  const page = await openDevice({ account: await createAccount('Ada') });
  await page.route(`${API_URL}/me/contributions*`, (route) => route.abort());
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText("Couldn't load your cleanups")).toBeVisible();
  await captureScreen(page, 'profile-error');
});

for (const { name, bagCount } of [
  { name: 'single', bagCount: 6 },
  { name: 'double', bagCount: 12 },
]) {
  test(`${name} milestone celebration`, async ({ createAccount, openDevice }) => {
    const page = await openDevice({ account: await createAccount('Ada'), path: '/log' });
    // Drops the celebration's 5-second dismissal timer, which would end before the captures do.
    await page.evaluate(() => {
      window.setTimeout = new Proxy(window.setTimeout, {
        apply: (target, _this, args) =>
          args[1] === 5000 ? 0 : Reflect.apply(target, window, args),
      });
    });
    await saveBags(page, bagCount);
    await expect(page.getByText(/reached$/)).toBeVisible();
    await captureScreen(page, `milestone-celebration-${name}`);
  });
}

test('settings', async ({ openDevice }) => {
  const account = await signInAccount('volunteer@example.org');
  const page = await openDevice({ account, path: '/settings' });
  await expect(page.getByRole('button', { name: 'Contact us' })).toBeVisible();
  await captureScreen(page, 'settings');
  await scrollToHeading(page, 'Appearance');
  await captureScreen(page, 'settings-scrolled');

  for (const [title, screenName] of [
    ['Privacy', 'privacy'],
    ['Data credits', 'data-credits'],
  ] as const) {
    await tapButton(page, title);
    await captureScreen(page, `settings-${screenName}`);
    await tapButton(page, 'Back');
  }

  await tapButton(page, /^Delete my data/);
  await captureScreen(page, 'settings-delete');
  await tapButton(page, 'Delete my data');
  await captureScreen(page, 'settings-delete-confirmation');
});
