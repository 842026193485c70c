import { existsSync } from 'node:fs';

import { type StyleSpecification, validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { buildBaseStyle, FIRST_LABEL_LAYER_ID } from '../../components/map/baseStyle';
import { darkTheme, lightTheme, type Theme } from '../../styles/theme';
import { buildPinsOverlay, buildPulseOverlay, buildRoutesOverlay } from './activityOverlays';

function buildMapTabStyle(theme: Theme) {
  const style = buildBaseStyle(theme);
  for (const { id, data, layers } of [
    buildPulseOverlay([], true, theme),
    buildRoutesOverlay([], theme),
    buildPinsOverlay([], [], theme),
  ]) {
    style.sources[id] = { type: 'geojson', data };
    style.layers.push(...layers.map((layer) => ({ ...layer, source: id })));
  }
  return style;
}

test.each([lightTheme, darkTheme])('the $scheme style is valid', (theme) => {
  expect(validateStyleMin(buildMapTabStyle(theme) as StyleSpecification)).toEqual([]);
});

test('a map whose tiles have not loaded has the color of land', () => {
  const [lowestLayer] = buildBaseStyle(lightTheme).layers;

  expect(lowestLayer?.paint).toEqual({ 'background-color': '#EEF1EE' });
});

test('every text layer uses a font whose glyphs are bundled', () => {
  const layersWithoutGlyphs = buildMapTabStyle(lightTheme).layers.filter(
    (layer) =>
      layer.type === 'symbol' &&
      layer.layout?.['text-field'] &&
      !existsSync(`native-assets/map/glyphs/${layer.layout['text-font']}/0-255.pbf`),
  );

  expect(layersWithoutGlyphs).toEqual([]);
});

test('FIRST_LABEL_LAYER_ID is the lowest label layer', () => {
  const lowestLabelLayer = buildBaseStyle(lightTheme).layers.find(({ type }) => type === 'symbol');

  expect(lowestLabelLayer?.id).toBe(FIRST_LABEL_LAYER_ID);
});
