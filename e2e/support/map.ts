import { expect, type Locator, type Page } from '@playwright/test';

import type { InspectableMapElement, RenderedPoint } from '../../dev/preview/map/mapInspector';

/** Offset from a pin's tip to a point inside its image. It is inside a cluster's circle too. */
const TAP_OFFSET_Y = -12;

/** The topmost visible map of the page. */
export function getMap(page: Page): Locator {
  return page.locator('.maplibregl-map:visible').last();
}

/** Waits until the camera is at rest and every tile and overlay has loaded. */
export async function waitForMapIdle(page: Page): Promise<void> {
  await expect
    .poll(() => getMap(page).evaluate((map: InspectableMapElement) => map.mapInspector?.isIdle()), {
      timeout: 60_000,
    })
    .toBe(true);
}

export async function moveMap(
  page: Page,
  camera: { lat: number; lng: number; zoom: number },
): Promise<void> {
  await waitForMapIdle(page);
  await getMap(page).evaluate(
    (map: InspectableMapElement, { lat, lng, zoom }) => map.mapInspector?.jumpTo(lat, lng, zoom),
    camera,
  );
  await waitForMapIdle(page);
}

export function getMapZoom(page: Page): Promise<number | undefined> {
  return getMap(page).evaluate((map: InspectableMapElement) => map.mapInspector?.getZoom());
}

export function countRenderedFeatures(page: Page, layerId: string): Promise<number> {
  return getMap(page).evaluate(
    (map: InspectableMapElement, id) => map.mapInspector?.countRenderedFeatures(id) ?? 0,
    layerId,
  );
}

/** Lists the rendered pins and clusters whose properties include `expectedProperties`. */
export async function listPins(
  page: Page,
  expectedProperties: Record<string, unknown> = {},
): Promise<RenderedPoint[]> {
  const points = await getMap(page).evaluate(
    (map: InspectableMapElement) => map.mapInspector?.listRenderedPoints() ?? [],
  );
  return points.filter(
    ({ properties }) =>
      'kind' in properties &&
      Object.entries(expectedProperties).every(([name, value]) => properties[name] === value),
  );
}

/** Waits for a pin or cluster with `expectedProperties`, then taps it. */
export async function tapPin(
  page: Page,
  expectedProperties: Record<string, unknown>,
): Promise<void> {
  await expect(async () => {
    await waitForMapIdle(page);
    const [pin] = await listPins(page, expectedProperties);
    if (!pin) {
      throw new Error(`No rendered pin matches ${JSON.stringify(expectedProperties)}`);
    }
    await getMap(page).click({ position: { x: pin.x, y: pin.y + TAP_OFFSET_Y }, timeout: 10_000 });
  }).toPass({ timeout: 60_000 });
}
