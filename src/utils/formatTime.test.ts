import { formatRelativeTime, formatTimer } from './formatTime';

const NOW = new Date('2027-01-20T12:00:00');

test.each([
  ['2027-01-20T12:05:00', 'Just now'],
  ['2027-01-20T11:59:30', 'Just now'],
  ['2027-01-20T11:55:00', '5 min ago'],
  ['2027-01-20T11:00:00', '1 hour ago'],
  ['2027-01-19T13:00:00', '23 hours ago'],
  ['2027-01-19T08:00:00', 'Yesterday'],
  ['2027-01-18T23:00:00', '2 days ago'],
  ['2027-01-04T12:00:00', 'Jan 4'],
  ['2026-12-31T12:00:00', 'Dec 31, 2026'],
])('formatRelativeTime formats %s as %p', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, NOW)).toBe(expected);
});

test.each([
  [-3, '0:00'],
  [5.9, '0:05'],
  [1122, '18:42'],
  [3723, '1:02:03'],
])('formatTimer formats %p s as %p', (seconds, expected) => {
  expect(formatTimer(seconds)).toBe(expected);
});
