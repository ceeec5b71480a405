import L from 'leaflet';
import type { MapLayer } from '../../../src/domain/settings';
import { CANADA_RING, STATE_RINGS, traceRings } from './outlines';
import { createField, TILE_SIZE, traceContours, type Field } from './terrain';

export type BaseStyle = MapLayer | 'darkStreet' | 'offline';

interface Palette {
  water: string;
  land: string;
  /** Red, green and blue. */
  woods: [number, number, number];
  border: string;
  road?: { minor: string; major: string };
  contour?: string;
}

const PALETTES: Record<Exclude<BaseStyle, 'offline'>, Palette> = {
  street: {
    water: '#AAD3E8',
    land: '#F1F0EA',
    woods: [205, 229, 198],
    border: '#B9B5C4',
    road: { minor: '#FFFFFF', major: '#F7D57F' },
  },
  darkStreet: {
    water: '#173247',
    land: '#2B383E',
    woods: [40, 68, 58],
    border: '#62767F',
    road: { minor: '#3F4F56', major: '#63614A' },
  },
  topo: {
    water: '#A6D1E6',
    land: '#E9EDD9',
    woods: [214, 229, 196],
    border: '#A39FB0',
    contour: '#C3C2A0',
  },
  satellite: {
    water: '#16344A',
    land: '#5A6B3E',
    woods: [28, 56, 32],
    border: '#FFFFFF66',
  },
};

const MIN_DETAIL_ZOOM = 9;
const TEXTURE_SIZE = 64;

/** Covers the tile with `color`, as opaque as `getOpacity` says for each pixel. */
function paintTexture(
  context: CanvasRenderingContext2D,
  color: number[],
  getOpacity: Field,
) {
  // A border of one texel makes the smoothing continue across tiles.
  const size = TEXTURE_SIZE + 2;
  const texelSize = TILE_SIZE / TEXTURE_SIZE;
  const image = new ImageData(size, size);
  for (let index = 0; index < size * size; index++) {
    const opacity = getOpacity(
      ((index % size) - 1) * texelSize,
      (Math.floor(index / size) - 1) * texelSize,
    );
    image.data.set([...color, 255 * opacity], index * 4);
  }
  const texture = new OffscreenCanvas(size, size);
  texture.getContext('2d')?.putImageData(image, 0, 0);
  context.drawImage(
    texture,
    -texelSize,
    -texelSize,
    size * texelSize,
    size * texelSize,
  );
}

function strokePath(
  context: CanvasRenderingContext2D,
  path: Path2D,
  color: string,
  width: number,
) {
  Object.assign(context, {
    strokeStyle: color,
    lineWidth: width,
    lineCap: 'round',
  });
  context.stroke(path);
}

function paintTile(
  context: CanvasRenderingContext2D,
  tile: L.Coords,
  style: BaseStyle,
) {
  const tileArea = new Path2D(`M0 0H${TILE_SIZE}V${TILE_SIZE}H0Z`);
  context.fillStyle = style === 'offline' ? '#D5D7D8' : PALETTES[style].water;
  context.fill(tileArea);
  if (style === 'offline') {
    return strokePath(context, tileArea, '#C6C9CB', 1);
  }

  const { land, woods, border, road, contour } = PALETTES[style];
  context.clip(traceRings([...STATE_RINGS, CANADA_RING], tile));
  context.fillStyle = land;
  context.fill(tileArea);

  // The same relief serves two zoom levels, and is then replaced by a finer one.
  const isDetailed = tile.z >= MIN_DETAIL_ZOOM;
  const wavelength = (isDetailed ? 170 : 50) * 2 ** (tile.z % 2);
  const relief = createField(tile, wavelength);
  if (style === 'satellite') {
    const canopy = createField(tile, 9);
    paintTexture(
      context,
      woods,
      (x, y) => 2.2 * relief(x, y) + 0.6 * canopy(x, y) - 0.65,
    );
  } else {
    paintTexture(
      context,
      woods,
      (x, y) => (relief(x, y) - 0.45) * (road ? 30 : 5),
    );
  }
  if (isDetailed && contour) {
    strokePath(context, traceContours(relief, 0.04), contour, 0.7);
  }
  if (isDetailed && road) {
    strokePath(
      context,
      traceContours(createField(tile, wavelength * 2.3), 0.22),
      road.minor,
      3,
    );
    strokePath(
      context,
      traceContours(createField(tile, wavelength * 5), 0.5),
      road.major,
      4.5,
    );
  }
  strokePath(context, traceRings(STATE_RINGS, tile), border, 1.2);
}

class DrawnLayer extends L.GridLayer {
  constructor(private readonly style: BaseStyle) {
    super({ noWrap: true, updateWhenZooming: false });
  }

  protected createTile(tile: L.Coords): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = TILE_SIZE * devicePixelRatio;
    const context = canvas.getContext('2d');
    if (context) {
      context.scale(devicePixelRatio, devicePixelRatio);
      paintTile(context, tile, this.style);
    }
    return canvas;
  }
}

export function createBaseLayer(style: BaseStyle): L.Layer {
  return new DrawnLayer(style);
}
