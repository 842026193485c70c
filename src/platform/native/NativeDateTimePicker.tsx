import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { useTheme } from '../../context/ThemeContext';
import type { DateTimePickerProps } from '../types';

/** A day without a daylight saving transition, so that every wall-clock time exists on it. */
const TIME_REFERENCE_DATE = '2024-01-10';

export function NativeDateTimePicker({
  isVisible,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const theme = useTheme();
  const isDateMode = mode === 'date';

  return (
    <DateTimePickerModal
      isVisible={isVisible}
      mode={mode}
      date={parseISO(isDateMode ? `${value}T12:00` : `${TIME_REFERENCE_DATE}T${value}`)}
      minimumDate={isDateMode && minimumDate ? parseISO(minimumDate) : undefined}
      maximumDate={isDateMode && maximumDate ? endOfDay(parseISO(maximumDate)) : undefined}
      isDarkModeEnabled={theme.scheme === 'dark'}
      themeVariant={theme.scheme}
      buttonTextColorIOS={theme.tones.contribution.text}
      onConfirm={(date) => onConfirm(lightFormat(date, isDateMode ? 'yyyy-MM-dd' : 'HH:mm'))}
      onCancel={onCancel}
    />
  );
}
