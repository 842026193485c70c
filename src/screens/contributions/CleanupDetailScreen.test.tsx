import { act, screen, waitFor } from '@testing-library/react-native';

import { buildCampaign } from '../../../test/factories/campaigns';
import {
  buildContribution,
  buildContributionItem,
  CONTRIBUTION_ID,
} from '../../../test/factories/contributions';
import { USER_ID } from '../../../test/factories/users';
import { acceptContributions } from '../../../test/fakes/acceptContributions';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/userActions';
import { readQueueItems, writeQueueItem } from '../../offline/queueStorage';

const PARAMS = { contributionId: CONTRIBUTION_ID };

async function renderSavedCleanup(overrides = {}, options = {}) {
  const api = createFakeApi();
  api.on('GET /contributions/:id', buildContribution(overrides));
  const result = await renderScreen('CleanupDetail', PARAMS, { api, ...options });
  await screen.findByRole('button', { name: 'Done' });
  return result;
}

async function renderQueuedCleanup(overrides = {}) {
  const platform = createFakePlatform();
  platform.connectivity.setOnline(false);
  await writeQueueItem(USER_ID, buildContributionItem(overrides));
  return renderScreen('CleanupDetail', PARAMS, { platform });
}

test('without a street name the neighborhood is in the title and not in the subtitle', async () => {
  await renderSavedCleanup({ locationLabel: null });

  expect(screen.getByText('Cleanup in Park Slope')).toBeOnTheScreen();
  expect(screen.getByText(/^You · .* · Brooklyn$/)).toBeOnTheScreen();
});

test('a pending cleanup has a badge and cannot be edited', async () => {
  await renderQueuedCleanup();

  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('a pending cleanup turns into the saved one on reconnection', async () => {
  const { api, platform } = await renderQueuedCleanup();
  acceptContributions(api);

  act(() => platform.connectivity.setOnline(true));

  expect(await screen.findByText(/Park Slope, Brooklyn$/)).toBeOnTheScreen();
  expect(screen.queryByText('Pending')).toBeNull();
});

test('a refused cleanup shows its reason and offers Edit', async () => {
  await renderQueuedCleanup({ refusalCode: 'outside_region' });

  expect(screen.getByText("Outside this campaign's area")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

test('a refused cleanup labels its points as conditional', async () => {
  await renderQueuedCleanup({ refusalCode: 'outside_region' });

  expect(screen.getByText('points if accepted')).toBeOnTheScreen();
});

test('the map of a cleanup outside the region zooms out to the city', async () => {
  await renderQueuedCleanup({ refusalCode: 'outside_region' });

  expect(screen.getByTestId('map-camera')).toHaveAccessibilityValue({ text: /,10\.5$/ });
});

test('discarding a refused cleanup removes it from the device', async () => {
  await renderQueuedCleanup({ refusalCode: 'outside_region' });

  await pressButton('Discard');
  await pressButton('Discard cleanup');

  expect(await readQueueItems(USER_ID)).toEqual([]);
});

test('a cleanup without an area says so', async () => {
  await renderSavedCleanup({ isAreaPending: true });

  expect(screen.getByText(/Area pending$/)).toBeOnTheScreen();
});

test('deleting sends the request after a confirmation and leaves the page', async () => {
  const { api, getCurrentRoute } = await renderSavedCleanup();
  api.on('DELETE /contributions/:id');

  await pressButton('Delete cleanup');
  await pressButton('Delete');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  expect(api.getRequests('DELETE /contributions/:id')).toHaveLength(1);
});

test("another user's cleanup is read-only", async () => {
  await renderSavedCleanup({ isMine: false });

  expect(screen.queryByRole('button', { name: /^(Edit|Delete cleanup)$/ })).toBeNull();
});

test('a cleanup of an ended campaign can be deleted but not edited', async () => {
  await renderSavedCleanup({}, { campaign: buildCampaign({ status: 'ended' }) });

  expect(screen.getByRole('button', { name: 'Delete cleanup' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('a cleanup that is deleted while it is open says so', async () => {
  const { api, emitLiveMessage } = await renderSavedCleanup();
  api.onError('GET /contributions/:id', 404, 'not_found');

  emitLiveMessage({ kind: 'contribution', id: CONTRIBUTION_ID });

  expect(await screen.findByText('This cleanup is no longer here')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const api = createFakeApi();
  api.onNetworkError('GET /contributions/:id');
  await renderScreen('CleanupDetail', PARAMS, { api });
  await screen.findByText("Couldn't load this cleanup");

  acceptContributions(api);
  await pressButton('Try again');

  expect(await screen.findByText('Cleanup on 5th Ave')).toBeOnTheScreen();
});
