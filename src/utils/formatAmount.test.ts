import { formatAmounts, joinDetails } from './formatAmount';

test.each([
  [{ bags: 3, pounds: 12.4 }, '3 bags · 12.4\u00a0lb'],
  [{ bags: 1, pounds: null }, '1 bag'],
  [{ bags: 0, pounds: 12 }, '12\u00a0lb'],
  [{ bags: 1, distanceM: 1290 }, '0.8\u00a0mi walk · 1 bag'],
])('formatAmounts formats %j as %p', (amounts, expected) => {
  expect(formatAmounts(amounts)).toBe(expected);
});

test('joinDetails omits empty details', () => {
  expect(joinDetails(['You', null, '', false, 'Park Slope'])).toBe('You · Park Slope');
});
