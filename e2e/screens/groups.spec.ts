import { expect } from '@playwright/test';

import type { GroupPage } from '../../src/api/generated/endpoints';
import { API_URL } from '../support/addresses';
import { signInAccount, type Account } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { test, updateControls } from '../support/fixtures';
import { createGroup } from '../support/groups';
import { tapButton } from '../support/userActions';

async function findGroupPath(account: Account, name: string): Promise<string> {
  const { items } = await account.callApi<GroupPage>(
    `GET /groups?campaignId=${account.user.activeCampaignId}&query=${encodeURIComponent(name)}`,
  );
  return `/groups/${items[0]?.id}`;
}

test('group discovery', async ({ openDevice }) => {
  const account = await signInAccount('volunteer@example.org');
  const page = await openDevice({ account, path: '/groups' });
  await expect(page.getByRole('button', { name: 'Eco Club' })).toBeVisible();
  await captureScreen(page, 'groups');

  await page.getByLabel('Search groups').fill('club');
  await expect(page.getByRole('heading', { name: 'My groups' })).toBeHidden();
  await expect(page.getByRole('button', { name: 'Eco Club' })).toBeVisible();
  await captureScreen(page, 'groups-search');

  await page.getByRole('button', { name: 'Eco Club' }).click();
  await expect(page.getByText('For members only')).toBeVisible();
  await captureScreen(page, 'group-members-only');

  await tapButton(page, 'Back');
  await updateControls(page, { isOnline: false });
  await page.getByLabel('Search groups').fill('canal');
  await expect(page.getByText("Couldn't search groups")).toBeVisible();
  await captureScreen(page, 'groups-offline');
});

test('group page and members', async ({ openDevice, page: browserTab }) => {
  const account = await signInAccount('organizer@example.org');
  const path = await findGroupPath(account, '3rd Street Block Club');
  const page = await openDevice({ account, path });
  await expect(page.getByRole('button', { name: 'Invite' })).toBeVisible();
  await captureScreen(page, 'group');

  await page.getByRole('button', { name: 'Group options' }).click();
  await captureScreen(page, 'group-menu');

  await page.getByRole('button', { name: 'Manage members' }).click();
  await expect(page.getByText('(you)')).toBeVisible();
  await captureScreen(page, 'group-members');

  await page.getByLabel('Search members').fill('rivera');
  await page.getByRole('button', { name: 'Manage Sam Rivera' }).click();
  await page.getByRole('button', { name: 'Remove from group' }).click();
  await expect(page.getByText('Remove Sam Rivera?')).toBeVisible();
  await captureScreen(page, 'group-remove-member');

  await browserTab.goto(`${API_URL}/share${path}`);
  await captureScreen(browserTab, 'group-invite-page');
});

test('failed refresh of a group page', async ({ openDevice }) => {
  const account = await signInAccount('volunteer@example.org');
  const path = await findGroupPath(account, '3rd Street Block Club');
  const page = await openDevice({ account, path: '/groups' });
  await page.route(`${API_URL}${path}/events*`, (route) => route.abort());
  await tapButton(page, /^3rd Street Block Club/);
  await expect(page.getByText("Couldn't load events.")).toBeVisible();
  await captureScreen(page, 'group-events-failed');

  // Reconnecting refetches the group.
  await page.route(`${API_URL}${path}`, (route) => route.abort());
  await updateControls(page, { isOnline: false });
  await updateControls(page, { isOnline: true });
  await expect(page.getByText("Couldn't refresh this group.")).toBeVisible();
  await captureScreen(page, 'group-refresh-failed');
});

test('a first group', async ({ createAccount, openDevice }) => {
  const page = await openDevice({ account: await createAccount('Sam'), path: '/groups' });
  await expect(page.getByText('New groups to join')).toBeVisible();
  await captureScreen(page, 'groups-empty');

  await page.getByRole('button', { name: 'Start a group' }).click();
  await page.getByRole('radio', { name: 'School' }).click();
  await captureScreen(page, 'group-form');

  await page.getByRole('button', { name: 'Create group' }).click();
  await expect(page.getByText('Give your group a name.')).toBeVisible();
  await captureScreen(page, 'group-form-invalid');
});

test('asking to join a group with a long name', async ({ createAccount, openDevice }) => {
  const group = await createGroup(await createAccount('Maya'), {
    name: 'Friends and Neighbors of the Old Stone House Playground',
    type: 'org',
    requiresApproval: true,
  });
  const page = await openDevice({
    account: await createAccount('Sam'),
    path: `/groups/${group.id}`,
    controls: { permissions: { notifications: 'requestable' } },
  });
  await page.getByRole('button', { name: 'Ask to join' }).click();
  await expect(page.getByRole('button', { name: 'Not now' })).toBeVisible();
  await captureScreen(page, 'notifications-prompt');

  await page.getByRole('button', { name: 'Not now' }).click();
  await captureScreen(page, 'group-requested');
});

test('inbox, join requests and notification settings', async ({ openDevice }) => {
  const page = await openDevice({
    account: await signInAccount('organizer@example.org'),
    path: '/inbox',
    controls: { permissions: { notifications: 'blocked' } },
  });
  const requestRow = page.getByRole('button', { name: 'asked to join' }).first();
  await expect(requestRow).toBeVisible();
  await captureScreen(page, 'inbox');

  await requestRow.click();
  await expect(page.getByRole('button', { name: /^Approve / })).toHaveCount(3);
  await captureScreen(page, 'group-join-requests');

  await tapButton(page, 'Back');
  await page.getByRole('button', { name: 'Notification settings' }).click();
  await expect(page.getByRole('switch', { name: 'New events' })).toBeVisible();
  await captureScreen(page, 'notification-settings');
});

test('empty inbox', async ({ createAccount, openDevice }) => {
  const page = await openDevice({ account: await createAccount('Sam'), path: '/inbox' });
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await captureScreen(page, 'inbox-empty');
});
