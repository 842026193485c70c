import { buildMarker } from '../../../test/factories/activity';
import { buildId } from '../../../test/factories/ids';
import { formatClusterCount } from './activityOverlays';
import { buildActivityPins, findGrownMarkers, getPinImage } from './mapPins';

const ALL_KINDS = { includeCleanups: true, includeReports: true, includeEvents: true };
const NEIGHBORS = [
  buildMarker({ cell: '1_1' }),
  buildMarker({ cell: '1_2', lng: -73.9831, itemId: buildId(2) }),
];

test('merges markers that would overlap into a cluster of their cells', () => {
  expect(buildActivityPins(NEIGHBORS, ALL_KINDS, 15)).toMatchObject([
    { kind: 'cluster', cleanupCount: 2, cells: ['1_1', '1_2'] },
  ]);
});

test('keeps the same markers apart at a higher zoom', () => {
  expect(buildActivityPins(NEIGHBORS, ALL_KINDS, 17)).toMatchObject([
    { kind: 'cleanup' },
    { kind: 'cleanup' },
  ]);
});

test('drops a marker whose only kind is filtered out', () => {
  expect(buildActivityPins([buildMarker()], { ...ALL_KINDS, includeCleanups: false }, 17)).toEqual(
    [],
  );
});

test.each([
  [{ cleanupCount: 1 }, 'cleanup'],
  [{ reportCount: 1 }, 'report'],
  [{ reportCount: 1, claimedReportCount: 1 }, 'claimedReport'],
  [{ reportCount: 2, claimedReportCount: 1, itemId: null }, 'report'],
  [{ eventCount: 4, itemId: null }, 'event'],
  [{ cleanupCount: 1, eventCount: 1, itemId: null }, null],
])('a marker with %j has the image %s', (counts, expected) => {
  const pins = buildActivityPins([buildMarker({ cleanupCount: 0, ...counts })], ALL_KINDS, 17);

  expect(pins.map(getPinImage)).toEqual([expected]);
});

test('finds new and grown markers but not unchanged ones', () => {
  const current = [
    buildMarker({ cell: '1_1', lat: 1 }),
    buildMarker({ cell: '1_2', lat: 2, cleanupCount: 2 }),
    buildMarker({ cell: '1_3', lat: 3 }),
  ];

  expect(findGrownMarkers(NEIGHBORS, current).map(({ lat }) => lat)).toEqual([2, 3]);
});

test.each([
  [999, '999'],
  [1290, '1.2k'],
  [999_999, '999k'],
  [1_234_567, '1.2M'],
])('labels a cluster of %d as %s', (count, expected) => {
  expect(formatClusterCount(count)).toBe(expected);
});
