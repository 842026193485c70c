import { render } from '@testing-library/react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { ThemeProvider } from '../../context/ThemeContext';
import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));

function renderPicker(mode: 'date' | 'time', value: string) {
  const onConfirm = jest.fn();
  render(
    <ThemeProvider appearance="light">
      <NativeDateTimePicker
        isVisible
        mode={mode}
        value={value}
        onConfirm={onConfirm}
        onCancel={jest.fn()}
      />
    </ThemeProvider>,
  );
  return { onConfirm, modalProps: (DateTimePickerModal as unknown as jest.Mock).mock.lastCall[0] };
}

test.each([
  ['date', '2027-03-14'],
  ['time', '02:30'],
] as const)('confirms the unchanged %s %s', (mode, value) => {
  const { onConfirm, modalProps } = renderPicker(mode, value);

  modalProps.onConfirm(modalProps.date);

  expect(onConfirm).toHaveBeenCalledWith(value);
});

test('confirms the local date of a late evening', () => {
  const { onConfirm, modalProps } = renderPicker('date', '2027-03-14');

  modalProps.onConfirm(new Date(2027, 11, 31, 23, 30));

  expect(onConfirm).toHaveBeenCalledWith('2027-12-31');
});
