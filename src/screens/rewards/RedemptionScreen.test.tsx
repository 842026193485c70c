import { screen } from '@testing-library/react-native';

import { buildRedemption } from '../../../test/factories/rewards';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/userActions';
import type { RedemptionRead } from '../../api/generated/endpoints';

const PARAMS = { redemptionId: buildRedemption().id };

function renderRedemption(values: Partial<RedemptionRead>) {
  const api = createFakeApi();
  api.on('GET /redemptions/:id', buildRedemption(values));
  return renderScreen('Redemption', PARAMS, { api });
}

test('the code stays visible at zero until the server reports its status', async () => {
  await renderRedemption({ serverTime: '2027-01-13T15:15:00Z' });

  expect(await screen.findByText("Time's up")).toBeOnTheScreen();
  expect(screen.getByLabelText('Reward code 7 K Q 4 M 9 X D')).toBeOnTheScreen();
});

test('an expired code names its refund', async () => {
  await renderRedemption({ status: 'expired' });

  expect(await screen.findByText('We put 150 points back in your balance.')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const api = createFakeApi();
  api.onNetworkError('GET /redemptions/:id');
  await renderScreen('Redemption', PARAMS, { api });
  await screen.findByText("Couldn't load this code");

  api.on(
    'GET /redemptions/:id',
    buildRedemption({ status: 'used', usedAt: '2027-01-13T15:02:00Z' }),
  );
  await pressButton('Try again');

  expect(await screen.findByText('Code used')).toBeOnTheScreen();
});
