import type { Feature } from 'geojson';

import type { AreaOutline, RankedArea } from '../../api/generated/endpoints';
import { buildFeatureCollection } from '../../components/map/mapGeometry';
import type { MapOverlay } from '../../platform/mapTypes';
import type { Theme } from '../../styles/theme';

export const MIN_SHADE_OPACITY = 0.24;
export const MAX_SHADE_OPACITY = 0.96;

/** The square root keeps the differences among typical areas visible next to an outlier. */
export function getShadeOpacity({ rank, bags }: RankedArea, maxBags: number): number {
  if (rank === null) return 0;
  const share = maxBags > 0 ? Math.sqrt(bags / maxBags) : 0;
  return MIN_SHADE_OPACITY + (MAX_SHADE_OPACITY - MIN_SHADE_OPACITY) * share;
}

function buildOutlineFeature({ coordinates }: AreaOutline, opacity = 0): Feature {
  return {
    type: 'Feature',
    geometry: { type: 'MultiPolygon', coordinates },
    properties: { opacity },
  };
}

/** `areas` must be ordered by rank. */
export function buildShadingOverlay(
  outlines: AreaOutline[],
  areas: RankedArea[],
  theme: Theme,
): MapOverlay {
  const maxBags = areas[0]?.bags ?? 0;
  const opacities = new Map(areas.map((area) => [area.id, getShadeOpacity(area, maxBags)]));
  return {
    id: 'area-shading',
    data: buildFeatureCollection(
      outlines.map((outline) => buildOutlineFeature(outline, opacities.get(outline.id))),
    ),
    layers: [
      {
        id: 'area-fill',
        type: 'fill',
        paint: { 'fill-color': theme.colors.accent, 'fill-opacity': ['get', 'opacity'] },
      },
      {
        id: 'area-border',
        type: 'line',
        paint: {
          'line-color': theme.colors.background,
          'line-width': ['interpolate', ['linear'], ['zoom'], 8, 0.2, 12, 1.2],
        },
      },
    ],
  };
}

export function buildSelectionOverlay(outline: AreaOutline | undefined, theme: Theme): MapOverlay {
  return {
    id: 'area-selection',
    data: buildFeatureCollection(outline ? [buildOutlineFeature(outline)] : []),
    layers: [
      {
        id: 'area-selection-border',
        type: 'line',
        layout: { 'line-join': 'round' },
        paint: {
          'line-color': theme.colors.text,
          'line-width': ['interpolate', ['linear'], ['zoom'], 8, 0.7, 12, 2],
        },
      },
    ],
  };
}
