import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { SMALL_PHONE } from './fit';

const OTHER_SIZES = {
  320: SMALL_PHONE,
  // Screens scroll inside the window, so only a tall one shows what lies further down.
  tall: { width: 320, height: 1920 },
  1280: { width: 1280, height: 800 },
};
const LAYOUT_MS = 400;

async function photograph(page: Page, path: string) {
  await page.waitForTimeout(LAYOUT_MS);
  await page.screenshot({ path, animations: 'disabled' });
}

async function seriousFindings(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 300)}`),
    );
}

/** Checks what is on screen for access faults, and saves its picture if SCREENSHOT_DIR is set. */
export async function checkScreen(page: Page, name: string, { allSizes = false } = {}) {
  const folder = process.env.SCREENSHOT_DIR;
  if (folder) await photograph(page, join(folder, `${name}.png`));
  if (folder && allSizes) {
    const usual = page.viewportSize()!;
    for (const [suffix, size] of Object.entries(OTHER_SIZES)) {
      await page.setViewportSize(size);
      await photograph(page, join(folder, `${name}-${suffix}.png`));
    }
    await page.setViewportSize(usual);
  }
  // Polled, because text that is still fading in reads as low in contrast.
  await expect
    .configure({ soft: true })
    .poll(() => seriousFindings(page), { message: `access faults on ${name}`, timeout: 15_000 })
    .toEqual([]);
}
