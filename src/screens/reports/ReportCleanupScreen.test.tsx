import { screen, waitFor } from '@testing-library/react-native';

import { buildContribution } from '../../../test/factories/contributions';
import { buildId } from '../../../test/factories/ids';
import { buildClaimedReport, REPORT_ID } from '../../../test/factories/reports';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { enterText, pressButton } from '../../../test/userActions';

function renderForm() {
  const api = createFakeApi();
  api.on('GET /reports/:id', buildClaimedReport());
  return renderScreen('ReportCleanup', { reportId: REPORT_ID }, { api });
}

async function fillForm() {
  await enterText('Weight in pounds', '12.4');
  await pressButton('Add after photo');
  await pressButton('Take a photo');
}

test('Save is disabled without an after photo', async () => {
  await renderForm();

  await enterText('Weight in pounds', '12.4');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('the draft survives a restart', async () => {
  await renderForm();
  await fillForm();
  await screen.unmountAsync();

  await renderForm();

  expect(await screen.findByRole('button', { name: 'Save · +44 points' })).toBeEnabled();
});

test('a newer before photo is sent apart from the after photos', async () => {
  const { api, platform } = await renderForm();
  const urls = ['/media/before.jpg', '/media/after.jpg'];
  api.on('POST /media', () => ({ id: buildId(1), url: urls.shift(), thumbnailUrl: '' }));
  api.on('POST /reports/:id/cleanup', buildContribution());
  await fillForm();

  for (const name of ['Add a newer one', 'Take a photo', 'Save · +44 points'])
    await pressButton(name);

  await waitFor(() => expect(platform.photos.fileNames.size).toBe(0));
  expect(api.getRequests('POST /reports/:id/cleanup')).toMatchObject([
    {
      body: { pounds: 12.4, beforePhotoUrl: '/media/before.jpg', photoUrls: ['/media/after.jpg'] },
    },
  ]);
});

test('the form keeps its input without the bonus when the report is removed', async () => {
  const { api, emitLiveMessage } = await renderForm();
  await fillForm();
  api.onError('GET /reports/:id', 404, 'not_found');

  emitLiveMessage({ kind: 'report', id: REPORT_ID });

  expect(await screen.findByRole('button', { name: 'Save · +24 points' })).toBeEnabled();
});
