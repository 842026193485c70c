import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '../../styles/tokens';
import { maxFontScales, typography } from '../../styles/typography';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';

interface StepperProps {
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max: number;
  /** The plural noun in the controls' accessible names: "More bags". */
  label: string;
  /** The caption under the number of a large stepper. */
  unit?: string;
  size?: 'large' | 'small';
}

export function Stepper({
  value,
  onChange,
  min = 0,
  max,
  label,
  unit = label,
  size = 'large',
}: StepperProps): ReactElement {
  // Typed text that is not a valid value yet: empty, or a prefix below `min`.
  const [draft, setDraft] = useState<string | null>(null);
  const [isInputRejected, setIsInputRejected] = useState(false);
  const isLarge = size === 'large';
  const buttonSize = isLarge ? sizes.stepper : sizes.touchTarget;
  const variant = isLarge ? 'display' : 'heading';

  function resetInput(): void {
    setDraft(null);
    setIsInputRejected(false);
  }

  function commitValue(nextValue: number): void {
    resetInput();
    onChange(nextValue);
  }

  function handleChangeText(text: string): void {
    const digits = text.trim();
    const typedValue = Number(digits);
    if (!/^\d*$/.test(digits) || typedValue > max) {
      setIsInputRejected(true);
      return;
    }
    commitValue(Math.max(min, typedValue));
    if (digits === '' || typedValue < min) setDraft(digits);
  }

  return (
    <Stack gap="xs" style={!isLarge && styles.small}>
      <Row gap="xs">
        <IconButton
          icon={Minus}
          aria-label={`Fewer ${label}`}
          size={buttonSize}
          disabled={value <= min}
          onPress={() => commitValue(value - 1)}
        />
        <Stack grow gap="none">
          <AppTextInput
            aria-label={`Number of ${label}`}
            value={draft ?? String(value)}
            onChangeText={handleChangeText}
            onBlur={resetInput}
            inputMode="numeric"
            selectTextOnFocus
            maxFontSizeMultiplier={maxFontScales[variant]}
            style={[typography[variant], styles.input]}
          />
          {isLarge && (
            <AppText variant="caption" color="muted" align="center">
              {unit}
            </AppText>
          )}
        </Stack>
        <IconButton
          icon={Plus}
          aria-label={`More ${label}`}
          variant="tinted"
          size={buttonSize}
          disabled={value >= max}
          onPress={() => commitValue(value + 1)}
        />
      </Row>
      {isInputRejected && <FieldError message={`Enter a whole number from ${min} to ${max}.`} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  small: { width: 148 },
  input: { width: '100%', minHeight: sizes.touchTarget, textAlign: 'center' },
});
