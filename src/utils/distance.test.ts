import { getDistanceMeters } from './distance';

test('getDistanceMeters returns 0 for identical points', () => {
  expect(getDistanceMeters({ lat: 40.67, lng: -73.98 }, { lat: 40.67, lng: -73.98 })).toBe(0);
});

test('getDistanceMeters measures one degree of latitude', () => {
  expect(getDistanceMeters({ lat: 40, lng: -74 }, { lat: 41, lng: -74 })).toBeCloseTo(111195, 0);
});

test('getDistanceMeters halves a longitude difference at latitude 60', () => {
  expect(getDistanceMeters({ lat: 60, lng: 0 }, { lat: 60, lng: 0.01 })).toBeCloseTo(556, 0);
});
