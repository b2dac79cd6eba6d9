import type { BoundingBox, Point } from './country';

export interface Size {
  width: number;
  height: number;
}

/** Degrees. */
export type LonLat = [longitude: number, latitude: number];

/** A closed polygon boundary; the first point is not repeated at the end. */
export type Ring = Point[];

/** The point on land that stands for a country, or for one of its island groups. */
export interface Anchor extends Point {
  /** Radius of the largest circle inside the anchor's land mass, in world map units. */
  landRadius: number;
}

export interface Territory {
  /** Whether the largest land mass is under 30,000 km². */
  isTiny: boolean;
  /** Bounds without overseas parts. */
  mainBounds: BoundingBox;
  /** Of the main anchor's land mass. It can be abroad, as Vietnam's is. */
  centroid: LonLat;
  /** The main anchor comes first. */
  anchors: Anchor[];
}

/** An undistorted map of one country, in a coordinate system of its own. */
export interface Outline {
  countryPath: string;
  surroundingPath: string;
  mainBounds: BoundingBox;
  capitalPoint: Point;
}

/**
 * `x` and `y` are the world map point at the center of the viewport. Reanimated's `AnimatableValue`
 * accepts a type alias, but not an interface.
 */
export type Camera = {
  x: number;
  y: number;
  /** World map units per screen point; smaller is closer. */
  unitsPerPoint: number;
};

/** Colors by country id; a country without one has the land color. */
export type MapFills = Partial<Record<string, string>>;
