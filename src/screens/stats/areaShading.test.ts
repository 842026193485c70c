import { buildRankedArea } from '../../../test/factories/stats';
import { getShadeOpacity } from './areaShading';

test.each([
  { rank: null, bags: 0, maxBags: 100, expected: 0 },
  { rank: 1, bags: 0, maxBags: 0, expected: 0.24 },
  { rank: 2, bags: 25, maxBags: 100, expected: 0.6 },
  { rank: 1, bags: 100, maxBags: 100, expected: 0.96 },
])(
  'rank $rank with $bags of $maxBags bags has opacity $expected',
  ({ rank, bags, maxBags, expected }) => {
    expect(getShadeOpacity(buildRankedArea({ rank, bags }), maxBags)).toBeCloseTo(expected);
  },
);
