// Renders the app's icons and splash image from assets/mascot.svg.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { palettes } from '@/src/theme/palettes';

import { findChromium } from './findChromium';

interface IconDefinition {
  name: string;
  size: number;
  /** The mascot's width as a share of `size`. Android masks all but the central 61% circle. */
  scale: number;
  background?: string;
  isMonochrome?: boolean;
}

const ICONS: IconDefinition[] = [
  { name: 'icon', size: 1024, scale: 0.82, background: palettes.light.accent },
  { name: 'adaptive-icon', size: 1024, scale: 0.56 },
  { name: 'monochrome-icon', size: 1024, scale: 0.56, isMonochrome: true },
  { name: 'notification-icon', size: 96, scale: 1, isMonochrome: true },
  { name: 'splash-icon', size: 1024, scale: 0.88 },
];

// Makes the fills white and the dark outline transparent, by deriving alpha from the green channel.
const MONOCHROME_MATRIX = '0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  0 2.5 0 0 -0.5';

const mascotUrl = `data:image/svg+xml;base64,${readFileSync('assets/mascot.svg', 'base64')}`;

function createIconHtml({ scale, background = 'none', isMonochrome }: IconDefinition): string {
  return `
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
      <img src="${mascotUrl}" style="width: ${scale * 100}vw; filter: ${isMonochrome ? 'url(#monochrome)' : 'none'}">
      <svg style="position: fixed">
        <filter id="monochrome" color-interpolation-filters="sRGB">
          <feColorMatrix values="${MONOCHROME_MATRIX}" />
        </filter>
      </svg>
    </body>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
    await page.setContent(createIconHtml(icon));
    await page.screenshot({ path: `assets/${icon.name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
