import { getStoredPhotoSize } from './photoFormat';

test.each([
  [4032, 3024, 1600, 1200],
  [3024, 4032, 1200, 1600],
  [800, 600, 800, 600],
  [16000, 2, 1600, 1],
])('stores a %i x %i photo at %i x %i', (width, height, expectedWidth, expectedHeight) => {
  expect(getStoredPhotoSize({ width, height })).toEqual({
    width: expectedWidth,
    height: expectedHeight,
  });
});
