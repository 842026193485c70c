import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';
import { useIsLargeText } from '../../styles/useIsLargeText';
import { Chip } from './Chip';
import type { OptionGroupProps, OptionValue } from './option';
import { Row } from './Row';

interface ChipRowProps<Value extends OptionValue> extends OptionGroupProps<Value> {
  /** Wraps onto further lines instead of scrolling across the screen margin. */
  wrap?: boolean;
  compact?: boolean;
  /** Sizes the chips to end at the screen margin, as long as their labels fit. */
  justified?: boolean;
}

export function ChipRow<Value extends OptionValue>({
  options,
  value,
  onChange,
  'aria-label': ariaLabel,
  wrap,
  compact,
  justified,
}: ChipRowProps<Value>): ReactElement {
  const isLargeText = useIsLargeText();
  const chips = (
    <Row
      role="radiogroup"
      aria-label={ariaLabel}
      gap={compact ? 'xs' : 'sm'}
      wrap={wrap}
      style={[wrap ? styles.wrapped : styles.scrolled, justified && styles.justified]}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          compact={compact}
          grow={justified && !isLargeText}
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
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  scrollContent: { flexGrow: 1 },
  scrolled: { flexGrow: 1, paddingHorizontal: spacing.screen },
  justified: { gap: 6 },
  wrapped: { flexShrink: 1, rowGap: 0 },
});
