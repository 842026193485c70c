import List from 'lucide-react-native/icons/list';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { WeekTotals } from '../../api/generated/endpoints';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ChipRow } from '../../components/common/ChipRow';
import { ListRow } from '../../components/common/ListRow';
import type { Option } from '../../components/common/option';
import { Row } from '../../components/common/Row';
import { Sheet } from '../../components/common/Sheet';
import { Stack } from '../../components/common/Stack';
import { spacing } from '../../styles/tokens';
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
        <Row gap="xs" wrap>
          <Stack gap="none" style={styles.summary}>
            <AppText role="heading" variant="subheading">
              {isCurrentWeek ? `${amount} this week` : amount}
            </AppText>
            <AppText variant="caption" color="muted">
              {isCurrentWeek && previousWeek
                ? describeTrend(selectedWeek, previousWeek, metric)
                : `Week of ${formatWeekStart(selectedWeek)}`}
            </AppText>
          </Stack>
          <ChipRow
            wrap
            compact
            aria-label="Chart"
            options={METRIC_OPTIONS}
            value={metric}
            onChange={setMetric}
          />
        </Row>
        <WeeklyBars
          weeks={weeks}
          metric={metric}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
        <Button
          variant="text"
          size="small"
          icon={List}
          label="Show weeks as a list"
          onPress={() => setIsListVisible(true)}
          style={styles.listButton}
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
        <Button variant="neutral" label="Done" onPress={() => setIsListVisible(false)} />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexBasis: '55%' },
  listButton: { marginVertical: -spacing.sm },
});
