import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '../../src/platform/types';

/** `fireEvent.changeText` confirms a value and a `blur` event cancels. */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  if (!props.isVisible) return null;
  return (
    <TextInput
      aria-label={props.mode === 'date' ? 'Date picker' : 'Time picker'}
      value={props.value}
      onChangeText={props.onConfirm}
      onBlur={props.onCancel}
    />
  );
}
