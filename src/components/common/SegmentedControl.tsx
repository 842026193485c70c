import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { OptionGroupProps, OptionValue } from './option';
import { Row } from './Row';

/** Segments share the width, and wrap onto further lines when large text does not fit. */
export function SegmentedControl<Value extends OptionValue>({
  options,
  value,
  onChange,
  'aria-label': ariaLabel,
}: OptionGroupProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View role="tablist" aria-label={ariaLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'muted';
        return (
          <AppPressable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              options.length === 2 && styles.half,
              option.disabled && styles.disabled,
            ]}
          >
            <Row gap="xs" justify="center" style={[styles.content, isSelected && styles.selected]}>
              {option.icon && <Icon icon={option.icon} size={16} color={color} />}
              <AppText variant="captionStrong" color={color}>
                {option.label}
              </AppText>
            </Row>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ scheme, colors, tones, shadows }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surface,
  },
  segment: { flexGrow: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  half: { minWidth: '49%' },
  disabled: { opacity: 0.45 },
  content: { flexGrow: 1, paddingHorizontal: 6, borderRadius: radii.full },
  selected: {
    backgroundColor: scheme === 'dark' ? tones.neutral.tint : colors.elevated,
    boxShadow: shadows.raised,
  },
}));
