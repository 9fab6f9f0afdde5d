import {
  getBottom,
  getCenterY,
  measureHorizontalGap,
  measureVerticalOverlap,
  mergeFrames,
} from '@/domain/order/geometry';
import type { TextFrame } from '@/domain/order/types';
import { findEdgeComponents } from './edgeComponents';
import { estimateGlyphHeight, MIN_GLYPH_HEIGHT, selectGlyphs } from './glyphSelection';
import { cropImage, type GrayImage } from './grayImage';
import { createSpatialIndex } from './spatialIndex';

/** In line heights. A wider gap starts another line, which separates a name from its price as ML Kit does. */
const MAX_WORD_GAP = 0.85;

function isOnSameLine(run: TextFrame, next: TextFrame): boolean {
  // A comma or a quotation mark overlaps its neighbor less than a letter does.
  const [minHeight, maxHeight] = [Math.min(run.height, next.height), Math.max(run.height, next.height)];
  return measureVerticalOverlap(run, next) >= (minHeight < 0.5 * maxHeight ? 0.2 : 0.55) * minHeight;
}

/** Merges frames from left to right into runs on one line, wherever `canJoin` allows. */
function mergeIntoRuns(
  frames: readonly TextFrame[],
  glyphHeight: number,
  canJoin: (run: TextFrame, next: TextFrame) => boolean,
): TextFrame[] {
  const index = createSpatialIndex<TextFrame>(2 * glyphHeight);
  const runs = new Set<TextFrame>();
  for (const frame of [...frames].sort((left, right) => left.left - right.left)) {
    const [run = { ...frame }, ...otherRuns] = index
      .findNeighbors(frame, 2.5 * glyphHeight)
      .filter((other) => runs.has(other) && isOnSameLine(other, frame) && canJoin(other, frame))
      .sort((left, right) => measureVerticalOverlap(right, frame) - measureVerticalOverlap(left, frame));
    // A mark that precedes its line's first tall letter has started a run of its own.
    const marks = otherRuns.filter(
      (other) => other.height < 0.5 * glyphHeight || measureVerticalOverlap(other, run) > 0.7 * other.height,
    );
    marks.forEach((mark) => runs.delete(mark));
    runs.add(Object.assign(run, [frame, ...marks].reduce(mergeFrames, run)));
    index.addFrame(run, frame);
  }
  return Array.from(runs);
}

/** Text has two tones, with few pixels between them. */
function isPhoto(image: GrayImage, frame: TextFrame): boolean {
  const values = cropImage(image, frame).pixels.sort();
  const [darkest, lightest] = [
    values[values.length >> 5]!,
    values[values.length - 1 - (values.length >> 5)]!,
  ];
  const margin = 0.2 * (lightest - darkest);
  return (
    values.filter((value) => value > darkest + margin && value < lightest - margin).length >
    0.4 * values.length
  );
}

/** Locates the single-line runs of text in a screenshot, in any color on any flat background. */
export function detectLineFrames(image: GrayImage): TextFrame[] {
  const components = findEdgeComponents(image);
  const glyphHeight = estimateGlyphHeight(components);
  if (Number.isNaN(glyphHeight)) return [];

  const continuesWord = (word: TextFrame, glyph: TextFrame) =>
    measureHorizontalGap(word, glyph) <=
    0.25 * Math.min(2 * glyphHeight, Math.max(word.height, glyph.height));
  const words = mergeIntoRuns(selectGlyphs(components, glyphHeight), glyphHeight, continuesWord).filter(
    (word) => word.height < 1.8 * glyphHeight || word.width > 2.5 * word.height || !isPhoto(image, word),
  );

  function continuesLine(line: TextFrame, word: TextFrame): boolean {
    const [shorter, taller] = line.height < word.height ? [line, word] : [word, line];
    const textHeight = Math.max(shorter.height, glyphHeight);
    const isPunctuation =
      shorter === word && word.width < 0.6 * line.height && line.width > 1.5 * line.height;
    // A square shape is more likely a logo than a word with both ascenders and descenders.
    const maxHeightRatio = taller.width < 1.4 * taller.height ? 1.5 : 2;
    if (taller.height > maxHeightRatio * textHeight && !isPunctuation) return false;
    // Words on one baseline differ at the top and bottom by at most an ascender or a descender.
    const isWord = shorter.height >= 0.85 * glyphHeight && !isPunctuation;
    const overhang = Math.max(shorter.top - taller.top, getBottom(taller) - getBottom(shorter));
    if (
      isWord &&
      (overhang > 0.62 * shorter.height || measureVerticalOverlap(line, word) < 0.65 * shorter.height)
    )
      return false;
    return measureHorizontalGap(line, word) <= MAX_WORD_GAP * Math.min(taller.height, 1.5 * textHeight);
  }
  return mergeIntoRuns(words, glyphHeight, continuesLine)
    .filter((line) => line.height >= Math.max(MIN_GLYPH_HEIGHT, 0.55 * glyphHeight))
    .sort((upper, lower) => getCenterY(upper) - getCenterY(lower));
}
