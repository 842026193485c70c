import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { WeekTotals } from '../../api/generated/endpoints';
import { formatPounds } from '../../utils/formatAmount';
import { formatCount, formatNumber } from '../../utils/formatNumber';

export type WeekMetric = 'bags' | 'pounds';

export function formatWeekStart(week: WeekTotals): string {
  return format(parseISO(week.weekStart), 'MMM d');
}

export function formatWeekAmount(week: WeekTotals, metric: WeekMetric): string {
  return metric === 'bags' ? formatCount(week.bags, 'bag') : formatPounds(week.pounds);
}

/** `currentWeek` is incomplete, so a lower amount is not reported as a decrease. */
export function describeTrend(
  currentWeek: WeekTotals,
  previousWeek: WeekTotals,
  metric: WeekMetric,
): string {
  const previousAmount = previousWeek[metric];
  const percent =
    previousAmount > 0 ? Math.round((currentWeek[metric] / previousAmount - 1) * 100) : 0;
  return percent > 0
    ? `Up ${formatNumber(percent)}% on last week`
    : `${formatWeekAmount(previousWeek, metric)} last week`;
}
