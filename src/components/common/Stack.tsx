import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { type Spacing, spacing } from '../../styles/tokens';

interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  /** Fills the remaining space of the parent. */
  grow?: boolean;
}

export function Stack({ gap = 'md', align, grow, style, ...viewProps }: StackProps): ReactElement {
  return (
    <View
      style={[{ gap: spacing[gap], alignItems: align }, grow && { flex: 1 }, style]}
      {...viewProps}
    />
  );
}
