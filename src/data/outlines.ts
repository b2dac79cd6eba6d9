import type { Outline } from '@/src/types/map';

import generatedOutlines from './generated/outlines.json';

/** Outlines of the countries that are too small for the world map's level of detail, by id. */
export const smallStateOutlines = generatedOutlines as unknown as Partial<Record<string, Outline>>;
