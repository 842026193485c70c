import { formatTimeLeft } from './reportText';

test.each([
  ['2027-01-03T00:00:20Z', '48 h left'],
  ['2027-01-02T23:12:00Z', '47 h 12 min left'],
  ['2027-01-01T00:00:01Z', '1 min left'],
  ['2027-01-01T00:00:00Z', "Time's up"],
])('a claim until %s shows "%s"', (expiresAt, expected) => {
  expect(formatTimeLeft(expiresAt, Date.parse('2027-01-01T00:00:00Z'))).toBe(expected);
});
