import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { createRef, type Ref } from 'react';

import type { MapCameraHandle, MapOverlay, MapViewProps } from '../mapTypes';
import { NativeMapView } from './NativeMapView';

const VIEW_STATE = { center: [-73.98, 40.67], zoom: 15, bounds: [-74, 40.6, -73.9, 40.7] };
const PRESS_EVENT = { lngLat: [-73.98, 40.67], point: [100, 200] };

const mockHandle = {
  setStop: jest.fn(),
  getViewState: async () => VIEW_STATE,
  queryRenderedFeatures: async () => [{ properties: { id: 'pin-1' } }],
};

jest.mock('@maplibre/maplibre-react-native', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function ViewWithHandle({ ref, ...props }: { ref: Ref<unknown> }) {
    useImperativeHandle(ref, () => mockHandle);
    return <View {...props} />;
  }
  return {
    Map: ViewWithHandle,
    Camera: ViewWithHandle,
    Images: View,
    GeoJSONSource: View,
    Layer: View,
  };
});

function renderMap(props: Partial<MapViewProps>) {
  return renderAsync(
    <NativeMapView
      testID="map"
      mapStyle={{ version: 8, sources: {}, layers: [] }}
      images={{}}
      overlays={[]}
      initialCamera={{ center: { lat: 40.67, lng: -73.98 } }}
      minZoom={8}
      maxZoom={18}
      isInteractive
      {...props}
    />,
  );
}

function emitMapEvent(name: string, nativeEvent: object = {}) {
  return fireEventAsync(screen.getByTestId('map'), name, { nativeEvent });
}

test('reports the viewport only once the map has loaded', async () => {
  const onViewportChange = jest.fn();
  await renderMap({ onViewportChange });

  await emitMapEvent('regionDidChange', { ...VIEW_STATE, center: [0, 0] });
  await emitMapEvent('didFinishLoadingMap');

  expect(onViewportChange.mock.calls.flat()).toEqual([
    {
      center: { lat: 40.67, lng: -73.98 },
      zoom: 15,
      bounds: { west: -74, south: 40.6, east: -73.9, north: 40.7 },
    },
  ]);
});

test('defers a camera move until the map has loaded', async () => {
  const ref = createRef<MapCameraHandle>();
  await renderMap({ ref });
  ref.current?.moveCamera({ center: { lat: 40.7, lng: -73.95 } }, 300);
  expect(mockHandle.setStop).not.toHaveBeenCalled();

  await emitMapEvent('didFinishLoadingMap');

  expect(mockHandle.setStop.mock.lastCall[0]).toMatchObject({
    center: [-73.95, 40.7],
    duration: 0,
  });
});

test.each([
  [true, [{ id: 'pin-1' }]],
  [false, []],
])(
  'a press on an overlay with isPressable %s reports %j',
  async (isPressable, featureProperties) => {
    const onPress = jest.fn();
    const overlay: MapOverlay = {
      id: 'pins',
      data: { type: 'FeatureCollection', features: [] },
      layers: [{ id: 'pins', type: 'circle' }],
      isPressable,
    };
    await renderMap({ overlays: [overlay], onPress });

    await emitMapEvent('press', PRESS_EVENT);

    expect(onPress).toHaveBeenCalledWith({
      position: { lat: 40.67, lng: -73.98 },
      featureProperties,
    });
  },
);

test('reports a gesture but not an animated camera move', async () => {
  const onGestureStart = jest.fn();
  await renderMap({ onGestureStart });

  await emitMapEvent('regionWillChange', { userInteraction: false });
  await emitMapEvent('regionWillChange', { userInteraction: true });

  expect(onGestureStart).toHaveBeenCalledTimes(1);
});
