import { expect } from '@playwright/test';

import { fetchSignInCode, generateEmail } from './support/api';
import { test, updateControls } from './support/fixtures';
import { createGroup } from './support/groups';

test('a new group can be found and joined by a neighbor', async ({ createAccount, openDevice }) => {
  const organizer = await openDevice({ account: await createAccount('Maya'), path: '/groups' });
  await organizer.getByRole('button', { name: 'Start a group' }).click();
  await organizer.getByLabel('Group name').fill('Jardín Limpio');
  await organizer.getByRole('button', { name: 'Home area' }).click();
  await organizer.getByLabel('Search neighborhoods').fill('park slope');
  await organizer.getByRole('button', { name: 'Park Slope' }).click();
  await organizer.getByRole('button', { name: 'Create group' }).click();
  await expect(organizer.getByText('Block · Park Slope, Brooklyn')).toBeVisible();
  await expect(organizer.getByRole('button', { name: 'Host an event' })).toBeVisible();

  const neighbor = await openDevice({ account: await createAccount('Sam'), path: '/groups' });
  await neighbor.getByLabel('Search groups').fill('JARDIN');
  await expect(neighbor.getByText('Popular groups')).toBeHidden();
  await neighbor.getByRole('button', { name: 'Jardín Limpio' }).click();
  await neighbor.getByRole('button', { name: 'Join group' }).click();

  await expect(neighbor.getByRole('button', { name: 'See 2 members' })).toBeVisible();
});

test('a student asks to join a school group and is approved', async ({
  createAccount,
  openDevice,
}) => {
  const teacherAccount = await createAccount('Ms. Okafor');
  const group = await createGroup(teacherAccount, { name: 'Eco Club', type: 'school' });
  const teacher = await openDevice({ account: teacherAccount, path: '/inbox' });
  await expect(teacher.getByText('Nothing here yet')).toBeVisible();
  const student = await openDevice({
    account: await createAccount('Sam'),
    path: `/groups/${group.id}`,
  });
  await expect(student.getByText('For members only')).toBeVisible();

  await student.getByRole('button', { name: 'Ask to join' }).click();
  await expect(student.getByText('Request sent')).toBeVisible();
  await teacher.getByRole('button', { name: 'Unread: Sam asked to join' }).click();
  await teacher.getByRole('button', { name: 'Approve Sam' }).click();

  await student.getByRole('button', { name: 'See 2 members' }).click();
  await expect(student.getByText('Ms. Okafor')).toBeVisible();
  await expect(teacher.getByText('Nobody is waiting')).toBeVisible();
});

test('a notification missed while offline is displayed on reconnection and opens its target', async ({
  createAccount,
  openDevice,
}) => {
  const teacherAccount = await createAccount('Ms. Okafor');
  const studentAccount = await createAccount('Sam');
  const group = await createGroup(teacherAccount, { name: 'Eco Club', type: 'school' });
  const teacher = await openDevice({ account: teacherAccount, path: '/inbox' });
  await expect(teacher.getByText('Nothing here yet')).toBeVisible();
  await updateControls(teacher, { isOnline: false });
  await studentAccount.callApi(`POST /groups/${group.id}/join`);

  await updateControls(teacher, { isOnline: true });
  await teacher.getByTestId('system-notification').filter({ hasText: 'Sam asked to join' }).click();

  await expect(teacher.getByRole('button', { name: 'Approve Sam' })).toBeVisible();
});

test('an invite link opens the group after a first sign-in', async ({
  campaign,
  createAccount,
  openDevice,
  page: browserTab,
}) => {
  const organizerAccount = await createAccount('Maya');
  const group = await createGroup(organizerAccount);
  const organizer = await openDevice({ account: organizerAccount, path: `/groups/${group.id}` });
  await organizer.getByRole('button', { name: 'Invite' }).click();
  const sharedText = await organizer.getByRole('dialog', { name: 'Share' }).innerText();

  await browserTab.goto(String(sharedText.match(/http\S+/)));
  await expect(browserTab.getByRole('heading')).toHaveText('3rd Street Block Club');
  const appUrl = await browserTab
    .getByRole('link', { name: 'Open in Stoopsweep' })
    .getAttribute('href');

  // The preview receives a deep link as a path.
  const invitee = await openDevice({ path: appUrl?.replace('stoopsweep://', '/') });
  const email = generateEmail();
  await invitee.getByLabel('Email address').fill(email);
  await invitee.getByRole('button', { name: 'Send my code' }).click();
  await expect(invitee.getByLabel('6-digit code')).toBeEditable();
  await invitee.getByLabel('6-digit code').fill(await fetchSignInCode(email));
  await invitee.getByLabel('Your name').fill('Sam');
  await invitee.getByRole('button', { name: `Join ${campaign.name}` }).click();
  await invitee.getByRole('button', { name: 'Join group' }).click();

  await expect(invitee.getByRole('heading', { name: '3rd Street Block Club' })).toBeVisible();
  await expect(invitee.getByRole('button', { name: 'See 2 members' })).toBeVisible();
});
