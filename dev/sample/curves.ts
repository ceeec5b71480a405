import { getItem } from './lookup';
import type { Random } from './random';
import type { Offset } from './types';

const VERTEX_SPACING_M = 18;
const WAVELENGTHS_M = [2600, 1500, 900, 560, 350, 220, 140, 90];
const AMPLITUDE_PER_WAVELENGTH = 0.065;

/** Samples the Catmull-Rom spline through `points`, from `index` to `index + 1`. */
export function sampleSpline(points: Offset[], index: number): Offset[] {
  const start = getItem(points, index);
  const end = getItem(points, index + 1);
  const before = points[index - 1] ?? start;
  const after = points[index + 2] ?? end;
  const distance = Math.hypot(end[0] - start[0], end[1] - start[1]);
  const stepCount = Math.ceil(distance / VERTEX_SPACING_M);

  function interpolate(axis: 0 | 1, t: number): number {
    const startTangent = (end[axis] - before[axis]) / 2;
    const endTangent = (after[axis] - start[axis]) / 2;
    return (
      (2 * t ** 3 - 3 * t ** 2 + 1) * start[axis] +
      (t ** 3 - 2 * t ** 2 + t) * startTangent +
      (3 * t ** 2 - 2 * t ** 3) * end[axis] +
      (t ** 3 - t ** 2) * endTangent
    );
  }

  return Array.from({ length: stepCount + 1 }, (_, step) => [
    interpolate(0, step / stepCount),
    interpolate(1, step / stepCount),
  ]);
}

/**
 * Creates a random distortion of the plane that keeps the origin fixed. It is a rotation
 * followed by sinusoidal shears, each a bijection, so distorted trails meander but still
 * meet at their junctions and nowhere else.
 */
export function createDistortion(random: Random, sinuosity: number) {
  const rotation = random.drawNumber(0, 2 * Math.PI);
  const scale = random.drawNumber(0.8, 1.3);
  const waves = WAVELENGTHS_M.map(wavelength => ({
    wavelength,
    direction: random.drawNumber(0, Math.PI),
    phase: random.drawNumber(0, 2 * Math.PI),
  }));

  return function distort([east, north]: Offset): Offset {
    let x = scale * (east * Math.cos(rotation) - north * Math.sin(rotation));
    let y = scale * (east * Math.sin(rotation) + north * Math.cos(rotation));
    for (const { wavelength, direction, phase } of waves) {
      const distance = x * Math.cos(direction) + y * Math.sin(direction);
      const angle = (2 * Math.PI * distance) / wavelength + phase;
      const amplitude = AMPLITUDE_PER_WAVELENGTH * sinuosity * wavelength;
      const shift = amplitude * (Math.sin(angle) - Math.sin(phase));
      x -= shift * Math.sin(direction);
      y += shift * Math.cos(direction);
    }
    return [x, y];
  };
}
