import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { spacing } from '../../styles/tokens';
import { useIsLargeText } from '../../styles/useIsLargeText';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { Option, OptionGroupProps, OptionValue } from './option';
import { Stack } from './Stack';
import { useFieldStyle } from './useFieldStyle';

interface OptionCardProps {
  option: Option<OptionValue>;
  isSelected: boolean;
  isTile: boolean;
  onPress: () => void;
}

function OptionCard({ option, isSelected, isTile, onPress }: OptionCardProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const fieldStyle = useFieldStyle({ isFocused: isSelected, isInvalid: false });
  const iconColor = isSelected ? 'contribution' : 'muted';
  const align = isTile ? 'center' : undefined;

  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      disabled={option.disabled}
      onPress={onPress}
      style={[
        fieldStyle,
        styles.card,
        isTile && styles.tile,
        isSelected && styles.selected,
        option.disabled && styles.disabled,
      ]}
    >
      {option.icon && !isLargeText && <Icon icon={option.icon} size={22} color={iconColor} />}
      <Stack gap="none" grow={!isTile} style={isTile && styles.tileText}>
        <AppText variant="label" align={align}>
          {option.label}
        </AppText>
        {option.description ? (
          <AppText variant="caption" color="muted" align={align}>
            {option.description}
          </AppText>
        ) : null}
      </Stack>
      {!isTile && <Icon icon={isSelected ? CircleCheck : Circle} size={22} color={iconColor} />}
    </AppPressable>
  );
}

interface OptionCardsProps<Value extends OptionValue> extends OptionGroupProps<Value> {
  /** Lays short options out side by side, unless the text size is large. */
  horizontal?: boolean;
}

export function OptionCards<Value extends OptionValue>({
  options,
  value,
  onChange,
  'aria-label': ariaLabel,
  horizontal = false,
}: OptionCardsProps<Value>): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isHorizontal = horizontal && !isLargeText;

  return (
    <View
      role="radiogroup"
      aria-label={ariaLabel}
      style={[styles.group, isHorizontal && styles.horizontalGroup]}
    >
      {options.map((option) => (
        <OptionCard
          key={String(option.value)}
          option={option}
          isSelected={option.value === value}
          isTile={isHorizontal}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  group: { gap: spacing.sm },
  horizontalGroup: { flexDirection: 'row' },
  card: { gap: spacing.md, paddingVertical: spacing.md },
  tile: { flex: 1, flexDirection: 'column', gap: spacing.xs, paddingHorizontal: spacing.xs },
  tileText: { alignSelf: 'stretch' },
  selected: { backgroundColor: tones.contribution.tint },
  disabled: { opacity: 0.5 },
}));
