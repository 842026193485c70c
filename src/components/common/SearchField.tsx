import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';
import type { AppTextInputProps } from './AppTextInput';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps extends AppTextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { label, value, onChangeText } = props;
  const clearButton = (
    <IconButton
      icon={X}
      aria-label="Clear search"
      variant="plain"
      color="muted"
      onPress={() => onChangeText('')}
      style={styles.clearButton}
    />
  );

  return (
    <TextField
      hideLabel
      icon={Search}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      maxFontSizeMultiplier={1.5}
      enterKeyHint="search"
      trailing={value !== '' && clearButton}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -spacing.md } });
