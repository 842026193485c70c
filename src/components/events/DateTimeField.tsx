import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { usePlatform } from '../../context/PlatformContext';
import type { DateTimePickerProps } from '../../platform/types';
import { formatClockTime, formatWallClockDate } from '../../utils/eventTime';
import { FieldRow } from '../common/FieldRow';

interface DateTimeFieldProps extends Pick<
  DateTimePickerProps,
  'mode' | 'value' | 'minimumDate' | 'maximumDate'
> {
  label: string;
  /** Appended to the formatted value. */
  suffix?: string;
  error?: string | null;
  onChange: (value: string) => void;
}

/** A form row that opens the system's date or time picker. */
export function DateTimeField({
  label,
  suffix = '',
  error,
  onChange,
  ...pickerProps
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = usePlatform();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { mode, value } = pickerProps;
  const text =
    mode === 'date' ? formatWallClockDate(value, 'EEE, MMM d, yyyy') : formatClockTime(value);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  function confirmValue(nextValue: string): void {
    setIsPickerVisible(false);
    onChange(nextValue);
  }

  return (
    <>
      <FieldRow
        label={label}
        icon={mode === 'date' ? CalendarDays : Clock}
        value={text + suffix}
        error={error}
        onPress={openPicker}
      />
      <DateTimePicker
        {...pickerProps}
        isVisible={isPickerVisible}
        onConfirm={confirmValue}
        onCancel={() => setIsPickerVisible(false)}
      />
    </>
  );
}
