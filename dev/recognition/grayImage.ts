import type { TextFrame } from '@/domain/order/types';

export interface RgbaImage {
  data: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
}

/** One luminance byte per pixel, in row-major order. */
export interface GrayImage {
  pixels: Uint8ClampedArray;
  width: number;
  height: number;
}

type Vector = { x: number; y: number };

/** Converts to luminance over a white background. */
export function convertToGray({ data, width, height }: RgbaImage): GrayImage {
  const pixels = new Uint8ClampedArray(width * height);
  for (let index = 0, offset = 0; index < pixels.length; index++, offset += 4) {
    const luminance = (77 * data[offset]! + 150 * data[offset + 1]! + 29 * data[offset + 2]!) >> 8;
    pixels[index] = 255 - (((255 - luminance) * (data[offset + 3]! + 1)) >> 8);
  }
  return { pixels, width, height };
}

export function cropImage(image: GrayImage, { left, top, width, height }: TextFrame): GrayImage {
  const pixels = new Uint8ClampedArray(width * height);
  for (let y = 0; y < height; y++) {
    const offset = (top + y) * image.width + left;
    pixels.set(image.pixels.subarray(offset, offset + width), y * width);
  }
  return { pixels, width, height };
}

/** Catmull-Rom kernel. */
function calculateCubicWeight(distance: number): number {
  if (distance < 1) return (1.5 * distance - 2.5) * distance * distance + 1;
  return distance < 2 ? ((-0.5 * distance + 2.5) * distance - 4) * distance + 2 : 0;
}

/** Scales each row and transposes the result, so that two calls scale both axes. The outside is white. */
function scaleRowsAndTranspose(image: GrayImage, scale: number, margin: number): GrayImage {
  const length = Math.round(image.width * scale) + 2 * margin;
  const pixels = new Uint8ClampedArray(length * image.height);
  const kernelScale = Math.max(1, 1 / scale);
  const inkSums = new Float32Array(image.height);
  for (let targetX = 0; targetX < length; targetX++) {
    const center = (targetX - margin + 0.5) / scale - 0.5;
    let weightSum = 0;
    inkSums.fill(0);
    for (let x = Math.ceil(center - 2 * kernelScale); x <= center + 2 * kernelScale; x++) {
      const weight = calculateCubicWeight(Math.abs(x - center) / kernelScale);
      weightSum += weight;
      if (x < 0 || x >= image.width) continue;
      for (let y = 0; y < image.height; y++)
        inkSums[y]! += weight * (255 - image.pixels[y * image.width + x]!);
    }
    for (let y = 0; y < image.height; y++) pixels[targetX * image.height + y] = 255 - inkSums[y]! / weightSum;
  }
  return { pixels, width: image.height, height: length };
}

/** Scales `image` and adds a white `margin`. Canvas and sharp resample differently, so neither is used. */
export const scaleImage = (image: GrayImage, scale: Vector, margin: Vector): GrayImage =>
  scaleRowsAndTranspose(scaleRowsAndTranspose(image, scale.x, margin.x), scale.y, margin.y);

/** Encodes as binary PGM, which Tesseract reads without decompression. */
export function encodePgm({ pixels, width, height }: GrayImage): Uint8Array {
  const header = new TextEncoder().encode(`P5\n${width} ${height}\n255\n`);
  const bytes = new Uint8Array(header.length + pixels.length);
  bytes.set(header);
  bytes.set(pixels, header.length);
  return bytes;
}

/** Builds an image from the columns at `sourceColumns`, where -1 stands for a white column. */
function selectColumns(image: GrayImage, sourceColumns: readonly number[]): GrayImage {
  const width = sourceColumns.length;
  const pixels = new Uint8ClampedArray(width * image.height).map((_, index) => {
    const x = sourceColumns[index % width]!;
    return x < 0 ? 255 : image.pixels[Math.floor(index / width) * image.width + x]!;
  });
  return { pixels, width, height: image.height };
}

const GAMMA_TABLE = Uint8ClampedArray.from({ length: 256 }, (_, value) => 255 * (value / 255) ** 0.7);

/** Lightens the gray pixels at the edges of strokes, which separates glyphs that nearly touch. */
export const thinStrokes = (image: GrayImage): GrayImage => ({
  ...image,
  pixels: image.pixels.map((value) => GAMMA_TABLE[value]!),
});

/** Inserts `spacing` white columns after each glyph. Tesseract drops the narrow glyphs of a tight "7.11". */
export function addLetterSpacing(image: GrayImage, spacing: number): GrayImage {
  const { pixels, width, height } = image;
  const sourceColumns: number[] = [];
  for (let x = 0, previousHasInk = false; x < width; x++) {
    let hasInk = false;
    for (let y = 0; y < height && !hasInk; y++) hasInk = pixels[y * width + x]! < 170;
    sourceColumns.push(x);
    if (previousHasInk && !hasInk) sourceColumns.push(...new Array<number>(spacing).fill(-1));
    previousHasInk = hasInk;
  }
  return selectColumns(image, sourceColumns);
}

/** Repeats `image` side by side. */
export const repeatImage = (image: GrayImage, count: number): GrayImage =>
  selectColumns(
    image,
    Array.from({ length: count * image.width }, (_, x) => x % image.width),
  );
