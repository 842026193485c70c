import vectors from '../../test/fixtures/routeVectors.json';
import type { RouteFix } from './routeFilter';
import { addFix, EMPTY_TRACK, endSegment, listSegments, type Track } from './track';

function recordSegments(segments: RouteFix[][]): Track {
  return segments.reduce((track, fixes) => endSegment(fixes.reduce(addFix, track)), EMPTY_TRACK);
}

test.each(vectors)('$name', ({ segments, expectedDistanceM, expectedFixCounts }) => {
  const track = recordSegments(segments);

  expect(Math.round(track.lengthM)).toBe(expectedDistanceM);
  expect(listSegments(track.chunks).map((segment) => segment.length)).toEqual(expectedFixCounts);
});

test('a track stops at 20,000 points, which fit in 2 MB of JSON', () => {
  const fixes = Array.from({ length: 20_050 }, (_, index) => ({
    lat: 40.672712345678 + (index % 2) * 0.0002,
    lng: -73.983312345678,
    t: 1_800_000_000_000 + index * 20_000,
    accuracyM: 8,
  }));

  const segments = listSegments(recordSegments([fixes]).chunks);

  expect(segments.flat()).toHaveLength(20_000);
  expect(JSON.stringify(segments).length).toBeLessThan(1_500_000);
});
