import { describeStanding, formatGroupRank } from './rankLabels';

test.each([
  [{ rank: null, gap: null }, 'One cleanup earns a rank'],
  [{ rank: 1, gap: null }, 'In the lead'],
  [{ rank: 1205, gap: { rank: 1200, points: 1 } }, '1 point from #1,200'],
])('describeStanding formats %j as %p', (standing, expected) => {
  expect(describeStanding({ ...standing, points: 0 })).toBe(expected);
});

test.each([
  [4, 'Brooklyn', '#4 in Brooklyn this week'],
  [12, null, '#12 of all time'],
  [null, null, 'Not ranked yet'],
])('formatGroupRank formats rank %p in %p as %p', (rank, boroughName, expected) => {
  const standing = { rank, points: 0, gap: null };

  expect(formatGroupRank({ standing, period: 'week', boroughId: null, boroughName })).toBe(
    expected,
  );
});
