import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';

import { emitAppState } from '../../../test/emitAppState';
import { buildPage } from '../../../test/factories/pages';
import { buildUser } from '../../../test/factories/users';
import { createFakeApi, type FakeApi } from '../../../test/fakes/createFakeApi';
import { createFakePlatform, type FakePlatform } from '../../../test/fakes/createFakePlatform';
import { renderComponent } from '../../../test/renderScreen';
import { LocationField } from './LocationField';
import { createLocationValue } from './locationValue';

const PARK_SLOPE = {
  isInsideRegion: true,
  label: '5th Ave & 3rd St',
  areaIds: { neighborhood: null, zip: null, borough: null },
  areaNames: { neighborhood: 'Park Slope', zip: '11215', borough: 'Brooklyn' },
};

let api: FakeApi;
let platform: FakePlatform;
const onChange = jest.fn();
const onSelectRoute = jest.fn();

function ControlledField() {
  const [value, setValue] = useState(createLocationValue());
  return (
    <LocationField
      value={value}
      onChange={(nextValue) => {
        onChange(nextValue);
        setValue(nextValue);
      }}
      extraMode={{ label: 'Route', icon: Route, onSelect: onSelectRoute }}
    />
  );
}

function renderField(user = buildUser()) {
  return renderComponent(<ControlledField />, { api, platform, user });
}

async function pressTab(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('tab', { name })));
}

async function dropPin(center: { lat: number; lng: number }) {
  await pressTab('Pin');
  fireEvent(screen.getByTestId('pin-picker-map'), 'viewportChange', { center, zoom: 17 });
  await act(async () => fireEvent.press(screen.getByText('Use this spot')));
}

function getPickerCamera() {
  return within(screen.getByTestId('pin-picker-map')).getByTestId('map-camera');
}

async function searchAddress(query: string) {
  await pressTab('Address');
  fireEvent.changeText(screen.getByLabelText('Address or place'), query);
}

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  platform = createFakePlatform();
  api = createFakeApi();
  api.on('POST /geocode/reverse', PARK_SLOPE);
});
afterEach(() => jest.useRealTimers());

describe('GPS', () => {
  test('uses the fix and shows its street and accuracy', async () => {
    await renderField();

    expect(await screen.findByText('5th Ave & 3rd St')).toBeOnTheScreen();
    expect(screen.getByText('Park Slope · 11215')).toBeOnTheScreen();
    expect(screen.getByText('Within 25 ft')).toBeOnTheScreen();
    expect(onChange).toHaveBeenLastCalledWith({
      mode: 'gps',
      position: { lat: 40.6727, lng: -73.9833 },
    });
  });

  test('ignores jitter of one meter', async () => {
    await renderField();

    await act(async () => platform.location.emitFix({ lat: 40.67271, lng: -73.9833 }));

    expect(onChange).toHaveBeenCalledTimes(1);
  });

  test('offers the pin while the first fix is slow', async () => {
    platform.location.clearFix();
    await renderField();

    await advanceTime(6000);

    expect(screen.getByText('Still looking for you…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Drop a pin' })).toBeEnabled();
  });

  test('reports a missing signal', async () => {
    platform.location.clearFix();
    await renderField();

    act(() => platform.location.emitError('unavailable'));

    expect(screen.getByText('No GPS signal')).toBeOnTheScreen();
  });

  test('does not use an approximate fix', async () => {
    platform.location.emitFix({ lat: 40.68, lng: -73.97, accuracyM: 2000 });

    await renderField();

    expect(screen.getByText('Your position is approximate')).toBeOnTheScreen();
    expect(onChange).not.toHaveBeenCalled();
  });

  test('clears the position once the fix is stale', async () => {
    await renderField();

    await advanceTime(66_000);

    expect(screen.getByText('Your position is out of date')).toBeOnTheScreen();
    expect(onChange).toHaveBeenLastCalledWith({ mode: 'gps', position: null });
  });

  test.each([
    [20_000, { lat: 40.6727, lng: -73.9833 }],
    [600_000, null],
  ])('after %i ms in the background, the position is %j', async (durationMs, position) => {
    await renderField();
    await emitAppState('background');
    platform.location.clearFix();

    await advanceTime(durationMs);
    await emitAppState('active');

    expect(onChange).toHaveBeenLastCalledWith({ mode: 'gps', position });
  });
});

describe('permission', () => {
  test('prompts only after the user reads the reason and agrees', async () => {
    platform.permissions.setStatus('location', 'requestable');
    await renderField();
    expect(platform.permissions.requestPermission).not.toHaveBeenCalled();

    fireEvent.press(screen.getByText('Use my location'));

    expect(await screen.findByText('Within 25 ft')).toBeOnTheScreen();
  });

  test('offers only manual modes when denied', async () => {
    platform.permissions.setStatus('location', 'blocked');

    await renderField();

    expect(screen.getByRole('tab', { name: 'GPS' })).toBeDisabled();
    expect(screen.getByRole('tab', { name: 'Route' })).toBeDisabled();
    expect(screen.getByRole('tab', { name: 'Pin' })).toBeSelected();
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeEnabled();
  });

  test('enables GPS after the user returns from Settings', async () => {
    platform.permissions.setStatus('location', 'blocked');
    await renderField();

    platform.permissions.setStatus('location', 'granted');
    await emitAppState('active');

    expect(screen.getByRole('tab', { name: 'GPS' })).toBeEnabled();
  });
});

