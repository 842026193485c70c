import { expect, type Page } from '@playwright/test';

import type { LatLng } from '../../src/platform/mapTypes';

const PLAYBACK_RATE = 200;

export async function waitForGpsFix(page: Page): Promise<void> {
  await expect(page.getByText('Recording · GPS good')).toBeVisible();
}

/** Starts a recording from the Log screen. */
export async function startRoute(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Route' }).click();
  await page.getByRole('button', { name: 'Start route' }).click();
  await waitForGpsFix(page);
}

/** Moves the simulated device along `path`, by default the preview's half-mile walk. */
export function playWalk(page: Page, path?: LatLng[]): Promise<void> {
  return page.evaluate(
    (options) => window.stoopsweepPreview.playWalk(options.path, options.playbackRate),
    { path, playbackRate: PLAYBACK_RATE },
  );
}
