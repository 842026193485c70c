import { buildContributionItem } from '../../test/factories/contributions';
import type { ContributionItem } from '../offline/queueItem';
import { estimatePointsToday, sumOtherPoints } from './dailyPoints';

const RESPONSE = {
  startsAt: '2027-01-02T00:00:00-05:00',
  endsAt: '2027-01-03T00:00:00-05:00',
  pointsByContributionId: { awarded: 900 },
};
const NOW = Date.parse('2027-01-02T23:50:00-05:00');

function buildItem(overrides: Partial<ContributionItem>): ContributionItem {
  return buildContributionItem({ bags: 6, savedAt: '2027-01-02T15:00:00Z', ...overrides });
}

test('queued cleanups use the rest of the cap in order', () => {
  const items = ['first', 'second', 'third'].map((id) => buildItem({ id }));

  expect(estimatePointsToday(RESPONSE, items, NOW)).toEqual({
    awarded: 900,
    first: 60,
    second: 40,
    third: 0,
  });
});

test.each([
  ['was refused', { refusalCode: 'outside_region' }],
  ['was saved yesterday', { savedAt: '2027-01-01T23:59:00-05:00' }],
  ['is already awarded', { id: 'awarded' }],
])('a queued cleanup that %s adds no points', (_name, overrides) => {
  expect(estimatePointsToday(RESPONSE, [buildItem(overrides)], NOW)).toEqual({ awarded: 900 });
});

test('after midnight, only the cleanups queued since then count', () => {
  const items = [
    buildItem({ id: 'yesterday', savedAt: '2027-01-02T23:55:00-05:00' }),
    buildItem({ id: 'today', savedAt: '2027-01-03T00:05:00-05:00' }),
  ];

  expect(estimatePointsToday(RESPONSE, items, Date.parse('2027-01-03T00:10:00-05:00'))).toEqual({
    today: 60,
  });
});

test.each([
  ['a new cleanup', undefined, 500],
  ["one of today's cleanups", 'first', 200],
  ['a cleanup of an earlier day', 'earlier', 0],
])('sumOtherPoints for %s', (_name, contributionId, expectedPoints) => {
  expect(sumOtherPoints({ first: 300, second: 200 }, contributionId)).toBe(expectedPoints);
});
