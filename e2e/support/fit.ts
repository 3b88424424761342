import { expect, type Page } from '@playwright/test';

export const SMALL_PHONE = { width: 320, height: 640 };

const CONTROLS =
  'button, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch]';
const TARGET = 44;

const smallTargets = (page: Page) =>
  page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], target) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < target)
          .map((one) => `${one.ariaLabel} is ${one.offsetWidth} by ${one.offsetHeight}`),
      TARGET,
    );

const brokenSums = (page: Page) =>
  page
    .getByText(/^₹[\d,.]+$/)
    .filter({ visible: true })
    .evaluateAll((sums) =>
      sums
        .filter((sum) => {
          const lines = sum.clientHeight / parseFloat(getComputedStyle(sum).lineHeight);
          return sum.scrollWidth > sum.clientWidth || lines >= 2;
        })
        .map((sum) => `${sum.textContent} is cut or wrapped`),
    );

/** On a small phone, every control must be large enough for a thumb, and every sum whole. */
export async function checkFit(page: Page, name: string) {
  const usual = page.viewportSize()!;
  await page.setViewportSize(SMALL_PHONE);
  await expect
    .configure({ soft: true })
    .poll(async () => [...(await smallTargets(page)), ...(await brokenSums(page))], {
      message: `what does not fit on ${name}`,
    })
    .toEqual([]);
  await page.setViewportSize(usual);
}
