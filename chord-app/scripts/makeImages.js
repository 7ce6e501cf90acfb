// Draws the icon, splash image and favicon from assets/images/mark.svg.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

import { launchOptions } from '../e2e/support/chromium.js';

const IMAGES = [
  { name: 'icon', size: 1024, zoom: 1.5, background: '#0a0e17' },
  // Also Android's adaptive icon, which crops to the middle two thirds.
  { name: 'splash', size: 1024, zoom: 1, background: 'transparent' },
  { name: 'favicon', size: 64, zoom: 1.95, background: 'transparent' },
];

const imagePath = (name) => fileURLToPath(new URL(`../assets/images/${name}`, import.meta.url));
const mark = readFileSync(imagePath('mark.svg'), 'utf8');
const browser = await chromium.launch(launchOptions());
for (const { name, size, zoom, background } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<style>body{margin:0;overflow:hidden;background:${background}}svg{scale:${zoom}}</style>${mark}`
  );
  await page.screenshot({ path: imagePath(`${name}.png`), omitBackground: true });
}
await browser.close();
