import { snapViewport } from './snapViewport';

function buildViewport(lat: number, lng: number, zoom: number, halfSpan = 0.0005) {
  return {
    center: { lat, lng },
    zoom,
    bounds: {
      west: lng - halfSpan,
      south: lat - halfSpan,
      east: lng + halfSpan,
      north: lat + halfSpan,
    },
  };
}

test('expands a street-level viewport to a grid cell of more than 1 km', () => {
  expect(snapViewport(buildViewport(40.6727, -73.9833, 18.4))).toEqual({
    west: -73.9875,
    south: 40.67,
    east: -73.975,
    north: 40.68,
    zoom: 18,
  });
});

test('widens the longitude step where a degree is shorter', () => {
  expect(snapViewport(buildViewport(59.335, 18.07, 18))).toMatchObject({
    west: 18.06,
    east: 18.08,
  });
});

test('uses a coarser grid at low zoom', () => {
  expect(snapViewport(buildViewport(40.6727, -73.9833, 10))).toMatchObject({
    south: 40.64,
    north: 40.72,
  });
});

test('keeps the bounds within valid longitudes', () => {
  expect(snapViewport(buildViewport(0, 179.9, 9, 0.5)).east).toBe(180);
});
