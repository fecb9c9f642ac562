// Renders assets/icon.svg to every icon file of the native projects.

import { readFileSync } from 'node:fs';
import { chromium, type Page } from '@playwright/test';
import which from 'which';
import { ICON_FILES, type IconFile } from './iconFiles';

async function renderIcon(page: Page, svg: string, iconFile: IconFile): Promise<void> {
  await page.setViewportSize({ width: iconFile.sizePixels, height: iconFile.sizePixels });
  await page.setContent(`
    <style>
      #frame { position: fixed; inset: 0; overflow: hidden }
      ${iconFile.cssRules.join('\n')}
    </style>
    <div id="frame">${svg}</div>
  `);
  await page.screenshot({ path: iconFile.path, omitBackground: true });
}

async function renderAllIcons(): Promise<void> {
  const svg = readFileSync('assets/icon.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: which.sync('chromium') });
  try {
    const page = await browser.newPage();
    for (const iconFile of ICON_FILES) {
      await renderIcon(page, svg, iconFile);
      console.log(iconFile.path);
    }
  } finally {
    await browser.close();
  }
}

void renderAllIcons();
