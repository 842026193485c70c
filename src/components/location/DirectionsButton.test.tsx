import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { renderComponent } from '../../../test/renderScreen';
import { DirectionsButton } from './DirectionsButton';

beforeEach(() =>
  renderComponent(<DirectionsButton destination={{ lat: 40.6727, lng: -73.9833 }} />),
);

test.each([
  ['android', 'geo:40.672700,-73.983300?q=40.672700,-73.983300'],
  ['ios', 'https://maps.apple.com/?daddr=40.672700,-73.983300&dirflg=w'],
] as const)('opens the maps app on %s', (os, expectedUrl) => {
  const replacedOs = jest.replaceProperty(Platform, 'OS', os);

  fireEvent.press(screen.getByLabelText('Directions'));
  replacedOs.restore();

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('explains a missing maps app', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity found'));

  fireEvent.press(screen.getByLabelText('Directions'));

  expect(await screen.findByText("Couldn't open directions")).toBeOnTheScreen();
});
