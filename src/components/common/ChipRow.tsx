import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';
import { Chip } from './Chip';
import type { OptionGroupProps, OptionValue } from './option';
import { Row } from './Row';

interface ChipRowProps<Value extends OptionValue> extends OptionGroupProps<Value> {
  /** Wraps onto further lines instead of scrolling across the screen margin. */
  wrap?: boolean;
  compact?: boolean;
}

export function ChipRow<Value extends OptionValue>({
  options,
  value,
  onChange,
  'aria-label': ariaLabel,
  wrap,
  compact,
}: ChipRowProps<Value>): ReactElement {
  const chips = (
    <Row
      role="radiogroup"
      aria-label={ariaLabel}
      gap={compact ? 'xs' : 'sm'}
      wrap={wrap}
      style={wrap ? styles.wrapped : styles.scrolled}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          compact={compact}
          disabled={option.disabled}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (wrap) return chips;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  scrolled: { paddingHorizontal: spacing.screen },
  wrapped: { flexShrink: 1, rowGap: 0 },
});
