// Takes the README's pictures from the demo's sample institute.
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { ApiClient } from './api-client';
import { findChromium } from './programs';
import { startServer } from './server-process';
import { ROOT } from './shell.js';

const SETTLE_MS = 1500;

const server = await startServer('demo', { env: { WEB_DIR: join(ROOT, 'app/dist') } });
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  await new ApiClient(server.url).post('/api/demo/reset', { now: '2027-03-08T05:30:00Z' });
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
  });
  page.setDefaultTimeout(30_000);
  const press = (name: RegExp): Promise<void> =>
    page.getByRole('button', { name }).filter({ visible: true }).first().click();
  const photograph = async (name: string, shown: RegExp): Promise<void> => {
    await page.getByText(shown).filter({ visible: true }).first().waitFor();
    await page.mouse.move(0, 0);
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: join(ROOT, 'docs/screenshots', `${name}.png`) });
  };

  await page.goto(server.url);
  await press(/Open the sample institute/);
  await photograph('home', /students have paid/);
  await page.goto(`${server.url}/reminders?view=upcoming`);
  await photograph('reminders', /Kindly pay/);
  await page.goto(`${server.url}/students`);
  await page.getByText('Overdue', { exact: true }).first().click();
  await page.waitForTimeout(SETTLE_MS);
  await press(/₹.*Overdue/);
  await photograph('student', /March 2027/);
  await press(/^Record payment/);
  await photograph('payment', /Save payment/);
} finally {
  await browser.close();
  await server.stop();
}
