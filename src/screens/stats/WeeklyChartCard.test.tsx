import { fireEvent, render, screen } from '@testing-library/react-native';

import { buildStats } from '../../../test/factories/stats';
import { WeeklyChartCard } from './WeeklyChartCard';

function renderChart(isLastWeekCurrent = true) {
  render(
    <WeeklyChartCard
      weeks={Object.values(buildStats().weekly)}
      isLastWeekCurrent={isLastWeekCurrent}
    />,
  );
}

test('displays an increase as a percentage', () => {
  renderChart();

  expect(screen.getByText('Up 28% on last week')).toBeOnTheScreen();
});

test("displays last week's amount while the current week is lower", () => {
  renderChart();

  fireEvent.press(screen.getByRole('radio', { name: 'Pounds' }));

  expect(screen.getByText('640 lb last week')).toBeOnTheScreen();
});

test('displays the amount of a pressed bar', () => {
  renderChart();

  fireEvent.press(screen.getByRole('radio', { name: 'Week of Dec 21: 0 bags' }));

  expect(screen.getByRole('heading')).toHaveTextContent('0 bags');
});

test('lists the weeks as text', () => {
  renderChart();

  fireEvent.press(screen.getByRole('button', { name: 'Show weeks as a list' }));

  expect(screen.getByText('100 bags · 640 lb')).toBeOnTheScreen();
});

test('dates the last week of an ended campaign', () => {
  renderChart(false);

  expect(screen.getByText('Week of Jan 4')).toBeOnTheScreen();
});
