import { buildOutlinePath } from './outlineGeometry';

const TILE = { size: 40, padding: 10 };

test('an outline is centered, north up, with longitude scaled to its latitude', () => {
  const segment = [
    [0, 60],
    [0.002, 60],
    [0.002, 60.002],
  ];

  expect(buildOutlinePath([segment], TILE)).toBe('M15.0 30.0L25.0 30.0L25.0 10.0');
});

test('an outline without extent is a dot in the center', () => {
  const point = [-74, 40];

  expect(buildOutlinePath([[point, point]], TILE)).toBe('M20.0 20.0L20.0 20.0');
});
