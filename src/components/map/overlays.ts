import type { SymbolLayerSpecification } from '@maplibre/maplibre-react-native';

import type { LatLng, MapOverlay, MapOverlayLayer } from '../../platform/mapTypes';
import type { Theme } from '../../styles/theme';
import { FIRST_LABEL_LAYER_ID } from './baseStyle';
import {
  buildCircleFeature,
  buildFeatureCollection,
  buildPointFeature,
  convertToPosition,
} from './mapGeometry';
import { getMapPalette } from './mapPalette';
import { PIN_IMAGE_SCALE, PIN_SIZE, type PinKind } from './pinImages';

/** Draws the image that a feature's `pin` property names, at full size, with its tip on the point. */
export const PIN_LAYOUT: SymbolLayerSpecification['layout'] = {
  'icon-image': ['get', 'pin'],
  'icon-size': 1 / PIN_IMAGE_SCALE,
  'icon-anchor': 'bottom',
  'icon-offset': [0, PIN_SIZE.tipInset * PIN_IMAGE_SCALE],
  'icon-allow-overlap': true,
};

export function buildPinOverlay(id: string, position: LatLng | null, kind: PinKind): MapOverlay {
  return {
    id,
    data: buildFeatureCollection(position ? [buildPointFeature(position, { pin: kind })] : []),
    layers: [{ id, type: 'symbol', layout: PIN_LAYOUT }],
  };
}

export function buildRouteLayers(id: string, theme: Theme): MapOverlayLayer[] {
  const palette = getMapPalette(theme);
  const layout = { 'line-cap': 'round', 'line-join': 'round' } as const;
  return [
    {
      id: `${id}-casing`,
      type: 'line',
      layout,
      paint: {
        'line-color': palette.halo,
        'line-width': ['interpolate', ['linear'], ['zoom'], 12, 4.5, 16, 7.5],
      },
    },
    {
      id,
      type: 'line',
      layout,
      paint: {
        'line-color': palette.route,
        'line-width': ['interpolate', ['linear'], ['zoom'], 12, 2.5, 16, 4.5],
      },
    },
  ];
}

export function buildRouteOverlay(id: string, segments: LatLng[][], theme: Theme): MapOverlay {
  return {
    id,
    data: buildFeatureCollection(
      segments
        .filter((segment) => segment.length > 1)
        .map((segment) => ({
          type: 'Feature',
          geometry: { type: 'LineString', coordinates: segment.map(convertToPosition) },
          properties: {},
        })),
    ),
    layers: buildRouteLayers(id, theme),
  };
}

/** Marks a route's start with a ring and its end with a dot. */
export function buildRouteEndsOverlay(id: string, segments: LatLng[][], theme: Theme): MapOverlay {
  const { halo, route } = getMapPalette(theme);
  const start = segments[0]?.[0];
  const end = segments.at(-1)?.at(-1);
  return {
    id,
    data: buildFeatureCollection(
      start && end
        ? [buildPointFeature(start, { color: halo }), buildPointFeature(end, { color: route })]
        : [],
    ),
    layers: [
      {
        id,
        type: 'circle',
        paint: {
          'circle-color': ['get', 'color'],
          'circle-radius': 3.5,
          'circle-stroke-color': route,
          'circle-stroke-width': 2.5,
        },
      },
    ],
  };
}

export function buildRadiusOverlay(
  id: string,
  center: LatLng,
  radiusM: number | undefined,
  theme: Theme,
): MapOverlay {
  const color = theme.tones.event.text;
  return {
    id,
    data: buildFeatureCollection(radiusM ? [buildCircleFeature(center, radiusM)] : []),
    beforeLayerId: FIRST_LABEL_LAYER_ID,
    layers: [
      { id, type: 'fill', paint: { 'fill-color': color, 'fill-opacity': 0.14 } },
      {
        id: `${id}-outline`,
        type: 'line',
        paint: { 'line-color': color, 'line-opacity': 0.55, 'line-width': 1.5 },
      },
    ],
  };
}

export function buildUserPositionOverlay(position: LatLng | null, theme: Theme): MapOverlay {
  const color = theme.colors.userLocation;
  return {
    id: 'user-position',
    data: buildFeatureCollection(position ? [buildPointFeature(position)] : []),
    layers: [
      {
        id: 'user-position-halo',
        type: 'circle',
        paint: { 'circle-color': color, 'circle-opacity': 0.18, 'circle-radius': 22 },
      },
      {
        id: 'user-position',
        type: 'circle',
        paint: {
          'circle-color': color,
          'circle-radius': 6.5,
          'circle-stroke-color': theme.colors.onInverse,
          'circle-stroke-width': 2.5,
        },
      },
    ],
  };
}
