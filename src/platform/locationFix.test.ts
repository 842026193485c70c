import { createFakeLocation } from '../../test/fakes/createFakeLocation';
import { waitForFix } from './locationFix';

function startWaiting() {
  const location = createFakeLocation();
  location.clearFix();
  return { location, result: waitForFix(location.watchPosition, 10_000) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('skips a stale fix', async () => {
  const { location, result } = startWaiting();

  location.emitFix({ lat: 1, lng: 1, timestamp: Date.now() - 61_000 });
  location.emitFix({ lat: 2, lng: 2 });

  await expect(result).resolves.toMatchObject({ lat: 2 });
});

test('prefers a precise fix that follows an approximate one', async () => {
  const { location, result } = startWaiting();

  location.emitFix({ lat: 1, lng: 1, accuracyM: 900 });
  location.emitFix({ lat: 2, lng: 2, accuracyM: 12 });

  await expect(result).resolves.toMatchObject({ accuracyM: 12 });
});

test('resolves with an approximate fix when no precise one follows', async () => {
  const { location, result } = startWaiting();

  location.emitFix({ lat: 1, lng: 1, accuracyM: 900 });
  jest.advanceTimersByTime(3000);

  await expect(result).resolves.toMatchObject({ accuracyM: 900 });
});

test('keeps waiting after a transient error', async () => {
  const { location, result } = startWaiting();

  location.emitError('unavailable');
  location.emitFix({ lat: 2, lng: 2 });

  await expect(result).resolves.toMatchObject({ lat: 2 });
});

test('rejects at once when the permission is denied', async () => {
  const { location, result } = startWaiting();

  location.emitError('permission_denied');

  await expect(result).rejects.toMatchObject({ code: 'permission_denied' });
});

test('stops the watch on timeout', async () => {
  const { location, result } = startWaiting();

  jest.advanceTimersByTime(10_000);

  await expect(result).rejects.toMatchObject({ code: 'timeout' });
  expect(location.countWatchers()).toBe(0);
});
