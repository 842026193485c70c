import { formatDistance } from './formatDistance';

test.each([
  [0, '0 ft'],
  [8, '25 ft'],
  [160, '525 ft'],
  [161, '0.1 mi'],
  [1000, '0.6 mi'],
  [20000, '12 mi'],
  [4000000, '2,485 mi'],
])('formatDistance formats %p m as %p', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});
