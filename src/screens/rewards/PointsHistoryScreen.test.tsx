import { screen } from '@testing-library/react-native';

import { buildId } from '../../../test/factories/ids';
import { buildPage } from '../../../test/factories/pages';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/userActions';

function renderEntry(values: object) {
  const api = createFakeApi();
  const entry = { id: 1, createdAt: '2027-01-04T15:00:00Z', contribution: null, redemption: null };
  api.on('GET /me/points', buildPage([{ ...entry, ...values }]));
  return renderScreen('PointsHistory', undefined, { api });
}

test('a refund opens its redemption', async () => {
  const redemption = {
    id: buildId(1),
    offerTitle: 'A slice',
    partnerName: 'Deli',
    status: 'expired',
  };
  const { getCurrentRoute } = await renderEntry({ kind: 'refund', amount: 250, redemption });

  await pressButton(/Unused code refunded/);

  expect(getCurrentRoute()).toEqual({ name: 'Redemption', params: { redemptionId: buildId(1) } });
});

test('a deleted cleanup shows its deduction and has no link', async () => {
  const contribution = {
    id: buildId(1),
    kind: 'pin',
    status: 'deleted',
    bags: 3,
    pounds: 0,
    distanceM: null,
  };

  await renderEntry({ kind: 'correction', amount: -30, contribution });

  expect(await screen.findByText('−30')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Deleted/ })).toBeNull();
});
