import type { Map as MapLibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';

import type { LatLng } from '../../../src/platform/mapTypes';

const LONG_PRESS_DELAY_MS = 500;
const CANCELLING_EVENTS = ['mouseup', 'touchend', 'touchcancel', 'movestart', 'remove'] as const;

/** maplibre-gl has no long-press event. A right click counts as one too. */
export function addLongPressListener(map: MapLibreMap, listener: (position: LatLng) => void): void {
  let timer: number | undefined;

  function cancelTimer(): void {
    window.clearTimeout(timer);
  }

  function notifyListener({ lngLat }: MapMouseEvent | MapTouchEvent): void {
    cancelTimer();
    listener({ lat: lngLat.lat, lng: lngLat.lng });
  }

  function startTimer(event: MapMouseEvent | MapTouchEvent): void {
    cancelTimer();
    timer = window.setTimeout(() => notifyListener(event), LONG_PRESS_DELAY_MS);
  }

  map.on('mousedown', startTimer);
  map.on('touchstart', startTimer);
  map.on('contextmenu', notifyListener);
  for (const eventName of CANCELLING_EVENTS) {
    map.on(eventName, cancelTimer);
  }
}
