import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import type { WeekTotals } from '../../api/generated/endpoints';
import { AppPressable } from '../../components/common/AppPressable';
import { AppText } from '../../components/common/AppText';
import { Row } from '../../components/common/Row';
import { Stack } from '../../components/common/Stack';
import { useTheme } from '../../context/ThemeContext';
import { formatCompactNumber } from '../../utils/formatNumber';
import { formatWeekAmount, formatWeekStart, type WeekMetric } from './weekLabels';

const MAX_BAR_HEIGHT = 112;
const MIN_BAR_HEIGHT = 3;
const BAR_RADIUS = 6;
const VALUE_LABEL_HEIGHT = 22;

interface WeeklyBarsProps {
  weeks: WeekTotals[];
  metric: WeekMetric;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function WeeklyBars({
  weeks,
  metric,
  selectedIndex,
  onSelect,
}: WeeklyBarsProps): ReactElement {
  const { colors, tones } = useTheme();
  const maxAmount = Math.max(1, ...weeks.map((week) => week[metric]));
  const axisWeeks = weeks.filter((_, index) =>
    [0, Math.floor(weeks.length / 2), weeks.length - 1].includes(index),
  );

  return (
    <Stack gap="xs">
      <Row role="radiogroup" aria-label={`Weekly ${metric}`} gap="none">
        {weeks.map((week, index) => {
          const isSelected = index === selectedIndex;
          const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * week[metric]) / maxAmount);
          return (
            <AppPressable
              key={week.weekStart}
              role="radio"
              aria-checked={isSelected}
              aria-label={`Week of ${formatWeekStart(week)}: ${formatWeekAmount(week, metric)}`}
              onPress={() => onSelect(index)}
              style={styles.column}
            >
              {isSelected && (
                <View style={styles.valueLabel}>
                  <AppText variant="captionStrong" align="center" allowFontScaling={false}>
                    {formatCompactNumber(week[metric])}
                  </AppText>
                </View>
              )}
              {/* The rectangle overflows the bottom edge, which clips its lower corners. */}
              <Svg width="100%" height={height}>
                <Rect
                  x="14%"
                  width="72%"
                  height={height + BAR_RADIUS}
                  rx={BAR_RADIUS}
                  fill={week[metric] > 0 ? colors.accent : tones.neutral.solid}
                  fillOpacity={isSelected ? 1 : 0.32}
                />
              </Svg>
            </AppPressable>
          );
        })}
      </Row>
      <Row aria-hidden justify="space-between">
        {axisWeeks.map((week) => (
          <AppText key={week.weekStart} variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
            {formatWeekStart(week)}
          </AppText>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    height: MAX_BAR_HEIGHT + VALUE_LABEL_HEIGHT,
  },
  valueLabel: { width: 56, height: VALUE_LABEL_HEIGHT, pointerEvents: 'none' },
});
