import { screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { renderComponent } from '../../../test/renderScreen';
import { pressButton } from '../../../test/userActions';
import { AppText } from './AppText';
import { ErrorBoundary } from './ErrorBoundary';

test('a tree that failed to render is mounted again on retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn((): ReactElement => {
    throw new Error('Render failed');
  });
  await renderComponent(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  Content.mockImplementation(() => <AppText>Recovered</AppText>);

  await pressButton('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
