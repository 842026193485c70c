import { screen, waitFor } from '@testing-library/react-native';

import { buildCampaign } from '../../../test/factories/campaigns';
import { buildContributionItem } from '../../../test/factories/contributions';
import { buildId } from '../../../test/factories/ids';
import { buildPage } from '../../../test/factories/pages';
import {
  buildOffer,
  buildPartner,
  buildRedemption,
  buildRewardsAccount,
} from '../../../test/factories/rewards';
import { buildUser, USER_ID } from '../../../test/factories/users';
import { createFakeApi, type FakeApi } from '../../../test/fakes/createFakeApi';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/userActions';
import type { RedemptionCreate } from '../../api/generated/endpoints';
import { writeQueueItem } from '../../offline/queueStorage';

let api: FakeApi;

beforeEach(() => {
  api = createFakeApi();
  api.on('GET /offers', buildPage([buildOffer()]));
  api.on('GET /me/rewards', buildRewardsAccount());
});

function renderRewards(options = {}) {
  return renderScreen('Rewards', undefined, { api, user: buildUser({ points: 200 }), ...options });
}

function acceptRedemptions() {
  api.on('POST /redemptions', ({ body }) => buildRedemption({ id: (body as RedemptionCreate).id }));
}

async function confirmRedemption() {
  await pressButton('Redeem Any small coffee');
  await pressButton('Redeem for 150 points');
}

test('a retry after a lost response repeats the id and opens the code', async () => {
  api.onNetworkError('POST /redemptions');
  const { getCurrentRoute } = await renderRewards();
  await confirmRedemption();
  await screen.findByText(/Can't reach Stoopsweep/);

  acceptRedemptions();
  await pressButton('Redeem for 150 points');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Redemption'));
  const [firstRequest, secondRequest] = api.getRequests('POST /redemptions');
  expect(secondRequest!.body).toEqual(firstRequest!.body);
});

test('an offer that sells out during confirmation cannot be retried', async () => {
  api.onError('POST /redemptions', 409, 'offer_sold_out');
  await renderRewards();

  await confirmRedemption();

  expect(await screen.findByText(/just sold out/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Redeem for 150 points' })).toBeDisabled();
});

test('a changed cost needs a new confirmation', async () => {
  api.onError('POST /redemptions', 409, 'offer_cost_changed');
  await renderRewards();
  await screen.findByText('Any small coffee');
  api.on('GET /offers', buildPage([buildOffer({ costPoints: 180 })]));

  await confirmRedemption();

  expect(await screen.findByRole('button', { name: 'Redeem for 180 points' })).toBeEnabled();
});

test('pending points exclude refused cleanups and cannot be spent', async () => {
  api.onNetworkError('POST /contributions');
  await writeQueueItem(USER_ID, buildContributionItem({ id: buildId(1), bags: 6, pounds: 0 }));
  await writeQueueItem(
    USER_ID,
    buildContributionItem({ id: buildId(2), refusalCode: 'outside_region' }),
  );

  await renderRewards({ user: buildUser({ points: 100 }) });

  expect(await screen.findByRole('button', { name: /50 more to go/ })).toBeDisabled();
  expect(screen.getByText('60 points pending')).toBeOnTheScreen();
});

test('an offer above the balance leads to logging a cleanup', async () => {
  const { getCurrentRoute } = await renderRewards({ user: buildUser({ points: 100 }) });

  await pressButton(/^Any small coffee/);
  await pressButton('Log a cleanup');

  expect(getCurrentRoute().name).toBe('LogCleanup');
});

test('Redeem is disabled while offline', async () => {
  const platform = createFakePlatform();
  platform.connectivity.setOnline(false);

  await renderRewards({ platform });

  expect(await screen.findByRole('button', { name: 'Redeem Any small coffee' })).toBeDisabled();
});

test.each([
  ['No offers right now', {}],
  ['Rewards are not yet available here', { rewardsEnabled: false }],
  ['This campaign has ended', { status: 'ended' as const }],
])('an empty list says "%s"', async (expectedTitle, campaignValues) => {
  api.on('GET /offers', buildPage([]));

  await renderRewards({ campaign: buildCampaign(campaignValues) });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('granting the location permission adds distances', async () => {
  const platform = createFakePlatform();
  platform.permissions.setStatus('location', 'requestable');
  platform.permissions.setPromptResult('location', 'granted');
  await renderRewards({ platform });
  await screen.findByText('Corner Café · 14 left');

  await pressButton(/^Sort by distance/);
  await pressButton('Continue');

  expect(await screen.findByText('Corner Café · 0.2 mi · 14 left')).toBeOnTheScreen();
});

test.each([
  ['hidden from volunteers', [], 0],
  ['shown to staff', [buildPartner()], 1],
])('staff mode is %s', async (_description, staffPartners, expectedCount) => {
  api.on('GET /me/rewards', buildRewardsAccount({ staffPartners }));

  await renderRewards();

  await screen.findByText('Any small coffee');
  expect(screen.queryAllByText('Staff mode')).toHaveLength(expectedCount);
});
