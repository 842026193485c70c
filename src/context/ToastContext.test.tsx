import { act, renderHook, screen } from '@testing-library/react-native';

import { ToastProvider, useToast } from './ToastContext';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('removes a toast after 4 seconds', () => {
  const { result } = renderHook(useToast, { wrapper: ToastProvider });

  act(() => result.current.showToast({ title: 'Saved' }));
  act(() => jest.advanceTimersByTime(4000));

  expect(screen.toJSON()).toBeNull();
});

test('restarts the timer for a replacement toast', () => {
  const { result } = renderHook(useToast, { wrapper: ToastProvider });

  act(() => result.current.showToast({ title: 'Saved' }));
  act(() => jest.advanceTimersByTime(3000));
  act(() => result.current.showToast({ title: '+30 points', variant: 'points' }));
  act(() => jest.advanceTimersByTime(3000));

  expect(screen.getByText('+30 points')).toBeOnTheScreen();
});
