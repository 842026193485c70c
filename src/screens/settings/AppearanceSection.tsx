import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';

import { AppText } from '../../components/common/AppText';
import type { Option } from '../../components/common/option';
import { OptionCards } from '../../components/common/OptionCards';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Stack } from '../../components/common/Stack';
import type { Appearance } from '../../context/ThemeContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectAppearance, setAppearance } from '../../store/settingsSlice';

const APPEARANCE_OPTIONS: Option<Appearance>[] = [
  { value: 'system', label: 'System', icon: Smartphone },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
];

export function AppearanceSection(): ReactElement {
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(selectAppearance);

  return (
    <Stack gap="sm">
      <SectionHeader title="Appearance" />
      <OptionCards
        horizontal
        aria-label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={(value) => dispatch(setAppearance(value))}
      />
      <AppText variant="caption" color="muted">
        {appearance === 'system'
          ? 'The app and the map turn dark when your phone does.'
          : `The app and the map are always ${appearance}.`}
      </AppText>
    </Stack>
  );
}
