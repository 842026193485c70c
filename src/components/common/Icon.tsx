import type { LucideProps } from 'lucide-react-native';
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { type ForegroundColor, getForegroundColor } from '../../styles/foregroundColor';

export type IconComponent = ComponentType<LucideProps>;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ForegroundColor;
}

/** A decorative icon. The control or text next to it provides the accessible name. */
export function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps): ReactElement {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={getForegroundColor(theme, color)} />
    </View>
  );
}
