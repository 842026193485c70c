import vectors from '../../test/fixtures/pointsVectors.json';
import { previewPoints } from './points';

// The preview does not know the day's total. The server's tests run the remaining vectors too.
const firstOfDayVectors = vectors.filter((vector) => vector.pointsEarnedToday === 0);

test.each(firstOfDayVectors)('$name', (vector) => {
  expect(previewPoints(vector)).toEqual({ points: vector.expectedPoints, cap: vector.expectedCap });
});
