import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Stepper } from './Stepper';

function BagStepper({ initialValue, min = 0 }: { initialValue: number; min?: number }) {
  const [value, setValue] = useState(initialValue);
  return <Stepper label="bags" value={value} onChange={setValue} min={min} max={50} />;
}

function getInput() {
  return screen.getByLabelText('Number of bags');
}

test('increments the value', () => {
  render(<BagStepper initialValue={2} />);

  fireEvent.press(screen.getByRole('button', { name: 'More bags' }));

  expect(getInput()).toHaveDisplayValue('3');
});

test.each([
  ['Fewer bags', 0],
  ['More bags', 50],
])('disables %p at %p', (name, initialValue) => {
  render(<BagStepper initialValue={initialValue} />);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test.each(['51', '2.5', '-1'])('names the valid range when %p is typed', (text) => {
  render(<BagStepper initialValue={2} />);

  fireEvent.changeText(getInput(), text);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 0 to 50.');
});

test('keeps a typed prefix that is below the minimum', () => {
  render(<BagStepper initialValue={4} min={2} />);

  fireEvent.changeText(getInput(), '1');

  expect(getInput()).toHaveDisplayValue('1');
});

test('displays the minimum when an empty input loses focus', () => {
  render(<BagStepper initialValue={4} />);

  fireEvent.changeText(getInput(), '');
  fireEvent(getInput(), 'blur');

  expect(getInput()).toHaveDisplayValue('0');
});
