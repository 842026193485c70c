import { randomUUID } from 'node:crypto';

import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import type { PreviewControlsPatch } from '../../dev/preview/previewTypes';
import type { CampaignRead, UserRead } from '../../src/api/generated/endpoints';
import { API_URL } from './addresses';
import { callApi, generateEmail, signInAccount, type Account } from './api';

interface DeviceOptions {
  /** Omitted: the device starts signed out. */
  account?: Account;
  controls?: PreviewControlsPatch;
  /** A deep link's path. */
  path?: string;
}

export interface TestOptions {
  /** False leaves only pins and routes on the map. Without a GPU, tiles take half of a test's CPU time. */
  hasMapTiles: boolean;
}

interface Fixtures {
  /** An empty Brooklyn campaign with rewards, used by this test alone. */
  campaign: CampaignRead;
  /** Creates an account that has joined `campaign`. */
  createAccount(displayName: string): Promise<Account>;
  /** Opens the app with its own storage. The test fails if the app throws an uncaught error. */
  openDevice(options?: DeviceOptions): Promise<Page>;
}

export const test = baseTest.extend<TestOptions & Fixtures>({
  hasMapTiles: [true, { option: true }],

  campaign: async ({}, provide) => {
    const campaign = await callApi<CampaignRead>('POST /dev/campaigns', {
      body: {
        name: `Clean Brooklyn ${randomUUID().slice(0, 6)}`,
        description: 'Block by block, from Greenpoint to Coney Island.',
        boroughNames: ['Brooklyn'],
        rewardsEnabled: true,
      },
    });
    await provide(campaign);
    await callApi(`POST /dev/campaigns/${campaign.id}/end`);
  },

  createAccount: async ({ campaign }, provide) => {
    await provide(async (displayName) => {
      const account = await signInAccount(generateEmail());
      await account.callApi('PATCH /me', { displayName });
      const user = await account.callApi<UserRead>(`POST /campaigns/${campaign.id}/join`);
      return { ...account, user };
    });
  },

  openDevice: async ({ browser, hasMapTiles }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async ({ account, controls, path = '/' } = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      if (!hasMapTiles) {
        await context.route('**/map/tiles/**/*.pbf', (route) => route.fulfill({ status: 204 }));
      }
      await context.addInitScript(
        (config) => {
          window.stoopsweepPreviewConfig = config;
        },
        { apiUrl: API_URL, token: account?.token, controls },
      );
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

/** Changes the simulated device's position, permissions or connectivity. */
export async function updateControls(page: Page, patch: PreviewControlsPatch): Promise<void> {
  await page.evaluate((controls) => window.stoopsweepPreview.updateControls(controls), patch);
}
