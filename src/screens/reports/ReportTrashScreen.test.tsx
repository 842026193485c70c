import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { CAMPAIGN_ID } from '../../../test/factories/campaigns';
import { buildPage } from '../../../test/factories/pages';
import { buildReport, buildReportItem, REPORT_ID } from '../../../test/factories/reports';
import { buildUser, USER_ID } from '../../../test/factories/users';
import { acceptContributions } from '../../../test/fakes/acceptContributions';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/userActions';
import { selectQueueItems } from '../../offline/queueSlice';
import { writeQueueItem } from '../../offline/queueStorage';

function chooseLargeSize() {
  return fireEventAsync.press(screen.getByRole('radio', { name: /^Large/ }));
}

async function renderNearReport() {
  const api = createFakeApi();
  api.on('GET /reports', buildPage([buildReport({ lat: 40.67296 })]));
  const user = buildUser({ activeCampaignId: CAMPAIGN_ID, locationShare: 'off' });
  const result = await renderScreen('ReportTrash', undefined, { api, user });
  await screen.findByText('Already reported here');
  return result;
}

test('a report cannot be sent without a photo', async () => {
  await renderScreen('ReportTrash');

  await chooseLargeSize();

  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

test('a draft that survived a restart is sent with its original position', async () => {
  const { api, platform } = await renderScreen('ReportTrash');
  acceptContributions(api);
  api.on('POST /reports', buildReport());
  await chooseLargeSize();
  await pressButton('Add photo');
  await pressButton('Take a photo');
  await screen.unmountAsync();
  platform.location.emitFix({ lat: 40.68, lng: -73.97 });

  await renderScreen('ReportTrash', undefined, { api, platform });
  await pressButton('Send report');

  await waitFor(() => expect(platform.photos.fileNames.size).toBe(0));
  expect(api.getRequests('POST /reports')).toMatchObject([
    { body: { lat: 40.6727, lng: -73.9833, size: 'large', photoUrl: '/media/photo.jpg' } },
  ]);
});

test('correcting a refused report replaces it in the queue', async () => {
  const platform = createFakePlatform();
  platform.connectivity.setOnline(false);
  await writeQueueItem(USER_ID, buildReportItem({ refusalCode: 'outside_region' }));
  const { store } = await renderScreen('ReportTrash', { reportId: REPORT_ID }, { platform });

  await chooseLargeSize();
  await pressButton('Send report');

  expect(selectQueueItems(store.getState())).toMatchObject([{ size: 'large', refusalCode: null }]);
});

test('a nearby report is no longer pointed out at 35 m', async () => {
  const { platform } = await renderNearReport();

  await act(async () => platform.location.emitFix({ lat: 40.672645, lng: -73.9833 }));

  expect(screen.queryByText('Already reported here')).toBeNull();
});

test('with sharing off, the nearby check sends only a grid cell and loads no photo', async () => {
  const { api } = await renderNearReport();

  expect(api.getRequests('GET /reports').map(({ query }) => query)).toEqual([
    { campaignId: CAMPAIGN_ID, west: -73.9885, south: 40.669, east: -73.974, north: 40.681 },
  ]);
  expect(screen.queryByTestId('photo-image', { includeHiddenElements: true })).toBeNull();
});
