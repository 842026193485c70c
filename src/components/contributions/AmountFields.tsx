import Weight from 'lucide-react-native/icons/weight';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../styles/tokens';
import { useIsLargeText } from '../../styles/useIsLargeText';
import { pluralizeNoun } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';
import { AppTextInput } from '../common/AppTextInput';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { FieldError } from '../common/FieldError';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { Stepper } from '../common/Stepper';
import { useFieldStyle } from '../common/useFieldStyle';
import { MAX_BAGS, parsePounds, type AmountValues } from './amountValues';

interface AmountFieldsProps {
  value: AmountValues;
  onChange: (value: AmountValues) => void;
}

function PoundsField({ value, onChange }: AmountFieldsProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const { error } = parsePounds(value.poundsText);
  const fieldStyle = useFieldStyle({ isFocused, isInvalid: error !== null });
  const isLargeText = useIsLargeText();

  return (
    <Stack gap="sm">
      <Row>
        {!isLargeText && <Icon icon={Weight} color="muted" />}
        <AppText variant="label" style={styles.label}>
          Weight{' '}
          <AppText variant="caption" color="muted">
            optional
          </AppText>
        </AppText>
        <View style={[fieldStyle, styles.field, isLargeText && styles.wideField]}>
          <AppTextInput
            aria-label="Weight in pounds"
            inputMode="decimal"
            placeholder="0"
            value={value.poundsText}
            onChangeText={(poundsText) => onChange({ ...value, poundsText })}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
          />
          <AppText color="muted">lb</AppText>
        </View>
      </Row>
      <FieldError message={error} />
    </Stack>
  );
}

export function AmountFields({ value, onChange }: AmountFieldsProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Stack gap="sm">
        <Stepper
          label="bags"
          unit={pluralizeNoun(value.bags, 'bag')}
          max={MAX_BAGS}
          value={value.bags}
          onChange={(bags) => onChange({ ...value, bags })}
        />
        <Divider />
        <PoundsField value={value} onChange={onChange} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  label: { flex: 1 },
  field: { width: 104, minHeight: sizes.touchTarget, gap: spacing.xs },
  wideField: { width: 150 },
  input: { flex: 1, minHeight: sizes.touchTarget, fontWeight: '500', textAlign: 'right' },
});
