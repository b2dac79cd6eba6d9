import sharp from 'sharp';

import type { Size } from '@/src/types/map';

const BLUR_SIGMA = 3.5;

/**
 * The line along which an emblem spells its country's name, which would give away the answer to a
 * flag question. Keyed by flagAsset, in pixels of the 720 px wide image.
 */
const LETTERING: Record<string, { path: string; thickness: number }> = {
  af: { path: 'M314 386Q360 400 408 386', thickness: 24 },
  bn: { path: 'M297 251Q358 299 419 251', thickness: 19 },
  bo: { path: 'M335 247C340 214 382 214 387 247', thickness: 10 },
  cr: { path: 'M191 200Q216 183 242 200', thickness: 8 },
  do: { path: 'M333 274Q360 286 387 274', thickness: 8 },
  eg: { path: 'M318 303Q360 312 403 303', thickness: 15 },
  ni: { path: 'M299 216a61 61 0 0 1 122 0a61 61 0 0 1-122 0', thickness: 13 },
  py: { path: 'M330 221a37 37 0 1 1 60 0', thickness: 13 },
  sv: { path: 'M337 261a60 60 0 1 1 48 0', thickness: 13 },
};

/** Blurs the country's name in the PNG `image`, if the flag has it. */
export async function blurLettering(flagAsset: string, image: Buffer, size: Size): Promise<Buffer> {
  if (!(flagAsset in LETTERING)) return image;

  const { path, thickness } = LETTERING[flagAsset];
  const mask = `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}">
    <path d="${path}" fill="none" stroke="#000" stroke-width="${thickness}"/>
  </svg>`;
  const blurredLettering = await sharp(image)
    .blur(BLUR_SIGMA)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .toBuffer();
  return sharp(image)
    .composite([{ input: blurredLettering }])
    .toBuffer();
}
