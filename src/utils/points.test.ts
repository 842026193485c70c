import vectors from '../../test/fixtures/pointsVectors.json';
import { previewPoints } from './points';

test.each(vectors)('$name', (vector) => {
  expect(previewPoints(vector)).toEqual({ points: vector.expectedPoints, cap: vector.expectedCap });
});
