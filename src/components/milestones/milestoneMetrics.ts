import Sparkles from 'lucide-react-native/icons/sparkles';
import Weight from 'lucide-react-native/icons/weight';

import type { MilestoneMetric } from '../../api/generated/endpoints';
import type { Tone } from '../../styles/theme';
import { formatPounds } from '../../utils/formatAmount';
import { formatCount } from '../../utils/formatNumber';
import type { IconComponent } from '../common/Icon';
import { TrashBagIcon } from '../common/TrashBagIcon';

export const MILESTONE_METRICS: Record<
  MilestoneMetric,
  { title: string; icon: IconComponent; tone: Tone }
> = {
  bags: { title: 'Bags filled', icon: TrashBagIcon, tone: 'contribution' },
  pounds: { title: 'Pounds collected', icon: Weight, tone: 'event' },
  points: { title: 'Points earned', icon: Sparkles, tone: 'points' },
};

export function formatMetricAmount(metric: MilestoneMetric, amount: number): string {
  if (metric === 'pounds') return formatPounds(amount);
  return formatCount(amount, metric === 'bags' ? 'bag' : 'point');
}
