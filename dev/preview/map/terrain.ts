// Invented relief and roads, so that the preview's layers need no tile server.

export const TILE_SIZE = 256;

/** Returns a value from 0 to 1 for a pixel of one tile. */
export type Field = (x: number, y: number) => number;

function hashCorner(x: number, y: number): number {
  const value = Math.sin(x * 127.1 + y * 311.7) * 43758.5453;
  return value - Math.floor(value);
}

function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction * fraction * (3 - 2 * fraction);
}

function sampleNoise(x: number, y: number): number {
  const [column, row] = [Math.floor(x), Math.floor(y)];
  const sampleRow = (index: number) =>
    interpolate(
      hashCorner(column, index),
      hashCorner(column + 1, index),
      x - column,
    );
  return interpolate(sampleRow(row), sampleRow(row + 1), y - row);
}

/** Returns smooth noise with hills about `wavelength` pixels apart. */
export function createField(
  tile: { x: number; y: number },
  wavelength: number,
): Field {
  return (x, y) => {
    const worldX = (tile.x * TILE_SIZE + x) / wavelength;
    const worldY = (tile.y * TILE_SIZE + y) / wavelength;
    // Rotating each octave hides the noise's square grid.
    return (
      0.68 *
        sampleNoise(0.8 * worldX + 0.6 * worldY, 0.8 * worldY - 0.6 * worldX) +
      0.32 *
        sampleNoise(1.9 * worldX - 0.7 * worldY, 1.9 * worldY + 0.7 * worldX)
    );
  };
}

const CELL_SIZE = 8;
const CORNER_OFFSETS = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
] as const;

/** Traces where `field` crosses a multiple of `interval`, by marching squares. */
export function traceContours(field: Field, interval: number): Path2D {
  const path = new Path2D();
  // One cell beyond each edge, so that wide strokes continue across tiles.
  for (let top = -CELL_SIZE; top <= TILE_SIZE; top += CELL_SIZE) {
    for (let left = -CELL_SIZE; left <= TILE_SIZE; left += CELL_SIZE) {
      const corners = CORNER_OFFSETS.map(([column, row]) => {
        const [x, y] = [left + column * CELL_SIZE, top + row * CELL_SIZE];
        return { x, y, level: field(x, y) / interval };
      });
      const levels = corners.map(corner => corner.level);
      for (
        let level = Math.ceil(Math.min(...levels));
        level < Math.max(...levels);
        level++
      ) {
        let crossingCount = 0;
        corners.forEach((from, index) => {
          const to = corners.at(index - 1) ?? from;
          if (from.level < level !== to.level < level) {
            const fraction = (level - from.level) / (to.level - from.level);
            path[crossingCount++ % 2 === 0 ? 'moveTo' : 'lineTo'](
              from.x + (to.x - from.x) * fraction,
              from.y + (to.y - from.y) * fraction,
            );
          }
        });
      }
    }
  }
  return path;
}
