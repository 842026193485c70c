import List from 'lucide-react-native/icons/list';
import { type ReactElement, useState } from 'react';

import type { WeekTotals } from '../../api/generated/endpoints';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { ChipRow } from '../../components/common/ChipRow';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import type { Option } from '../../components/common/option';
import { Row } from '../../components/common/Row';
import { Sheet } from '../../components/common/Sheet';
import { Stack } from '../../components/common/Stack';
import { formatAmounts } from '../../utils/formatAmount';
import { describeTrend, formatWeekAmount, formatWeekStart, type WeekMetric } from './weekLabels';
import { WeeklyBars } from './WeeklyBars';

const METRIC_OPTIONS: Option<WeekMetric>[] = [
  { value: 'bags', label: 'Bags' },
  { value: 'pounds', label: 'Pounds' },
];

interface WeeklyChartCardProps {
  /** Oldest first. */
  weeks: WeekTotals[];
  isLastWeekCurrent: boolean;
}

export function WeeklyChartCard({
  weeks,
  isLastWeekCurrent,
}: WeeklyChartCardProps): ReactElement | null {
  const [metric, setMetric] = useState<WeekMetric>('bags');
  const [selectedIndex, setSelectedIndex] = useState(weeks.length - 1);
  const [isListVisible, setIsListVisible] = useState(false);
  const selectedWeek = weeks[selectedIndex];
  const previousWeek = weeks[selectedIndex - 1];
  if (!selectedWeek) return null;

  const isCurrentWeek = isLastWeekCurrent && selectedIndex === weeks.length - 1;
  const amount = formatWeekAmount(selectedWeek, metric);

  return (
    <Card>
      <Stack gap="sm">
        <Row>
          <Stack grow gap="none">
            <AppText role="heading" variant="subheading">
              {isCurrentWeek ? `${amount} this week` : amount}
            </AppText>
            <AppText variant="caption" color="muted">
              {isCurrentWeek && previousWeek
                ? describeTrend(selectedWeek, previousWeek, metric)
                : `Week of ${formatWeekStart(selectedWeek)}`}
            </AppText>
          </Stack>
          <IconButton
            icon={List}
            aria-label="Show weeks as a list"
            onPress={() => setIsListVisible(true)}
          />
        </Row>
        <WeeklyBars
          weeks={weeks}
          metric={metric}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
        <ChipRow
          wrap
          aria-label="Chart"
          options={METRIC_OPTIONS}
          value={metric}
          onChange={setMetric}
        />
      </Stack>
      <Sheet visible={isListVisible} title="Week by week" onClose={() => setIsListVisible(false)}>
        <Stack gap="none">
          {[...weeks].reverse().map((week) => (
            <ListRow
              key={week.weekStart}
              title={formatWeekStart(week)}
              trailing={
                <AppText color="muted" maxFontSizeMultiplier={1.3}>
                  {formatAmounts(week) || 'Nothing collected'}
                </AppText>
              }
            />
          ))}
        </Stack>
      </Sheet>
    </Card>
  );
}
