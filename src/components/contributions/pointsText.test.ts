import { buildContribution } from '../../../test/factories/contributions';
import { buildPointsToast } from './pointsText';

test.each([
  ['bags', {}, '+30 points', 'Park Slope is 3 bags cleaner'],
  [
    'no points',
    { bags: 0, pounds: 0.4, points: 0 },
    'Cleanup saved',
    'Park Slope is 0.4\u00a0lb lighter',
  ],
  [
    'the cap per cleanup',
    { points: 300, pointsCap: 'contribution' },
    '+300 points',
    'One cleanup earns up to 300 points. Every bag and pound still counts.',
  ],
  [
    'the daily cap',
    { points: 100, pointsCap: 'daily' },
    '+100 points',
    'You reached the daily limit of 1,000 points. Every bag and pound still counts.',
  ],
] as const)('the toast describes %s', (_name, overrides, title, message) => {
  expect(buildPointsToast(buildContribution(overrides))).toMatchObject({ title, message });
});
