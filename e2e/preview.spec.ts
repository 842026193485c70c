import { expect, test } from '@playwright/test';

import { API_PORT } from './support/addresses';
import { generateEmail } from './support/api';

test.use({ viewport: { width: 1366, height: 800 } });

test('the control panel shows the code that signs in the framed app', async ({ page }) => {
  const email = generateEmail();
  const app = page.frameLocator('iframe');
  const latestCode = page.getByRole('status');
  await page.goto(`/?apiPort=${API_PORT}`);

  await app.getByLabel('Email address').fill(email);
  await app.getByRole('button', { name: 'Send my code' }).click();
  await page.getByLabel('Show the latest code for').fill(email);
  await expect(latestCode).toHaveText(/^\d{6}$/);
  await app.getByLabel('6-digit code').fill(await latestCode.innerText());

  await expect(app.getByLabel('Your name')).toBeVisible();
});
