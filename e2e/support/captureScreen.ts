import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { getMap, waitForMapIdle } from './map';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');
/** Time for layout and sheets to come to rest after a change of size or color scheme. */
const LAYOUT_DELAY_MS = 500;
/** The simulated phone's banner is not part of the screen, and would cover its header. */
const HIDE_NOTIFICATION_BANNER = '.notification-banner { visibility: hidden; }';

const VARIANTS = [
  { name: 'light-390', colorScheme: 'light', width: 390, height: 844 },
  { name: 'light-360', colorScheme: 'light', width: 360, height: 640 },
  { name: 'dark-360', colorScheme: 'dark', width: 360, height: 640 },
  { name: 'dark-390', colorScheme: 'dark', width: 390, height: 844 },
] as const;

/** SCREEN_VARIANTS, a comma-separated list of variant names, shortens a run. */
const selectedVariants = VARIANTS.filter(
  ({ name }) => process.env.SCREEN_VARIANTS?.split(',').includes(name) ?? true,
);

async function applyVariant(page: Page, variant: (typeof VARIANTS)[number]): Promise<void> {
  await page.setViewportSize({ width: variant.width, height: variant.height });
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  if (await getMap(page).isVisible()) {
    await waitForMapIdle(page);
  }
}

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    // react-native-web removes the role of a modal that another one covers, but keeps aria-modal.
    .exclude('[aria-modal]:not([role])')
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Saves the current screen in each size and color scheme, and checks each with axe. */
export async function captureScreen(page: Page, screenName: string): Promise<void> {
  for (const variant of selectedVariants) {
    await applyVariant(page, variant);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, variant.name, `${screenName}.png`),
      style: HIDE_NOTIFICATION_BANNER,
    });
    expect
      .soft(await listAccessibilityViolations(page), `${screenName} ${variant.name}`)
      .toEqual([]);
  }
  await applyVariant(page, VARIANTS[0]);
}
