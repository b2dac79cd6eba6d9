import { readFileSync } from 'node:fs';

import sharp from 'sharp';

import type { Size } from '@/src/types/map';
import { getPackagePath, readPackageText } from '@/tools/data/files';

/** Current designs of the flags that are outdated in svg-country-flags, keyed by flagAsset. */
const CORRECTED_SVGS: Record<string, string> = {
  hn: readPackageText('svg-country-flags/svg/hn.svg').replaceAll('#0073cf', '#0d3b99'),
  // flag-icons crops flags to 4:3, so the fields of these two are widened to their true ratios.
  kg: readPackageText('flag-icons/flags/4x3/kg.svg')
    .replace('0 0 640 480', '-80 0 800 480')
    .replace('M0 0h640v480H0Z', 'M-80 0h800v480H-80Z'),
  ss: readPackageText('flag-icons/flags/4x3/ss.svg').replaceAll('640', '960'),
  sy: readFileSync(new URL('artwork/sy.svg', import.meta.url), 'utf8'),
  va: readPackageText('flag-icons/flags/1x1/va.svg'),
};

export function readFlagSvg(flagAsset: string): string {
  return CORRECTED_SVGS[flagAsset] ?? readPackageText(`svg-country-flags/svg/${flagAsset}.svg`);
}

/** Returns an SVG or PNG `image` as a PNG of exactly `size`. */
export function rasterizeImage(image: Buffer, size: Size): Promise<Buffer> {
  return sharp(image)
    .resize({ ...size, fit: 'fill' })
    .png()
    .toBuffer();
}

/** Returns the package's own rendering where it is current, as renderers differ on complex SVGs. */
export function readFlagImage(flagAsset: string): Buffer {
  return flagAsset in CORRECTED_SVGS
    ? Buffer.from(CORRECTED_SVGS[flagAsset])
    : readFileSync(getPackagePath(`svg-country-flags/png1000px/${flagAsset}.png`));
}
