import { act, screen } from '@testing-library/react-native';

import type { EnvironmentOptions } from '../../../test/environment';
import { buildCampaign } from '../../../test/factories/campaigns';
import { buildContribution, buildContributionItem } from '../../../test/factories/contributions';
import {
  buildClaimedReport,
  buildReport,
  buildReportItem,
  REPORT_ID,
} from '../../../test/factories/reports';
import { USER_ID } from '../../../test/factories/users';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/userActions';
import type { ReportRead } from '../../api/generated/endpoints';
import { writeQueueItem } from '../../offline/queueStorage';

async function renderReport(report: ReportRead, options?: EnvironmentOptions) {
  const api = createFakeApi();
  api.on('GET /reports/:id', report);
  const result = await renderScreen('ReportDetail', { reportId: REPORT_ID }, { api, ...options });
  await screen.findByText(/^Medium pile/);
  return result;
}

test('claiming shows the countdown and offers Submit cleanup', async () => {
  const { api } = await renderReport(buildReport());
  api.on('POST /reports/:id/claim', buildClaimedReport());
  api.on('GET /reports/:id', buildClaimedReport());

  await pressButton('Claim');

  expect(await screen.findByText('48 h left')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit cleanup' })).toBeEnabled();
});

test('a refused claim shows the reason', async () => {
  const { api } = await renderReport(buildReport());
  api.onError('POST /reports/:id/claim', 409, 'claim_limit_reached');

  await pressButton('Claim');

  expect(await screen.findByText(/^You can hold 5 claims/)).toBeOnTheScreen();
});

test('a live claim by another user disables Claim', async () => {
  const { api, emitLiveMessage } = await renderReport(buildReport());
  api.on('GET /reports/:id', buildClaimedReport({ isClaimedByMe: false }));

  emitLiveMessage({ kind: 'report', id: REPORT_ID });

  expect(await screen.findByRole('button', { name: 'Claim', disabled: true })).toBeOnTheScreen();
});

test('Claim is disabled while offline', async () => {
  const { platform } = await renderReport(buildReport());

  await act(async () => platform.connectivity.setOnline(false));

  expect(screen.getByRole('button', { name: 'Claim' })).toBeDisabled();
});

test('Claim is disabled in an ended campaign', async () => {
  await renderReport(buildReport(), { campaign: buildCampaign({ status: 'ended' }) });

  expect(screen.getByRole('button', { name: 'Claim' })).toBeDisabled();
});

test('a pending report cannot be claimed', async () => {
  const platform = createFakePlatform();
  platform.connectivity.setOnline(false);
  await writeQueueItem(USER_ID, buildReportItem());

  await renderReport(buildReport(), { platform });

  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Claim' })).toBeDisabled();
});

test('a cleanup in the queue replaces Submit cleanup and Release', async () => {
  const item = buildContributionItem({ reportId: REPORT_ID, refusalCode: 'photo_missing' });
  await writeQueueItem(USER_ID, item);

  await renderReport(buildClaimedReport());

  expect(screen.getByRole('button', { name: 'View cleanup' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Submit|Release)/ })).toBeNull();
});

test("a cleaned report shows the claimer's before photo beside the after photo", async () => {
  const { platform } = await renderReport(
    buildReport({
      status: 'cleaned',
      cleanedAt: '2027-01-03T15:00:00Z',
      cleanup: buildContribution(),
      beforePhotoUrl: '/media/before.jpg',
      afterPhotoUrl: '/media/after.jpg',
    }),
  );

  expect(
    screen
      .getAllByTestId('photo-image', { includeHiddenElements: true })
      .map(({ props }) => props.source.uri),
  ).toEqual([`${platform.apiUrl}/media/before.jpg`, `${platform.apiUrl}/media/after.jpg`]);
});

test('an expired report can be reported again at its position', async () => {
  const { getCurrentRoute } = await renderReport(buildReport({ status: 'expired' }));

  await pressButton('Report it again');

  expect(getCurrentRoute()).toEqual({
    name: 'ReportTrash',
    params: { position: { lat: 40.6727, lng: -73.9833 } },
  });
});

test('a report that is removed while open disappears', async () => {
  const { api, emitLiveMessage } = await renderReport(buildReport());
  api.onError('GET /reports/:id', 404, 'not_found');

  emitLiveMessage({ kind: 'report', id: REPORT_ID });

  expect(await screen.findByText('This report is no longer here')).toBeOnTheScreen();
});
