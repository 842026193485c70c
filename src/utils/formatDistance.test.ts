import { formatDistance } from './formatDistance';

test.each([
  [0, '0\u00a0ft'],
  [8, '25\u00a0ft'],
  [160, '525\u00a0ft'],
  [161, '0.1\u00a0mi'],
  [1000, '0.6\u00a0mi'],
  [20000, '12\u00a0mi'],
  [4000000, '2,485\u00a0mi'],
])('formatDistance formats %p m as %p', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});
