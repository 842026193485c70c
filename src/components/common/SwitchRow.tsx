import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { Tone } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import type { IconComponent } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  tone?: Tone;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <ListRow
      {...rowProps}
      action={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={spacing.md}
          trackColor={{ false: tones.neutral.solid, true: colors.accent }}
          thumbColor={colors.onInverse}
        />
      }
    />
  );
}
