import { formatCompactNumber, formatCount, formatNumber } from './formatNumber';

test.each([
  [0, '0'],
  [12.4, '12.4'],
  [0.1 + 0.2, '0.3'],
  [-30, '-30'],
  [1234567, '1,234,567'],
])('formatNumber formats %p as %p', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});

test.each([
  [12.4, '12.4'],
  [3480.6, '3,480'],
  [9999.9, '9,999'],
  [10000, '10k'],
  [13190, '13.1k'],
  [999999, '999k'],
  [1234567, '1.2M'],
  [-13100, '-13.1k'],
])('formatCompactNumber formats %p as %p', (value, expected) => {
  expect(formatCompactNumber(value)).toBe(expected);
});

test.each([
  [0, '0 bags'],
  [1, '1 bag'],
  [1200, '1,200 bags'],
])('formatCount formats %p as %p', (count, expected) => {
  expect(formatCount(count, 'bag')).toBe(expected);
});

test('formatCount uses an irregular plural', () => {
  expect(formatCount(2, 'person', 'people')).toBe('2 people');
});
