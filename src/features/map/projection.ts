import type { Point } from '@/src/types/country';
import type { LonLat, Size } from '@/src/types/map';

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** In world map units of about 2 km. The map ends at 60° S, so it omits Antarctica. */
export const WORLD_SIZE: Size = { width: 20_000, height: 9_100 };

/** Parameters of the world map's Natural Earth projection, as d3-geo defines them. */
export const WORLD_PROJECTION = {
  /** Keeps Russia, Fiji, Samoa and Tonga whole, on the eastern side. */
  centralMeridian: 11.25,
  scale: 3_655,
  translate: { x: 10_000, y: 5_200 },
};

const NEWTON_ITERATION_COUNT = 4;

/** Inverts the Natural Earth polynomials of Šavrič, Jenny, Patterson, Petrovič and Hurni. */
export function unprojectPoint(point: Point): LonLat {
  const { centralMeridian, scale, translate } = WORLD_PROJECTION;
  const x = (point.x - translate.x) / scale;
  const y = (translate.y - point.y) / scale;

  let phi = y;
  for (let iteration = 0; iteration < NEWTON_ITERATION_COUNT; iteration += 1) {
    const phi2 = phi * phi;
    const phi4 = phi2 * phi2;
    const projectedY =
      phi * (1.007226 + phi2 * (0.015085 + phi4 * (-0.044475 + 0.028874 * phi2 - 0.005916 * phi4)));
    const derivative =
      1.007226 + phi2 * (0.045255 + phi4 * (-0.311325 + 0.259866 * phi2 - 0.065076 * phi4));
    phi -= (projectedY - y) / derivative;
  }

  const phi2 = phi * phi;
  const parallelLength =
    0.8707 + phi2 * (-0.131979 + phi2 * (-0.013791 + phi2 ** 3 * (0.003971 - 0.001529 * phi2)));
  return [centralMeridian + x / parallelLength / RADIANS_PER_DEGREE, phi / RADIANS_PER_DEGREE];
}

/** Lambert azimuthal equal-area projection with `center` at the origin, undistorted near it. */
export function createLocalProjection(center: LonLat, scale: number): (lonLat: LonLat) => Point {
  const sinCenter = Math.sin(center[1] * RADIANS_PER_DEGREE);
  const cosCenter = Math.cos(center[1] * RADIANS_PER_DEGREE);
  return ([longitude, latitude]) => {
    const lambda = (longitude - center[0]) * RADIANS_PER_DEGREE;
    const sinPhi = Math.sin(latitude * RADIANS_PER_DEGREE);
    const cosPhi = Math.cos(latitude * RADIANS_PER_DEGREE);
    const cosDistance = sinCenter * sinPhi + cosCenter * cosPhi * Math.cos(lambda);
    const factor = scale * Math.sqrt(2 / (1 + cosDistance));
    return {
      x: Math.round(factor * cosPhi * Math.sin(lambda)),
      y: Math.round(factor * (sinCenter * cosPhi * Math.cos(lambda) - cosCenter * sinPhi)),
    };
  };
}
