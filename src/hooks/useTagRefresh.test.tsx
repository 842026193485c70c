import { act } from '@testing-library/react-native';

import { renderComponent } from '../../test/renderScreen';
import { pressButton } from '../../test/userActions';
import { generatedApi } from '../api/generated/endpoints';
import { Button } from '../components/common/Button';
import { useTagRefresh } from './useTagRefresh';

const REFRESHED_TAGS = ['campaigns'] as const;

function RefreshButton() {
  return <Button label="Refresh" onPress={useTagRefresh(REFRESHED_TAGS)} />;
}

test.each([
  [true, 'uninitialized'],
  [false, 'fulfilled'],
])("with isOnline %s, a refresh leaves a closed screen's query %s", async (isOnline, status) => {
  const { listCampaigns } = generatedApi.endpoints;
  const { platform, store } = await renderComponent(<RefreshButton />);
  await store.dispatch(listCampaigns.initiate(undefined, { subscribe: false }));
  act(() => platform.connectivity.setOnline(isOnline));

  await pressButton('Refresh');

  expect(listCampaigns.select()(store.getState()).status).toBe(status);
});
