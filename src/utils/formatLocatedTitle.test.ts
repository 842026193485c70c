import { formatLocatedTitle } from './formatLocatedTitle';

test.each([
  ['5th Ave & 3rd St', 'Park Slope', '3 bags on 5th\u00a0Ave'],
  ['Prospect Park', 'Park Slope', '3 bags at Prospect Park'],
  [null, 'Park Slope', '3 bags in Park Slope'],
  [null, null, '3 bags'],
])('the label %s in %s gives the title "%s"', (locationLabel, neighborhoodName, expected) => {
  expect(formatLocatedTitle('3 bags', { locationLabel, neighborhoodName })).toBe(expected);
});
