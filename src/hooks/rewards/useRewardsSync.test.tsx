import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { buildRewardsAccount } from '../../../test/factories/rewards';
import { buildUser } from '../../../test/factories/users';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { renderComponent } from '../../../test/renderScreen';
import { useGetMeQuery } from '../../api/generated/endpoints';
import { useRewardsSync } from './useRewardsSync';

function Balance() {
  const { data: user } = useGetMeQuery();
  useRewardsSync();
  return <Text>{user?.points}</Text>;
}

test('a refund made by the rewards query updates the balance without a socket message', async () => {
  const api = createFakeApi();
  let points = 50;
  api.on('GET /me', () => buildUser({ points }));
  api.on('GET /me/rewards', () => {
    points = 200;
    return buildRewardsAccount({ balance: points });
  });

  await renderComponent(<Balance />, { api, user: buildUser({ points }) });

  expect(await screen.findByText('200')).toBeOnTheScreen();
  expect(api.getRequests('GET /me')).toHaveLength(2);
});
