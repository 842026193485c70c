import { act, render, screen } from '@testing-library/react-native';

import { AnimatedNumber } from './AnimatedNumber';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('ends on the latest value when it changes during an animation', () => {
  render(<AnimatedNumber value={0} />);

  screen.rerender(<AnimatedNumber value={30} />);
  act(() => jest.advanceTimersByTime(100));
  screen.rerender(<AnimatedNumber value={1240} />);
  act(() => jest.advanceTimersByTime(1000));

  expect(screen.getByText('1,240')).toBeOnTheScreen();
});
