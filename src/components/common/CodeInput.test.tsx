import { fireEvent, render, screen } from '@testing-library/react-native';

import { CodeInput } from './CodeInput';

function enterCode(text: string, props = {}) {
  const handlers = { onChange: jest.fn(), onComplete: jest.fn() };
  render(<CodeInput label="Code" value="" {...handlers} {...props} />);
  fireEvent.changeText(screen.getByLabelText('Code'), text);
  return handlers;
}

test('removes separators from a pasted numeric code', () => {
  expect(enterCode(' 481 902 ').onComplete).toHaveBeenCalledWith('481902');
});

test('converts an alphanumeric code to upper case', () => {
  expect(enterCode('k7m-4qx', { kind: 'alphanumeric' }).onChange).toHaveBeenCalledWith('K7M4QX');
});

test('does not complete a partial code', () => {
  expect(enterCode('48190').onComplete).not.toHaveBeenCalled();
});

test('ignores input while disabled', () => {
  expect(enterCode('481902', { disabled: true }).onChange).not.toHaveBeenCalled();
});
