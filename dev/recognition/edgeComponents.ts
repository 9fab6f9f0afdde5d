import type { TextFrame } from '@/domain/order/types';
import type { GrayImage } from './grayImage';

// Bound once: inside Jest's sandbox, a lookup of the global `Math` per pixel takes seconds per image.
const { abs, max, min } = Math;

/** Above JPEG ringing and most card borders, below the contrast of text behind a dialog's scrim. */
const MIN_EDGE_CONTRAST = 22;
/** An edge this many times weaker than the strongest one in its tile is a compression artifact. */
const MAX_CONTRAST_RATIO = 4;
const TILE_SHIFT = 3;

export interface EdgeComponent extends TextFrame {
  /** True for a box, pill or circle: no edge pixel lies in the middle of the frame. */
  isHollow: boolean;
}

/** Marks pixels that differ from their right or lower neighbor, whichever of the two is darker. */
function detectEdges({ pixels, width, height }: GrayImage): Uint8Array {
  const edges = new Uint8Array(pixels.length);
  const tileColumnCount = (width >> TILE_SHIFT) + 1;
  const tileMaxima = new Uint8Array(tileColumnCount * ((height >> TILE_SHIFT) + 1));
  const getTileIndex = (x: number, y: number) => (y >> TILE_SHIFT) * tileColumnCount + (x >> TILE_SHIFT);
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1, index = y * width + 1; x < width - 1; x++, index++) {
      const value = pixels[index]!;
      const contrast = max(abs(value - pixels[index + 1]!), abs(value - pixels[index + width]!));
      if (contrast < MIN_EDGE_CONTRAST) continue;
      edges[index] = contrast;
      const tileIndex = getTileIndex(x, y);
      if (contrast > tileMaxima[tileIndex]!) tileMaxima[tileIndex] = contrast;
    }
  }
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1, index = y * width + 1; x < width - 1; x++, index++) {
      if (edges[index] && edges[index]! * MAX_CONTRAST_RATIO < tileMaxima[getTileIndex(x, y)]!)
        edges[index] = 0;
    }
  }
  return edges;
}

function describeComponent(pixelIndexes: readonly number[], imageWidth: number): EdgeComponent {
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  for (const index of pixelIndexes) {
    const x = index % imageWidth;
    const y = (index - x) / imageWidth;
    left = min(left, x);
    right = max(right, x);
    top = min(top, y);
    bottom = max(bottom, y);
  }
  const inset = 0.25 * min(right - left, bottom - top);
  const isHollow = !pixelIndexes.some((index) => {
    const x = index % imageWidth;
    const y = (index - x) / imageWidth;
    return x >= left + inset && x <= right - inset && y >= top + inset && y <= bottom - inset;
  });
  return { left, top, width: right - left + 1, height: bottom - top + 1, isHollow };
}

/** Returns the 8-connected components of the edge map: glyphs, icons, rules, outlines and parts of photos. */
export function findEdgeComponents(image: GrayImage): EdgeComponent[] {
  const { width } = image;
  const edges = detectEdges(image);
  const neighborOffsets = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
  const components: EdgeComponent[] = [];
  for (let seedIndex = 0; seedIndex < edges.length; seedIndex++) {
    if (!edges[seedIndex]) continue;
    edges[seedIndex] = 0;
    const pixelIndexes = [seedIndex];
    for (let queueIndex = 0; queueIndex < pixelIndexes.length; queueIndex++) {
      for (let offsetIndex = 0; offsetIndex < neighborOffsets.length; offsetIndex++) {
        const neighborIndex = pixelIndexes[queueIndex]! + neighborOffsets[offsetIndex]!;
        if (!edges[neighborIndex]) continue;
        edges[neighborIndex] = 0;
        pixelIndexes.push(neighborIndex);
      }
    }
    components.push(describeComponent(pixelIndexes, width));
  }
  return components;
}
