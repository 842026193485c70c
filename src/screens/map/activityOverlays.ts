import type {
  CircleLayerSpecification,
  FilterSpecification,
} from '@maplibre/maplibre-react-native';
import type { Feature } from 'geojson';

import type { MapRoute } from '../../api/generated/endpoints';
import { MAP_FONTS } from '../../components/map/baseStyle';
import { buildFeatureCollection, buildPointFeature } from '../../components/map/mapGeometry';
import { getMapPalette } from '../../components/map/mapPalette';
import { buildRouteLayers, PIN_LAYOUT } from '../../components/map/overlays';
import { PIN_IMAGE_SCALE } from '../../components/map/pinImages';
import type { LatLng, MapOverlay, MapOverlayLayer } from '../../platform/mapTypes';
import type { Theme } from '../../styles/theme';
import { type ActivityPin, countItems, getPinImage } from './mapPins';

export const PULSE_DURATION_MS = 1100;

const UNSELECTED_PIN_SIZE = 0.74 / PIN_IMAGE_SCALE;
const BADGE_OFFSET: [number, number] = [13, -36];

const IS_CIRCLE: FilterSpecification = ['!', ['has', 'pin']];
const IS_COUNTED_PIN: FilterSpecification = ['all', ['has', 'pin'], ['has', 'label']];

/** Formats a count in at most four characters: 999, 1.2k, 12k, 1.2M. */
export function formatClusterCount(count: number): string {
  if (count < 1000) return String(count);
  const [value, suffix] = count < 1e6 ? [count / 1e3, 'k'] : [count / 1e6, 'M'];
  return `${value < 10 ? Math.floor(value * 10) / 10 : Math.floor(value)}${suffix}`;
}

function buildPinFeature(pin: ActivityPin): Feature {
  const count = countItems(pin);
  const image = getPinImage(pin);
  const properties = { id: pin.id, kind: pin.kind, count };
  if (image === null) {
    return buildPointFeature(pin, {
      ...properties,
      label: formatClusterCount(count),
      radius: Math.min(13 + 2.5 * Math.log10(count), 21),
      hasReports: pin.reportCount > 0,
      hasEvents: pin.eventCount > 0,
    });
  }
  const label = count > 99 ? '99+' : String(count);
  return buildPointFeature(pin, { ...properties, pin: image, ...(count > 1 && { label }) });
}

function buildCircleLayer(
  id: string,
  filter: FilterSpecification,
  paint: CircleLayerSpecification['paint'],
): MapOverlayLayer {
  return { id, type: 'circle', filter, paint };
}

function buildCountLayer(
  id: string,
  filter: FilterSpecification,
  text: { size: number; color: string; offset: [number, number] },
): MapOverlayLayer {
  return {
    id,
    type: 'symbol',
    filter,
    layout: {
      'text-field': ['get', 'label'],
      'text-font': MAP_FONTS.bold,
      'text-size': text.size,
      'text-allow-overlap': true,
      'text-padding': 10,
    },
    paint: { 'text-color': text.color, 'text-translate': text.offset },
  };
}

function buildPinLayers(theme: Theme): MapOverlayLayer[] {
  const { colors, tones } = theme;
  const outline = { 'circle-stroke-color': colors.onInverse, 'circle-stroke-width': 1.5 };
  return [
    buildCircleLayer('cluster', IS_CIRCLE, {
      'circle-color': getMapPalette(theme).cluster,
      'circle-radius': ['get', 'radius'],
      'circle-stroke-color': colors.primary,
      'circle-stroke-opacity': 0.4,
      'circle-stroke-width': 4,
    }),
    buildCountLayer('cluster-count', IS_CIRCLE, {
      size: 13,
      color: colors.onInverse,
      offset: [0, 0],
    }),
    buildCircleLayer('cluster-report-dot', ['==', ['get', 'hasReports'], true], {
      ...outline,
      'circle-color': tones.report.solid,
      'circle-radius': 4.5,
      'circle-translate': [14, -15],
    }),
    buildCircleLayer('cluster-event-dot', ['==', ['get', 'hasEvents'], true], {
      ...outline,
      'circle-color': tones.event.solid,
      'circle-radius': 4.5,
      'circle-translate': [-14, -15],
    }),
    {
      id: 'pin',
      type: 'symbol',
      filter: ['has', 'pin'],
      layout: { ...PIN_LAYOUT, 'icon-size': UNSELECTED_PIN_SIZE },
    },
    buildCircleLayer('pin-badge', IS_COUNTED_PIN, {
      ...outline,
      'circle-color': colors.inverse,
      'circle-radius': 9,
      'circle-translate': BADGE_OFFSET,
    }),
    buildCountLayer('pin-count', IS_COUNTED_PIN, {
      size: 10,
      color: colors.onInverse,
      offset: BADGE_OFFSET,
    }),
  ];
}

export function buildPinsOverlay(
  pins: ActivityPin[],
  pendingPins: (LatLng & { id: string })[],
  theme: Theme,
): MapOverlay {
  return {
    id: 'pins',
    data: buildFeatureCollection([
      ...pins.map(buildPinFeature),
      ...pendingPins.map((pin) =>
        buildPointFeature(pin, { id: pin.id, kind: 'pending', pin: 'pending' }),
      ),
    ]),
    layers: buildPinLayers(theme),
    isPressable: true,
  };
}

export function buildRoutesOverlay(routes: MapRoute[], theme: Theme): MapOverlay {
  return {
    id: 'routes',
    data: buildFeatureCollection(
      routes.map(({ id, segments }) => ({
        type: 'Feature',
        geometry: { type: 'MultiLineString', coordinates: segments },
        properties: { id, kind: 'route' },
      })),
    ),
    layers: buildRouteLayers('routes', theme),
    isPressable: true,
  };
}

/** The renderer animates the ring itself when `isExpanded` changes to true. */
export function buildPulseOverlay(
  positions: LatLng[],
  isExpanded: boolean,
  theme: Theme,
): MapOverlay {
  const transition = { duration: isExpanded ? PULSE_DURATION_MS : 0, delay: 0 };
  return {
    id: 'pulse',
    data: buildFeatureCollection(positions.map((position) => buildPointFeature(position))),
    layers: [
      {
        id: 'pulse',
        type: 'circle',
        paint: {
          'circle-color': theme.colors.primary,
          'circle-opacity-transition': transition,
          'circle-radius-transition': transition,
          'circle-opacity': isExpanded ? 0 : 0.9,
          'circle-radius': isExpanded ? 64 : 8,
        },
      },
    ],
  };
}
