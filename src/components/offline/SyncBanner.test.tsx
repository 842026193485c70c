import { screen } from '@testing-library/react-native';

import { buildContributionItem } from '../../../test/factories/contributions';
import { buildId } from '../../../test/factories/ids';
import { USER_ID } from '../../../test/factories/users';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { renderComponent } from '../../../test/renderScreen';
import { writeQueueItem } from '../../offline/queueStorage';
import { SyncBanner } from './SyncBanner';

async function renderBanner(isOnline: boolean, refusalCodes: (string | null)[]) {
  const api = createFakeApi();
  api.onNetworkError('POST /contributions');
  const platform = createFakePlatform();
  platform.connectivity.setOnline(isOnline);
  for (const [index, refusalCode] of refusalCodes.entries()) {
    await writeQueueItem(USER_ID, buildContributionItem({ id: buildId(index), refusalCode }));
  }
  return renderComponent(<SyncBanner />, { api, platform });
}

test.each([
  ["You're offline. You can still log cleanups.", false, []],
  ["You're offline. 2 cleanups will send later.", false, [null, null, 'outside_region']],
  ['Sending 1 cleanup…', true, [null]],
  ['1 cleanup needs a fix.', true, [null, 'outside_region']],
])('the banner says "%s"', async (expected, isOnline, refusalCodes) => {
  await renderBanner(isOnline, refusalCodes);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('the banner is absent when online with an empty queue', async () => {
  await renderBanner(true, []);

  expect(screen.queryByText(/./)).toBeNull();
});
