import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildCampaign } from '../../../test/factories/campaigns';
import { buildContribution, buildContributionItem } from '../../../test/factories/contributions';
import { buildId } from '../../../test/factories/ids';
import { buildLadders } from '../../../test/factories/milestones';
import { buildPage } from '../../../test/factories/pages';
import { buildReportItem } from '../../../test/factories/reports';
import { buildUser, USER_ID } from '../../../test/factories/users';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { enterText, pressButton } from '../../../test/userActions';
import { writeQueueItem } from '../../offline/queueStorage';

function listCleanupTitles() {
  return screen.getAllByText(/^\d+ bags?$/).map((element) => element.children.join(''));
}

describe('Profile', () => {
  test('shows the next milestone of each ladder, or its top badge', async () => {
    const api = createFakeApi();
    api.on('GET /milestones', buildPage(buildLadders({ pounds: 612.5 })));

    await renderScreen('Profile', undefined, { api });

    expect(await screen.findByText('46 / 50 bags')).toBeOnTheScreen();
    expect(screen.getByText('612.5 lb · Top badge')).toBeOnTheScreen();
    expect(screen.getByText('1,640 / 2,500 points')).toBeOnTheScreen();
  });

  test('one retry reloads every section that failed', async () => {
    const api = createFakeApi();
    api.onNetworkError('GET /milestones');
    api.onNetworkError('GET /me/contributions');
    await renderScreen('Profile', undefined, { api });
    await screen.findByText("Couldn't load your profile");
    api.on('GET /milestones', buildPage(buildLadders()));
    api.on('GET /me/contributions', buildPage([]));

    await pressButton('Try again');

    expect(await screen.findByText('46 / 50 bags')).toBeOnTheScreen();
    expect(await screen.findByText('No cleanups yet')).toBeOnTheScreen();
  });

  test('the balance opens Rewards', async () => {
    const user = buildUser({ points: 1240 });
    const { getCurrentRoute } = await renderScreen('Profile', undefined, { user });

    await pressButton('1,240 points to spend');

    expect(getCurrentRoute().name).toBe('Rewards');
  });

  test('a queued report is listed under Reports only', async () => {
    await writeQueueItem(USER_ID, buildReportItem({ size: 'large' }));
    const api = createFakeApi();
    api.onNetworkError('POST /media');
    api.on('GET /me/contributions', buildPage([]));
    await renderScreen('Profile', undefined, { api });
    await screen.findByText('No cleanups yet');

    await fireEventAsync.press(screen.getByRole('tab', { name: 'Reports' }));

    expect(await screen.findByText(/Large pile/)).toBeOnTheScreen();
  });
});

describe('History', () => {
  test('lists queued cleanups first, newest first, and an already saved one once', async () => {
    await writeQueueItem(USER_ID, buildContributionItem({ bags: 3, sequence: 1 }));
    await writeQueueItem(USER_ID, buildContributionItem({ id: buildId(2), bags: 2, sequence: 2 }));
    await writeQueueItem(USER_ID, buildContributionItem({ id: buildId(3), bags: 1, sequence: 3 }));
    const api = createFakeApi();
    api.onNetworkError('POST /contributions');
    api.on('GET /me/contributions', buildPage([buildContribution({ bags: 3 })]));

    await renderScreen('History', undefined, { api });
    await screen.findByText('+30');

    expect(listCleanupTitles()).toEqual(['1 bag', '2 bags', '3 bags']);
  });

  test('an ended campaign offers no new cleanup', async () => {
    const api = createFakeApi();
    api.on('GET /me/contributions', buildPage([]));

    await renderScreen('History', undefined, { api, campaign: buildCampaign({ status: 'ended' }) });
    await screen.findByText('No cleanups yet');

    expect(screen.queryByRole('button', { name: 'Log a cleanup' })).toBeNull();
  });
});

describe('Edit profile', () => {
  test('saves the trimmed name and a new photo', async () => {
    const api = createFakeApi();
    api.on('PATCH /me', buildUser());
    api.on('POST /media', { id: buildId(1), url: '/media/a.jpg', thumbnailUrl: '/media/b.jpg' });
    api.on('PUT /me/avatar', buildUser());
    const { getCurrentRoute, platform } = await renderScreen('EditProfile', undefined, { api });

    await enterText('Your name', ' Grace ');
    await pressButton('Add photo');
    await pressButton('Take a photo');
    await screen.findByRole('button', { name: 'Remove photo' });
    await pressButton('Save');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
    expect(api.getRequests('PATCH /me')[0]?.body).toEqual({ displayName: 'Grace' });
    expect(api.getRequests('PUT /me/avatar')[0]?.body).toEqual({ photoUrl: '/media/a.jpg' });
    expect(platform.photos.fileNames.size).toBe(0);
  });

  test('removes the photo', async () => {
    const api = createFakeApi();
    api.on('DELETE /me/avatar', buildUser());
    const user = buildUser({ avatarUrl: '/media/a-thumbnail.jpg' });
    const { getCurrentRoute } = await renderScreen('EditProfile', undefined, { api, user });

    await pressButton('Remove photo');
    await pressButton('Save');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
    expect(api.getRequests('DELETE /me/avatar')).toHaveLength(1);
  });

  test.each([
    ['  ', 'Choose a name for your neighbors to see.'],
    ['ada@example.org', "Everyone sees this name, so don't use an email or phone number."],
  ])('explains why the name "%s" is refused', async (name, expected) => {
    const api = createFakeApi();
    api.onError('PATCH /me', 422, 'display_name_is_identifier');
    await renderScreen('EditProfile', undefined, { api });

    await enterText('Your name', name);
    await pressButton('Save');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('a failed save can be repeated with the same input', async () => {
    const api = createFakeApi();
    api.onNetworkError('PATCH /me');
    const { getCurrentRoute } = await renderScreen('EditProfile', undefined, { api });
    await enterText('Your name', 'Grace');
    await pressButton('Save');
    await screen.findByText(/Can't reach Stoopsweep/);
    api.on('PATCH /me', buildUser());

    await pressButton('Save');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
    expect(api.getRequests('PATCH /me')[1]?.body).toEqual({ displayName: 'Grace' });
  });
});
