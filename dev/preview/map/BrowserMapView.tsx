import 'maplibre-gl/dist/maplibre-gl.css';

import type { Map as MapLibreMap, MapMouseEvent } from 'maplibre-gl';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import { type LatLng, MAP_HIT_SLOP, type MapViewProps } from '../../../src/platform/mapTypes';
import { addLongPressListener } from './addLongPressListener';
import { addImages, composeStyle, createMap, getViewport, moveCamera } from './mapLibre';
import { attachMapInspector } from './mapInspector';

/** Renders `MapViewProps` with maplibre-gl. */
export function BrowserMapView(props: MapViewProps): ReactElement {
  const { ref, mapStyle, overlays, testID } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);

  useImperativeHandle(ref, () => ({
    moveCamera: (target, durationMs) => {
      if (mapRef.current) {
        moveCamera(mapRef.current, target, durationMs);
      }
    },
  }));

  const handleClick = useEffectEvent(({ target: map, point, lngLat }: MapMouseEvent) => {
    const pressableIds = overlays.filter((overlay) => overlay.isPressable).map(({ id }) => id);
    const features = map.queryRenderedFeatures([
      [point.x - MAP_HIT_SLOP, point.y - MAP_HIT_SLOP],
      [point.x + MAP_HIT_SLOP, point.y + MAP_HIT_SLOP],
    ]);
    props.onPress?.({
      position: { lat: lngLat.lat, lng: lngLat.lng },
      featureProperties: features
        .filter((feature) => pressableIds.includes(feature.source))
        .map((feature) => ({ ...feature.properties })),
    });
  });
  const handleLongPress = useEffectEvent((position: LatLng) => props.onLongPress?.(position));
  const handleGestureStart = useEffectEvent(() => props.onGestureStart?.());
  const reportViewport = useEffectEvent((map: MapLibreMap) =>
    props.onViewportChange?.(getViewport(map)),
  );
  const getInitialProps = useEffectEvent(() => props);

  useEffect(() => {
    if (!containerRef.current) {
      return undefined;
    }
    const initialProps = getInitialProps();
    const map = createMap(containerRef.current, initialProps);
    mapRef.current = map;
    map.on('click', (event) => handleClick(event));
    map.on('movestart', (event) => {
      if (event.originalEvent) {
        handleGestureStart();
      }
    });
    addLongPressListener(map, (position) => handleLongPress(position));

    async function finishLoading(): Promise<void> {
      await map.once('style.load');
      await addImages(map, initialProps.images, () => mapRef.current === map);
      if (mapRef.current === map) {
        map.on('moveend', () => reportViewport(map));
        reportViewport(map);
        setLoadedMap(map);
      }
    }
    void finishLoading();

    return () => {
      mapRef.current = null;
      map.remove();
    };
  }, []);

  useEffect(() => {
    if (loadedMap && loadedMap === mapRef.current) {
      loadedMap.setStyle(composeStyle(mapStyle, overlays), { diff: true });
      attachMapInspector(loadedMap);
    }
  }, [loadedMap, mapStyle, overlays]);

  return <div ref={containerRef} data-testid={testID} style={{ position: 'absolute', inset: 0 }} />;
}
