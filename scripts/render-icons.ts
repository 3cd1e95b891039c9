// Renders the app's icons from frontend/assets/mark.svg.
// Usage: npx tsx scripts/render-icons.ts
import { chromium } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { FRONTEND_DIRECTORY, requireChromiumPath } from './environment';

const ASSETS_DIRECTORY = path.join(FRONTEND_DIRECTORY, 'assets');

const ICONS = [
  { fileName: 'icon.png', size: 1024, markWidth: '66%', background: '#0071AE' },
  // Android crops an adaptive icon to a circle of 61% of its width.
  { fileName: 'adaptive-icon.png', size: 1024, markWidth: '50%', background: 'transparent' },
  { fileName: 'notification-icon.png', size: 96, markWidth: '96%', background: 'transparent' },
];

async function renderIcons(): Promise<void> {
  const mark = await readFile(path.join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: requireChromiumPath() });
  for (const { fileName, size, markWidth, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <style>
        body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}; }
        svg { width: ${markWidth}; }
      </style>
      ${mark}`);
    await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
