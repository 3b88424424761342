// Draws the app's mark, a receipt with a tick, into assets/. Needs Chromium: set CHROMIUM_PATH.
import { chromium } from '@playwright/test';
import { fileURLToPath } from 'node:url';

const INDIGO = '#2D0A7D';
const mark = (scale) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" stroke-linecap="round" stroke-linejoin="round">
    <path d="M34 22h32a5 5 0 0 1 5 5v50l-7-4.5-7 4.5-7-4.5-7 4.5-7-4.5-7 4.5V27a5 5 0 0 1 5-5z" fill="#fff" stroke="#fff" stroke-width="2"/>
    <path d="M38 34h24M38 43h13" stroke="${INDIGO}" stroke-width="4"/>
    <circle cx="66" cy="63" r="15" fill="#F59E0B" stroke="${INDIGO}" stroke-width="3.5"/>
    <path d="m59.5 63.5 4.5 4.5 8.5-9.5" fill="none" stroke="${INDIGO}" stroke-width="4"/>
  </g>`;
const ground = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${INDIGO}"/>`;

const pictures = [
  ['icon', 1024, ground(0) + mark(1)],
  ['mark', 1024, mark(0.72)],
  ['favicon', 96, ground(22) + mark(1.2)],
  ['logo', 264, ground(50) + mark(0.95)],
];

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
for (const [name, size, shapes] of pictures) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${shapes}</svg>`,
  );
  const path = fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
