import type {
  FillLayerSpecification,
  LayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';

import type { MapStyle } from '../../platform/mapTypes';
import type { Theme } from '../../styles/theme';
import { getMapPalette, type MapPalette } from './mapPalette';

/** The fonts in `native-assets/map/glyphs/`. They cover Latin-1 only: never draw user text. */
export const MAP_FONTS = { medium: ['Roboto-Medium'], bold: ['Roboto-Bold'] };

export const FIRST_LABEL_LAYER_ID = 'tract-label';

type ZoomStop = [zoom: number, value: number];

/** The tile layers that `stoopsweep build-tiles` writes. Each feature has a `kind`. */
type TileLayer = 'surface' | 'street' | 'label';

function selectFeatures(
  tileLayer: TileLayer,
  kind: string,
): Pick<FillLayerSpecification, 'source' | 'source-layer' | 'filter'> {
  return { source: 'region', 'source-layer': tileLayer, filter: ['==', ['get', 'kind'], kind] };
}

function buildFillLayer(kind: string, color: string): FillLayerSpecification {
  return {
    id: kind,
    type: 'fill',
    ...selectFeatures('surface', kind),
    paint: { 'fill-color': color },
  };
}

function buildSurroundingsLayer(kind: string, color: string): FillLayerSpecification {
  return { ...buildFillLayer(kind, color), source: 'surroundings', 'source-layer': 'surroundings' };
}

function buildLineLayer(
  kind: string,
  color: string,
  widthStops: ZoomStop[],
): LineLayerSpecification {
  return {
    id: kind,
    type: 'line',
    ...selectFeatures('street', kind),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['exponential', 1.6], ['zoom'], ...widthStops.flat()],
    },
  };
}

function buildCasingLayer(
  kind: string,
  color: string,
  widthStops: ZoomStop[],
): LineLayerSpecification {
  const casingStops = widthStops.map(([zoom, width]): ZoomStop => [zoom, width * 1.04 + 1.2]);
  return { ...buildLineLayer(kind, color, casingStops), id: `${kind}-casing` };
}

const WIDTH_STOPS = {
  tract: [
    [10, 0.3],
    [14, 4],
    [19, 56],
  ],
  tractGrid: [
    [14, 1],
    [19, 10],
  ],
  path: [
    [13, 0.3],
    [16, 1.2],
    [19, 7],
  ],
  local: [
    [11.5, 0.3],
    [14, 2.2],
    [19, 56],
  ],
  major: [
    [10, 0.5],
    [14, 4],
    [19, 76],
  ],
  highway: [
    [8, 0.6],
    [14, 4],
    [19, 64],
  ],
} satisfies Record<string, ZoomStop[]>;

function buildGeometryLayers(palette: MapPalette): LayerSpecification[] {
  return [
    { id: 'background', type: 'background', paint: { 'background-color': palette.land } },
    buildSurroundingsLayer('sea', palette.water),
    buildSurroundingsLayer('surrounding_land', palette.surroundingLand),
    buildSurroundingsLayer('coarse_land', palette.land),
    buildFillLayer('land', palette.land),
    buildLineLayer('tract_grid', palette.tractGrid, WIDTH_STOPS.tractGrid),
    buildFillLayer('airport', palette.airport),
    buildFillLayer('park', palette.park),
    buildFillLayer('water', palette.water),
    { ...buildCasingLayer('tract', palette.streetCasing, WIDTH_STOPS.tract), minzoom: 13 },
    buildLineLayer('tract', palette.street, WIDTH_STOPS.tract),
    buildLineLayer('path', palette.path, WIDTH_STOPS.path),
    { ...buildCasingLayer('local', palette.streetCasing, WIDTH_STOPS.local), minzoom: 14.5 },
    { ...buildCasingLayer('major', palette.streetCasing, WIDTH_STOPS.major), minzoom: 12 },
    { ...buildCasingLayer('highway', palette.streetCasing, WIDTH_STOPS.highway), minzoom: 10 },
    buildLineLayer('local', palette.street, WIDTH_STOPS.local),
    buildLineLayer('major', palette.majorStreet, WIDTH_STOPS.major),
    buildLineLayer('highway', palette.highway, WIDTH_STOPS.highway),
    {
      id: 'station',
      type: 'circle',
      ...selectFeatures('label', 'station'),
      minzoom: 13.5,
      paint: {
        'circle-color': palette.halo,
        'circle-radius': ['interpolate', ['linear'], ['zoom'], 13.5, 1.5, 17, 3.5],
        'circle-stroke-color': palette.station,
        'circle-stroke-width': ['interpolate', ['linear'], ['zoom'], 13.5, 1.2, 17, 2.2],
      },
    },
  ];
}

