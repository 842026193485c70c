import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { formatNumber } from '../../utils/formatNumber';
import { AppText, type AppTextProps } from './AppText';

const DURATION_MS = 600;
const applyEasing = Easing.out(Easing.cubic);

interface AnimatedNumberProps extends Omit<AppTextProps, 'children'> {
  value: number;
  format?: (value: number) => string;
}

/** Counts from the previous `value` to the new one. The first value is not animated. */
export function AnimatedNumber({
  value,
  format = formatNumber,
  ...textProps
}: AnimatedNumberProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [displayValue, setDisplayValue] = useState(value);
  const displayValueRef = useRef(value);

  useEffect(() => {
    const startValue = displayValueRef.current;
    if (isMotionReduced || startValue === value) return;
    const startTime = performance.now();
    let frameId = requestAnimationFrame(function renderFrame(): void {
      const progress = (performance.now() - startTime) / DURATION_MS;
      displayValueRef.current =
        progress < 1
          ? Math.round(startValue + (value - startValue) * applyEasing(progress))
          : value;
      setDisplayValue(displayValueRef.current);
      if (progress < 1) frameId = requestAnimationFrame(renderFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [value, isMotionReduced]);

  return <AppText {...textProps}>{format(isMotionReduced ? value : displayValue)}</AppText>;
}
