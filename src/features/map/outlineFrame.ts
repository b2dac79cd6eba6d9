import type { BoundingBox } from '@/src/types/country';

import { createBounds, getCenter, getSize, mergeBounds } from './bounds';

export const OUTLINE_ASPECT_RATIOS = { phone: 1.5, tablet: 2 };

/** Share of an outline map's width or height that the main territory takes. */
const TERRITORY_SHARE = 0.84;

/** Returns the area that an outline map of `aspectRatio` shows around `mainBounds`. */
export function getOutlineFrame(mainBounds: BoundingBox, aspectRatio: number): BoundingBox {
  const size = getSize(mainBounds);
  const width = Math.max(size.width, size.height * aspectRatio) / TERRITORY_SHARE;
  return createBounds(getCenter(mainBounds), { width, height: width / aspectRatio });
}

/** Returns the area that needs land data: what any of `OUTLINE_ASPECT_RATIOS` shows. */
export function getOutlineExtent(mainBounds: BoundingBox): BoundingBox {
  return mergeBounds(
    Object.values(OUTLINE_ASPECT_RATIOS).map((ratio) => getOutlineFrame(mainBounds, ratio)),
  );
}
