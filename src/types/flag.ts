/** The width of the coordinate system of every FlagShape. */
export const FLAG_VIEW_BOX_WIDTH = 3600;

export interface FlagShape {
  /** SVG path data. */
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
}

export interface FlagArtwork {
  /** Width divided by height. */
  aspectRatio: number;
  /** In painting order. Absent for a flag that is bundled as an image. */
  shapes?: FlagShape[];
  /** SVG path data of the edge of a flag that is not a rectangle. */
  outline?: string;
}
