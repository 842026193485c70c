import { useEffect, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeContext';
import type { LatLng, MapOverlay } from '../../platform/mapTypes';
import { buildPulseOverlay, PULSE_DURATION_MS } from './activityOverlays';

/** Gives the renderer time to draw the ring before it expands. */
const EXPANSION_DELAY_MS = 150;

/** Returns an overlay that pulses once at `positions` whenever that array changes. */
export function usePulseOverlay(positions: LatLng[]): MapOverlay {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const [expandedPositions, setExpandedPositions] = useState<LatLng[] | null>(null);
  const [finishedPositions, setFinishedPositions] = useState<LatLng[] | null>(null);
  const isActive = !isMotionReduced && positions.length > 0 && positions !== finishedPositions;
  const isExpanded = isActive && positions === expandedPositions;

  useEffect(() => {
    if (!isActive) return;
    const timers = [
      setTimeout(() => setExpandedPositions(positions), EXPANSION_DELAY_MS),
      setTimeout(() => setFinishedPositions(positions), EXPANSION_DELAY_MS + PULSE_DURATION_MS),
    ];
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [isActive, positions]);

  return useMemo(
    () => buildPulseOverlay(isActive ? positions : [], isExpanded, theme),
    [isActive, isExpanded, positions, theme],
  );
}
