import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import type { EventFilter } from '../../utils/eventList';
import { Button } from '../common/Button';
import { ChipRow } from '../common/ChipRow';
import type { Option } from '../common/option';
import { Row } from '../common/Row';
import { SearchField } from '../common/SearchField';
import { Stack } from '../common/Stack';

interface EventListControlsProps {
  hasPosition: boolean;
  filter: EventFilter;
  /** Null while the search field is closed. */
  query: string | null;
  onFilterChange: (filter: EventFilter) => void;
  onQueryChange: (query: string | null) => void;
}

/** The filter chips, or the search field that replaces them. */
export function EventListControls({
  hasPosition,
  filter,
  query,
  onFilterChange,
  onQueryChange,
}: EventListControlsProps): ReactElement {
  const options: Option<EventFilter>[] = [
    { value: 'all', label: hasPosition ? 'Nearby' : 'All' },
    { value: 'weekend', label: 'This weekend' },
    { value: 'groups', label: 'My groups' },
    { value: 'going', label: 'Going' },
  ];

  return (
    <View style={styles.controls}>
      {query === null ? (
        <ChipRow
          justified
          aria-label="Filter events"
          options={options}
          value={filter}
          onChange={onFilterChange}
        />
      ) : (
        <Row gap="xs">
          <Stack grow>
            <SearchField
              autoFocus
              label="Search events"
              placeholder="Event, group or street"
              value={query}
              onChangeText={onQueryChange}
            />
          </Stack>
          <Button variant="text" size="small" label="Cancel" onPress={() => onQueryChange(null)} />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
});
