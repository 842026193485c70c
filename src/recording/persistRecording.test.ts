import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTestStore } from '../../test/environment';
import { CAMPAIGN_ID } from '../../test/factories/campaigns';
import { buildId } from '../../test/factories/ids';
import { buildWalkFixes, RECORDING_ID } from '../../test/factories/routes';
import { buildUser, USER_ID } from '../../test/factories/users';
import {
  fixReceived,
  recordingCleared,
  recordingStarted,
  recordingStatusChanged,
  selectRecording,
} from './recordingSlice';
import { readRecording } from './recordingStorage';

/** Records a walk at 1 m/s, on a device clock that starts at 0. */
async function recordWalk(distanceM: number) {
  const { store } = await createTestStore();
  store.dispatch(recordingStarted({ id: RECORDING_ID, campaignId: CAMPAIGN_ID, now: 0 }));
  buildWalkFixes(0, distanceM).forEach((fix, index) =>
    store.dispatch(fixReceived({ fix, now: index * 20_000 })),
  );
  return store;
}

test('a walk of several chunks is restored whole, as interrupted', async () => {
  await recordWalk(5000);

  const { store } = await createTestStore();

  expect(selectRecording(store.getState())).toMatchObject({
    header: { status: 'interrupted', elapsedMs: 5_000_000 },
    track: { lengthM: expect.closeTo(5000, 0) },
  });
});

test('the size of a write does not grow with the walk', async () => {
  await recordWalk(20_000);

  const writes = jest.mocked(AsyncStorage.multiSet).mock.calls;

  expect(writes.length).toBeGreaterThan(1000);
  expect(Math.max(...writes.map(([entries]) => entries.join().length))).toBeLessThan(10_000);
});

test('paused time is not counted', async () => {
  const store = await recordWalk(0);

  store.dispatch(recordingStatusChanged({ status: 'paused', now: 10_000 }));
  store.dispatch(recordingStatusChanged({ status: 'recording', now: 500_000 }));
  store.dispatch(recordingStatusChanged({ status: 'finished', now: 505_000 }));

  expect((await readRecording(USER_ID))?.header.elapsedMs).toBe(15_000);
});

test('clearing a recording leaves no position on the device', async () => {
  const store = await recordWalk(5000);

  store.dispatch(recordingCleared());

  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('recording'))).toEqual([]);
});

test('another account does not receive the recording', async () => {
  await recordWalk(200);

  const { store } = await createTestStore({ user: buildUser({ id: buildId(2) }) });

  expect(selectRecording(store.getState())).toBeNull();
});

// Devices hold text like this. Never edit it: a new format needs a migration and a new case.
test('a version 1 recording opens whole', async () => {
  await AsyncStorage.multiSet([
    [
      'account/ada/recording/header',
      '{"version":1,"data":{"id":"r","campaignId":"c","status":"paused","elapsedMs":90000,"updatedAt":5}}',
    ],
    [
      'account/ada/recording/r/0',
      '{"version":1,"data":[{"lat":40,"lng":-74,"t":0,"startsSegment":true},' +
        '{"lat":40.001,"lng":-74,"t":90000,"startsSegment":false}]}',
    ],
  ]);

  expect(await readRecording('ada')).toMatchObject({
    header: { id: 'r', campaignId: 'c', status: 'paused', elapsedMs: 90_000 },
    track: { lengthM: expect.closeTo(111.2, 1) },
  });
});
