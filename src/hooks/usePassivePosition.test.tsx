import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createFakePlatform } from '../../test/fakes/createFakePlatform';
import { renderComponent } from '../../test/renderScreen';
import { usePassivePosition } from './usePassivePosition';

function PositionText() {
  const { position, isLoading } = usePassivePosition();
  return <Text>{isLoading ? 'loading' : JSON.stringify(position)}</Text>;
}

test("returns the device's position", async () => {
  await renderComponent(<PositionText />);

  expect(await screen.findByText('{"lat":40.6727,"lng":-73.9833}')).toBeOnTheScreen();
});

test('returns null without prompting when the permission is not granted', async () => {
  const platform = createFakePlatform();
  platform.permissions.setStatus('location', 'requestable');

  await renderComponent(<PositionText />, { platform });

  expect(await screen.findByText('null')).toBeOnTheScreen();
  expect(platform.permissions.requestPermission).not.toHaveBeenCalled();
});

test('returns null when there is no fix', async () => {
  const platform = createFakePlatform();
  platform.location.clearFix();

  await renderComponent(<PositionText />, { platform });

  expect(await screen.findByText('null')).toBeOnTheScreen();
});
