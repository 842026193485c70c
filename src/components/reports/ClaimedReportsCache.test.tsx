import { act, waitFor } from '@testing-library/react-native';

import { buildPage } from '../../../test/factories/pages';
import { buildClaimedReport, REPORT_ID } from '../../../test/factories/reports';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { renderComponent } from '../../../test/renderScreen';
import { generatedApi } from '../../api/generated/endpoints';
import { ClaimedReportsCache } from './ClaimedReportsCache';

const selectReport = generatedApi.endpoints.getReport.select({ reportId: REPORT_ID });

test('a claimed report stays cached when it is invalidated without a connection', async () => {
  const api = createFakeApi();
  api.on('GET /me/claims', buildPage([buildClaimedReport()]));
  api.on('GET /reports/:id', buildClaimedReport());
  const { store } = await renderComponent(<ClaimedReportsCache />, { api });
  await waitFor(() => expect(selectReport(store.getState()).status).toBe('fulfilled'));
  api.onNetworkError('GET /reports/:id');

  await act(async () => store.dispatch(generatedApi.util.invalidateTags(['reports'])));

  await waitFor(() =>
    expect(selectReport(store.getState())).toMatchObject({
      status: 'rejected',
      data: { status: 'claimed' },
    }),
  );
});
