import type { FlagArtwork } from '@/src/types/flag';

import { FLAG_IMAGES } from './generated/flagImages';
import generatedFlags from './generated/flags.json';

const artworkByAsset: Record<string, FlagArtwork> = generatedFlags;

export function getFlagArtwork(flagAsset: string): FlagArtwork {
  return artworkByAsset[flagAsset];
}

/** Returns the bundled PNG of a flag whose artwork has no `shapes`. */
export function getFlagImage(flagAsset: string): number {
  return FLAG_IMAGES[flagAsset];
}
