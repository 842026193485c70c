import { act, waitFor } from '@testing-library/react-native';

import { CAMPAIGN_ID } from '../../test/factories/campaigns';
import { buildUser } from '../../test/factories/users';
import { renderComponent } from '../../test/renderScreen';
import type { LocationShare } from '../api/generated/endpoints';
import { usePresenceReporting } from './usePresenceReporting';

function Reporter({ isCleaning }: { isCleaning: boolean }) {
  usePresenceReporting(isCleaning);
  return null;
}

function renderReporter(locationShare: LocationShare, isCleaning: boolean) {
  return renderComponent(<Reporter isCleaning={isCleaning} />, {
    user: buildUser({ locationShare }),
  });
}

test('reports the position while cleaning at the nearby level', async () => {
  const { api } = await renderReporter('nearby', true);

  await waitFor(() =>
    expect(api.getRequests('PUT /me/presence').map(({ body }) => body)).toEqual([
      { campaignId: CAMPAIGN_ID, lat: 40.6727, lng: -73.9833 },
    ]),
  );
});

test.each([
  ['off', true],
  ['logging', true],
  ['nearby', false],
] as const)(
  'reads no position at the %s level when isCleaning is %s',
  async (level, isCleaning) => {
    const { platform } = await renderReporter(level, isCleaning);
    await act(async () => undefined);

    expect(platform.location.getCurrentFix).not.toHaveBeenCalled();
  },
);
