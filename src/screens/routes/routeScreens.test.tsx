import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { emitAppState } from '../../../test/emitAppState';
import { buildRecording, buildWalkFixes } from '../../../test/factories/routes';
import { USER_ID } from '../../../test/factories/users';
import { createFakePlatform, type FakePlatform } from '../../../test/fakes/createFakePlatform';
import { renderComponent, renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/userActions';
import { RecordingBar } from '../../components/routes/RecordingBar';
import { selectQueueItems } from '../../offline/queueSlice';
import { selectRecording } from '../../recording/recordingSlice';
import { readRecording, writeRecording } from '../../recording/recordingStorage';
import { useRouteRecorder } from '../../recording/useRouteRecorder';
import { RecordingStatusPill } from './RecordingStatusPill';

function TabWithRecorder() {
  useRouteRecorder();
  return (
    <>
      <RecordingStatusPill inactiveLabel={null} />
      <RecordingBar />
    </>
  );
}

/** Starts the app after it was killed 200 m into a walk, and resumes the walk. */
async function resumeInterruptedWalk() {
  const platform = createFakePlatform();
  platform.location.clearFix();
  await writeRecording(USER_ID, buildRecording('recording', 200));
  const { store } = await renderComponent(<TabWithRecorder />, { platform });
  await pressButton('Resume route');
  const getDistanceM = () => Math.round(selectRecording(store.getState())?.track.lengthM ?? 0);
  return { platform, getDistanceM };
}

async function emitWalk(platform: FakePlatform, startM: number, endM: number) {
  await act(async () => buildWalkFixes(startM, endM).forEach(platform.location.emitFix));
}

test('an interrupted walk resumes in a new segment', async () => {
  const { platform, getDistanceM } = await resumeInterruptedWalk();

  await emitWalk(platform, 1000, 1100);

  expect(getDistanceM()).toBe(300);
});

test('a stale cached fix does not start a segment', async () => {
  const { platform, getDistanceM } = await resumeInterruptedWalk();

  act(() =>
    platform.location.emitFix({ lat: 40.66, lng: -73.98, timestamp: Date.now() - 3_600_000 }),
  );
  await emitWalk(platform, 200, 300);

  expect(getDistanceM()).toBe(300);
});

test('recording continues once a revoked permission is granted again', async () => {
  const { platform, getDistanceM } = await resumeInterruptedWalk();
  await emitWalk(platform, 200, 300);

  for (const status of ['blocked', 'granted'] as const) {
    platform.permissions.setStatus('location', status);
    await act(async () => emitAppState('active'));
  }
  await emitWalk(platform, 400, 500);

  expect(platform.location.watchPositionInBackground).toHaveBeenCalledTimes(2);
  expect(getDistanceM()).toBe(500);
});

test.each([
  [8, 'Recording · GPS good'],
  [35, 'Recording · GPS fair'],
  [80, 'GPS too weak'],
])('an accuracy of %d m shows "%s"', async (accuracyM, expected) => {
  const { platform } = await resumeInterruptedWalk();

  act(() => platform.location.emitFix({ lat: 40.6727, lng: -73.9833, accuracyM }));

  expect(screen.getByText(expected, { includeHiddenElements: true })).toBeOnTheScreen();
});

test('starting a route carries over the bags already entered', async () => {
  await renderScreen('LogCleanup');
  await pressButton('More bags');
  await fireEventAsync.press(screen.getByRole('tab', { name: 'Route' }));
  await pressButton('Start route');
  await screen.unmountAsync();

  await renderScreen('RecordRoute');

  expect(screen.getByLabelText('1 bag')).toBeOnTheScreen();
});

test('a route starts when background location is declined', async () => {
  const platform = createFakePlatform();
  platform.permissions.setStatus('backgroundLocation', 'requestable');
  const { getCurrentRoute } = await renderScreen('LogCleanup', undefined, { platform });
  await fireEventAsync.press(screen.getByRole('tab', { name: 'Route' }));

  await pressButton('Start route');
  await pressButton('Not now');

  expect(getCurrentRoute().name).toBe('RecordRoute');
});

test('a walk under 100 m can be discarded but not finished', async () => {
  await writeRecording(USER_ID, buildRecording('paused', 80));
  const { getCurrentRoute } = await renderScreen('RecordRoute');

  await pressButton('Finish');
  await pressButton('Discard route');

  expect([getCurrentRoute().name, await readRecording(USER_ID)]).toEqual(['Tabs', null]);
});

test('a route cannot be saved without a photo', async () => {
  await writeRecording(USER_ID, buildRecording('finished', 300));

  await renderScreen('SaveRoute');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('saving moves the route to the queue, with a photo taken before a restart', async () => {
  const platform = createFakePlatform();
  platform.connectivity.setOnline(false);
  await writeRecording(USER_ID, buildRecording('finished', 300));
  await renderScreen('SaveRoute', undefined, { platform });
  await pressButton('Add photo');
  await pressButton('Take a photo');
  await screen.unmountAsync();

  const { store } = await renderScreen('SaveRoute', undefined, { platform });
  await pressButton('Save · +3 points');

  expect(selectQueueItems(store.getState())).toMatchObject([{ distanceM: 300, bags: 0 }]);
  expect(await readRecording(USER_ID)).toBeNull();
});