describe('pin', () => {
  test('is not moved by a later fix', async () => {
    await renderField();

    await dropPin({ lat: 40.7, lng: -73.95 });
    act(() => platform.location.emitFix({ lat: 40.6, lng: -73.9 }));

    expect(onChange).toHaveBeenLastCalledWith({
      mode: 'pin',
      position: { lat: 40.7, lng: -73.95 },
    });
  });

  test('starts at the current position when the form begins in pin mode', async () => {
    const value = { mode: 'pin', position: null } as const;
    await renderComponent(<LocationField value={value} onChange={onChange} />, { api, platform });

    await pressTab('Pin');

    expect(screen.getByTestId('map-camera')).toHaveAccessibilityValue({
      text: '40.6727,-73.9833,16.5',
    });
  });

  test('moves to a first fix that arrives after the picker has opened', async () => {
    platform.location.clearFix();
    await renderField();
    await pressTab('Pin');

    await act(async () => platform.location.emitFix({ lat: 40.7, lng: -73.95 }));

    expect(getPickerCamera()).toHaveAccessibilityValue({ text: '40.7,-73.95,16.5' });
  });

  test('is not moved by a first fix once the user has dragged the map', async () => {
    platform.location.clearFix();
    await renderField();
    await pressTab('Pin');
    const map = screen.getByTestId('pin-picker-map');
    fireEvent(map, 'gestureStart');
    fireEvent(map, 'viewportChange', { center: { lat: 40.6, lng: -73.9 }, zoom: 17 });

    await act(async () => platform.location.emitFix({ lat: 40.7, lng: -73.95 }));
    await act(async () => fireEvent.press(screen.getByText('Use this spot')));

    expect(onChange).toHaveBeenLastCalledWith({ mode: 'pin', position: { lat: 40.6, lng: -73.9 } });
  });

  test('starts on the region when the device is far outside it', async () => {
    platform.location.emitFix({ lat: 34.05, lng: -118.24 });
    await renderField();

    await pressTab('Pin');

    expect(getPickerCamera()).toHaveAccessibilityValue({ text: /^40\.70\d*,-73\.97/ });
  });

  test('closing the picker keeps GPS', async () => {
    await renderField();

    await pressTab('Pin');
    fireEvent.press(screen.getByLabelText('Close'));

    expect(screen.getByRole('tab', { name: 'GPS' })).toBeSelected();
  });

  test('warns outside the region', async () => {
    api.on('POST /geocode/reverse', { ...PARK_SLOPE, isInsideRegion: false });
    await renderField();

    await dropPin({ lat: 40.744, lng: -74.0324 });

    expect(await screen.findByText("Outside this campaign's area")).toBeOnTheScreen();
  });
});

describe('address', () => {
  test('uses the chosen result', async () => {
    api.on(
      'GET /geocode',
      buildPage([
        { kind: 'address', label: '336 3rd St', detail: null, lat: 40.673, lng: -73.984 },
      ]),
    );
    await renderField();

    await searchAddress(' 336 third ');
    fireEvent.press(await screen.findByText('336 3rd St'));

    expect(onChange).toHaveBeenLastCalledWith({
      mode: 'address',
      label: '336 3rd St',
      position: { lat: 40.673, lng: -73.984 },
    });
  });

  test('retries a failed search', async () => {
    api.onNetworkError('GET /geocode');
    await renderField();
    await searchAddress('nowhere');
    const retryButton = await screen.findByText('Try again');

    api.on('GET /geocode', buildPage([]));
    fireEvent.press(retryButton);

    expect(await screen.findByText('No places found')).toBeOnTheScreen();
  });

  test('points to the pin while offline', async () => {
    platform.connectivity.setOnline(false);
    await renderField();

    await searchAddress('5th ave');

    expect(await screen.findByText(/You can still drop a pin/)).toBeOnTheScreen();
  });
});

test('sends no position while location sharing is off', async () => {
  await renderField(buildUser({ locationShare: 'off' }));

  await dropPin({ lat: 40.7, lng: -73.95 });
  await advanceTime(5000);

  expect(api.getRequests('POST /geocode/reverse')).toEqual([]);
  expect(screen.getByText('Street added after saving')).toBeOnTheScreen();
});

test('reports the selection of the extra mode', async () => {
  await renderField();

  await pressTab('Route');

  await waitFor(() => expect(onSelectRoute).toHaveBeenCalledTimes(1));
});
