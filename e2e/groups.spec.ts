import { expect } from '@playwright/test';

import type { GroupRead } from '../src/api/generated/endpoints';
import type { Account } from './support/api';
import { test as baseTest, updateControls } from './support/fixtures';
import { createGroup, startGroup } from './support/groups';
import { signUp } from './support/signIn';
import { tapButton } from './support/userActions';

const test = baseTest.extend<{ teacher: Account; student: Account; schoolGroup: GroupRead }>({
  teacher: async ({ createAccount }, provide) => provide(await createAccount('Ms. Okafor')),
  student: async ({ createAccount }, provide) => provide(await createAccount('Sam')),
  schoolGroup: async ({ teacher }, provide) =>
    provide(await createGroup(teacher, { name: 'Eco Club', type: 'school' })),
});

test('a new group opens with its founder as organizer', async ({ createAccount, openDevice }) => {
  const page = await openDevice({ account: await createAccount('Maya'), path: '/groups' });

  await startGroup(page, { name: 'Jardín Limpio', homeAreaName: 'Park Slope' });

  await expect(page.getByText('Block · Park Slope, Brooklyn')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Host an event' })).toBeVisible();
});

test('a neighbor finds a group by search and joins it', async ({ createAccount, openDevice }) => {
  await createGroup(await createAccount('Maya'), { name: 'Jardín Limpio' });
  const page = await openDevice({ account: await createAccount('Sam'), path: '/groups' });
  await expect(page.getByRole('button', { name: 'Jardín Limpio' })).toBeVisible();

  await page.getByLabel('Search groups').fill('JARDIN');
  await expect(page.getByText('Popular groups')).toBeHidden();
  await page.getByRole('button', { name: 'Jardín Limpio' }).click();
  await tapButton(page, 'Join group');

  await expect(page.getByRole('button', { name: 'See 2 members' })).toBeVisible();
});

test('a student must ask to join a school group', async ({ student, schoolGroup, openDevice }) => {
  const page = await openDevice({ account: student, path: `/groups/${schoolGroup.id}` });
  await expect(page.getByText('For members only')).toBeVisible();

  await tapButton(page, 'Ask to join');

  await expect(page.getByText('Request sent')).toBeVisible();
});

test('a teacher approves a request that arrives in the inbox', async ({
  teacher,
  student,
  schoolGroup,
  openDevice,
}) => {
  const page = await openDevice({ account: teacher, path: '/inbox' });
  await expect(page.getByText('Nothing here yet')).toBeVisible();

  await student.callApi(`POST /groups/${schoolGroup.id}/join`);
  await page.getByRole('button', { name: 'Unread: Sam asked to join' }).click();
  await tapButton(page, 'Approve Sam');

  await expect(page.getByText('Nobody is waiting')).toBeVisible();
});

test("an approval shows the members on the student's open page", async ({
  teacher,
  student,
  schoolGroup,
  openDevice,
}) => {
  await student.callApi(`POST /groups/${schoolGroup.id}/join`);
  const page = await openDevice({ account: student, path: `/groups/${schoolGroup.id}` });
  await expect(page.getByText('Request sent')).toBeVisible();

  await teacher.callApi(`POST /groups/${schoolGroup.id}/join-requests/${student.user.id}/approve`);

  await page.getByRole('button', { name: 'See 2 members' }).click();
  await expect(page.getByText('Ms. Okafor')).toBeVisible();
});

test('a notification missed while offline is displayed on reconnection and opens its target', async ({
  teacher,
  student,
  schoolGroup,
  openDevice,
}) => {
  const page = await openDevice({ account: teacher, path: '/inbox' });
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await updateControls(page, { isOnline: false });
  await student.callApi(`POST /groups/${schoolGroup.id}/join`);

  await updateControls(page, { isOnline: true });
  await page.getByTestId('system-notification').filter({ hasText: 'Sam asked to join' }).click();

  await expect(page.getByRole('button', { name: 'Approve Sam' })).toBeVisible();
});

test('an invite leads to a page that links to the group in the app', async ({
  createAccount,
  openDevice,
  page: browserTab,
}) => {
  const organizer = await createAccount('Maya');
  const group = await createGroup(organizer);
  const page = await openDevice({ account: organizer, path: `/groups/${group.id}` });
  await page.getByRole('button', { name: 'Invite' }).click();
  const sharedText = await page.getByRole('dialog', { name: 'Share' }).innerText();

  await browserTab.goto(String(sharedText.match(/http\S+/)));

  await expect(browserTab.getByRole('heading')).toHaveText('3rd Street Block Club');
  await expect(browserTab.getByRole('link', { name: 'Open in Stoopsweep' })).toHaveAttribute(
    'href',
    `stoopsweep://groups/${group.id}`,
  );
});

test('an invited neighbor signs up and joins the group', async ({
  campaign,
  createAccount,
  openDevice,
}) => {
  const group = await createGroup(await createAccount('Maya'));
  const page = await openDevice({ path: `/groups/${group.id}` });

  await signUp(page, campaign);
  await tapButton(page, 'Join group');

  await expect(page.getByRole('heading', { name: '3rd Street Block Club' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'See 2 members' })).toBeVisible();
});
