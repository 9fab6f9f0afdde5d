import { getBottom, getRight } from '@/domain/order/geometry';
import type { TextFrame } from '@/domain/order/types';
import { calculateMedian } from '@/domain/statistics';
import { cropImage, type GrayImage } from './grayImage';

const CROP_MARGIN = 2;
const INK_THRESHOLD = 140;
/** The share of a line's border that must have the background's color. A photo's is lower. */
const MIN_FLAT_BORDER_RATIO = 0.7;

export interface LineImage {
  /** Black text on white. */
  image: GrayImage;
  /** The bounds of the ink, in screenshot coordinates. */
  frame: TextFrame;
}

function listBorderValues({ pixels, width, height }: GrayImage): number[] {
  const values = [...pixels.subarray(0, width), ...pixels.subarray(-width)];
  for (let y = 0; y < height; y++) values.push(pixels[y * width]!, pixels[(y + 1) * width - 1]!);
  return values;
}

/** Returns the luminance of the text and of its background, or null when the background is not flat. */
function measureLevels(crop: GrayImage): { ink: number; background: number } | null {
  const borderValues = listBorderValues(crop);
  const border = calculateMedian(borderValues);
  const sortedValues = crop.pixels.slice().sort();
  const outlierCount = Math.floor(sortedValues.length * 0.02);
  const [darkest, lightest] = [
    sortedValues[outlierCount]!,
    sortedValues[sortedValues.length - 1 - outlierCount]!,
  ];
  const ink = border - darkest > lightest - border ? darkest : lightest;
  const contrast = Math.abs(ink - border);
  const isBackground = (value: number) => Math.abs(value - border) < 0.35 * contrast;
  if (borderValues.filter(isBackground).length < MIN_FLAT_BORDER_RATIO * borderValues.length) return null;
  // Highlighted text has another background than its border.
  const backgroundValues = sortedValues.filter(isBackground);
  return { ink, background: backgroundValues[backgroundValues.length >> 1]! };
}

/** Erases struck-through text, which Tesseract misreads and merges with the price beside it. */
function eraseStruckText({ pixels, width, height }: GrayImage): void {
  for (let y = Math.round(0.38 * height); y <= 0.62 * height; y++) {
    for (let x = 0, runStart = 0; x <= width; x++) {
      if (x < width && pixels[y * width + x]! < 200) continue;
      if (x - runStart > 1.7 * height) {
        for (let row = 0; row < height; row++) pixels.fill(255, row * width + runStart, row * width + x);
      }
      runStart = x + 1;
    }
  }
}

function findInkBounds({ pixels, width, height }: GrayImage): TextFrame | null {
  let [left, top, right, bottom] = [width, height, -1, -1];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (pixels[y * width + x]! >= INK_THRESHOLD) continue;
      left = Math.min(left, x);
      right = Math.max(right, x);
      top = Math.min(top, y);
      bottom = y;
    }
  }
  return bottom - top < 4 ? null : { left, top, width: right - left + 1, height: bottom - top + 1 };
}

/** Crops one line and normalizes its contrast, so dark mode, gray text and colored buttons all read alike. */
export function extractLineImage(screenshot: GrayImage, frame: TextFrame): LineImage | null {
  const left = Math.max(0, frame.left - CROP_MARGIN + 1);
  const top = Math.max(0, frame.top - CROP_MARGIN + 1);
  const width = Math.min(screenshot.width, getRight(frame) + CROP_MARGIN) - left;
  const height = Math.min(screenshot.height, getBottom(frame) + CROP_MARGIN) - top;
  const image = cropImage(screenshot, { left, top, width, height });
  const levels = measureLevels(image);
  if (!levels) return null;
  image.pixels = image.pixels.map((value) => (255 * (value - levels.ink)) / (levels.background - levels.ink));
  eraseStruckText(image);
  const bounds = findInkBounds(image);
  return bounds && { image, frame: { ...bounds, left: left + bounds.left, top: top + bounds.top } };
}
