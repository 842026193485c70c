import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/common/Chip';
import { OptionSheet } from '../../components/common/OptionSheet';
import { Row } from '../../components/common/Row';
import { useIsLargeText } from '../../styles/useIsLargeText';
import { ITEM_APPEARANCES } from './activityItems';
import type { MapFilters } from './mapFilters';

const PERIOD_CHIP_LABELS = { '24h': '24 hrs', '7d': '7 days', all: 'All time' };

const PERIOD_OPTIONS = [
  { value: '24h', label: 'Last 24 hours' },
  { value: '7d', label: 'Last 7 days' },
  { value: 'all', label: 'All time' },
] as const;

const KIND_CHIPS = [
  { filterName: 'includeCleanups', label: 'Cleanups', ...ITEM_APPEARANCES.cleanup },
  { filterName: 'includeReports', label: 'Reports', ...ITEM_APPEARANCES.report },
  { filterName: 'includeEvents', label: 'Events', ...ITEM_APPEARANCES.event },
] as const;

interface FilterChipsProps {
  filters: MapFilters;
  onChange: (filters: MapFilters) => void;
}

export function FilterChips({ filters, onChange }: FilterChipsProps): ReactElement {
  const isLargeText = useIsLargeText();
  const [isPeriodSheetVisible, setIsPeriodSheetVisible] = useState(false);
  const periodLabel = PERIOD_CHIP_LABELS[filters.period];

  return (
    <Row gap="xs" wrap={isLargeText}>
      <Chip
        label={periodLabel}
        aria-label={`Period: ${periodLabel}`}
        dropdown
        floating
        compact
        onPress={() => setIsPeriodSheetVisible(true)}
      />
      {KIND_CHIPS.map(({ filterName, ...chipProps }) => (
        <View key={filterName} style={styles.kindChip}>
          <Chip
            {...chipProps}
            selected={filters[filterName]}
            floating
            compact
            onPress={() => onChange({ ...filters, [filterName]: !filters[filterName] })}
          />
        </View>
      ))}
      <OptionSheet
        visible={isPeriodSheetVisible}
        title="Show activity from"
        options={PERIOD_OPTIONS}
        value={filters.period}
        onSelect={(period) => onChange({ ...filters, period })}
        onClose={() => setIsPeriodSheetVisible(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ kindChip: { flexGrow: 1, flexShrink: 1 } });
