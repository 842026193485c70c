import { buildRedemption } from '../../test/factories/rewards';
import { getRemainingSeconds } from './redemptions';

function getSecondsAfter(deviceTime: string, elapsedMs: number) {
  const receivedAt = Date.parse(deviceTime);
  const redemption = buildRedemption({ serverTime: '2027-01-13T15:05:00Z' });
  return getRemainingSeconds({ ...redemption, receivedAt }, receivedAt + elapsedMs);
}

test.each(['2027-01-13T15:05:00Z', '2027-01-13T18:00:00Z', '2019-01-01T00:00:00Z'])(
  'the countdown is the same on a device whose clock reads %s',
  (deviceTime) => {
    expect(getSecondsAfter(deviceTime, 60_000)).toBe(540);
  },
);

test('setting the clock back adds no time to the last response', () => {
  expect(getSecondsAfter('2027-01-13T15:05:00Z', -3_600_000)).toBe(600);
});

test('the countdown stops at zero', () => {
  expect(getSecondsAfter('2027-01-13T15:05:00Z', 3_600_000)).toBe(0);
});
