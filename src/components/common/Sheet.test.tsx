import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { Sheet } from './Sheet';

const onClose = jest.fn();

function buildSheet(props = {}) {
  return <Sheet visible title="Check in" onClose={onClose} {...props} />;
}

beforeEach(() => {
  jest.useFakeTimers();
  onClose.mockClear();
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('calls onClose when the backdrop is pressed', () => {
  render(buildSheet());

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test("calls onClose on Android's back action", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(buildSheet());

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('ignores the backdrop when not dismissible', () => {
  render(buildSheet({ dismissible: false }));

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(onClose).not.toHaveBeenCalled();
});

test('retains its content during the close animation', () => {
  render(buildSheet());

  screen.rerender(buildSheet({ visible: false, title: undefined }));

  expect(screen.getByText('Check in', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('unmounts after the close animation', () => {
  render(buildSheet());

  screen.rerender(buildSheet({ visible: false }));
  act(() => jest.advanceTimersByTime(200));

  expect(screen.toJSON()).toBeNull();
});

test('stays open when reopened during the close animation', () => {
  render(buildSheet());

  screen.rerender(buildSheet({ visible: false }));
  screen.rerender(buildSheet());
  act(() => jest.advanceTimersByTime(1000));

  expect(screen.getByText('Check in')).toBeOnTheScreen();
});
