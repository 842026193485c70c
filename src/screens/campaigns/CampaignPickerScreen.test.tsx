import { screen } from '@testing-library/react-native';

import { buildCampaign } from '../../../test/factories/campaigns';
import { buildId } from '../../../test/factories/ids';
import { buildPage } from '../../../test/factories/pages';
import { buildUser } from '../../../test/factories/users';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { renderScreen } from '../../../test/renderScreen';
import { enterText, pressButton } from '../../../test/userActions';

const BOSTON = buildCampaign({
  id: buildId(1),
  name: 'Clean Boston',
  region: { west: -71.2, south: 42.2, east: -70.9, north: 42.4 },
});

function renderPicker(options = {}, campaigns = [buildCampaign(), BOSTON]) {
  const api = createFakeApi();
  api.on('GET /campaigns', buildPage(campaigns));
  return renderScreen('CampaignPicker', undefined, { api, ...options });
}

async function findCampaignNames() {
  return (await screen.findAllByText(/^Clean /)).map((element) => element.props.children);
}

test('campaigns are sorted by distance', async () => {
  await renderPicker();
  await screen.findByText('In your area');

  expect(await findCampaignNames()).toEqual(['Clean NYC', 'Clean Boston']);
});

test('campaigns are sorted by name without location', async () => {
  const platform = createFakePlatform();
  platform.permissions.setStatus('location', 'blocked');

  await renderPicker({ platform });

  expect(await findCampaignNames()).toEqual(['Clean Boston', 'Clean NYC']);
});

test('a new account cannot join without a name', async () => {
  const { api } = await renderPicker({ user: buildUser({ displayName: null }) });

  await enterText('Your name', '   ');
  await pressButton('Join Clean Boston');

  expect(await screen.findByText('Choose a name for your neighbors to see.')).toBeOnTheScreen();
  expect(api.getRequests('POST /campaigns/:id/join')).toEqual([]);
});

test('a campaign that ended since the list loaded is refused with the cause', async () => {
  const { api } = await renderPicker();
  api.onError('POST /campaigns/:id/join', 409, 'campaign_ended');

  await pressButton('Join Clean Boston');

  expect(await screen.findByText('This campaign has ended.')).toBeOnTheScreen();
});

test("the user's ended campaign is listed as ended", async () => {
  await renderPicker({ campaign: buildCampaign({ status: 'ended' }) }, [BOSTON]);

  expect(await findCampaignNames()).toEqual(['Clean Boston', 'Clean NYC']);
  expect(screen.getByText('Ended')).toBeOnTheScreen();
});

test('an empty list says that no campaign is running', async () => {
  await renderPicker({}, []);

  expect(await screen.findByText('No campaigns are running')).toBeOnTheScreen();
});