const NEIGHBORHOOD_TEXT_LAYOUT: SymbolLayerSpecification['layout'] = {
  'text-letter-spacing': 0.08,
  'text-max-width': 10,
  'text-transform': 'uppercase',
};

/** Returns the label layers in rising priority: a later label hides an earlier one. */
function buildLabelLayers(palette: MapPalette): SymbolLayerSpecification[] {
  function buildLabelLayer(
    kind: string,
    color: string,
    [minzoom, maxzoom]: [number, number],
    layout: SymbolLayerSpecification['layout'],
  ): SymbolLayerSpecification {
    return {
      id: `${kind}-label`,
      type: 'symbol',
      ...selectFeatures('label', kind),
      minzoom,
      maxzoom,
      layout: {
        'text-field': ['get', 'name'],
        'text-font': MAP_FONTS.medium,
        'text-max-width': 7,
        ...layout,
      },
      paint: { 'text-color': color, 'text-halo-color': palette.halo, 'text-halo-width': 1.2 },
    };
  }

  function buildStreetLabelLayer(kind: string, minzoom: number): SymbolLayerSpecification {
    return {
      ...buildLabelLayer(kind, palette.label, [minzoom, 24], {
        'symbol-placement': 'line',
        'symbol-spacing': 220,
        'text-max-angle': 25,
        'text-padding': 6,
        'text-size': ['interpolate', ['linear'], ['zoom'], 13, 10, 18, 13.5],
      }),
      ...selectFeatures('street', kind),
    };
  }

  return [
    buildLabelLayer('tract', palette.label, [15, 24], {
      ...NEIGHBORHOOD_TEXT_LAYOUT,
      'text-padding': 40,
      'text-size': 11.5,
    }),
    buildLabelLayer('small_park', palette.parkLabel, [15.5, 24], { 'text-size': 11 }),
    buildStreetLabelLayer('local', 14),
    buildStreetLabelLayer('highway', 13),
    buildStreetLabelLayer('major', 13),
    buildLabelLayer('station', palette.station, [15, 24], {
      'text-anchor': 'top',
      'text-offset': [0, 0.65],
      'text-size': 11,
    }),
    buildLabelLayer('airport', palette.label, [11, 24], { 'text-size': 11.5 }),
    buildLabelLayer('park', palette.parkLabel, [11, 24], { 'text-padding': 8, 'text-size': 11.5 }),
    buildLabelLayer('neighborhood', palette.areaLabel, [11, 16], {
      ...NEIGHBORHOOD_TEXT_LAYOUT,
      'text-padding': 10,
      'text-size': ['interpolate', ['linear'], ['zoom'], 11, 9.5, 15, 13],
    }),
    buildLabelLayer('borough', palette.areaLabel, [0, 11], {
      'text-font': MAP_FONTS.bold,
      'text-size': ['interpolate', ['linear'], ['zoom'], 8, 11, 11, 17],
    }),
  ];
}

export function buildBaseStyle(theme: Theme, { hasLabels = true } = {}): MapStyle {
  const palette = getMapPalette(theme);
  return {
    version: 8,
    glyphs: 'asset://map/glyphs/{fontstack}/{range}.pbf',
    sources: {
      region: { type: 'vector', url: 'asset://map/tiles/region.json' },
      surroundings: { type: 'vector', url: 'asset://map/tiles/surroundings.json' },
    },
    layers: [...buildGeometryLayers(palette), ...(hasLabels ? buildLabelLayers(palette) : [])],
  };
}
