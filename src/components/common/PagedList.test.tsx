import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { Text } from 'react-native';

import { PagedList } from './PagedList';

function renderList(props: Omit<ComponentProps<typeof PagedList<string>>, 'renderItem'>) {
  render(
    <PagedList
      renderItem={({ item }) => <Text>{item}</Text>}
      empty={<Text>No groups yet</Text>}
      {...props}
    />,
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('displays a skeleton until the first page loads', () => {
  renderList({ items: undefined });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('displays the empty state for an empty first page', () => {
  renderList({ items: [] });

  expect(screen.getByText('No groups yet')).toBeOnTheScreen();
});

test('retries a failed first page', () => {
  const onRefresh = jest.fn();
  renderList({ items: undefined, isError: true, onRefresh });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(onRefresh).toHaveBeenCalledTimes(1);
});

test('keeps loaded items after a failed refresh', () => {
  renderList({ items: ['Eco Club'], isError: true });

  expect(screen.getByText('Eco Club')).toBeOnTheScreen();
});

test('retries a failed next page only on request', () => {
  const onLoadMore = jest.fn();
  renderList({ items: ['Eco Club'], isError: true, hasNextPage: true, onLoadMore });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(onLoadMore).toHaveBeenCalledTimes(1);
});
