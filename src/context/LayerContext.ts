import { createContext, useContext } from 'react';

import { useTheme } from './ThemeContext';

/** The theme color behind a subtree. Cards and sheets provide it. */
export const LayerContext = createContext<'background' | 'surface' | 'elevated'>('background');

export function useLayerColor(): string {
  return useTheme().colors[useContext(LayerContext)];
}

/** Returns a fill color that distinguishes a control from the layer behind it. */
export function useControlColor(): string {
  const { colors } = useTheme();
  return useContext(LayerContext) === 'surface' ? colors.elevated : colors.surface;
}
