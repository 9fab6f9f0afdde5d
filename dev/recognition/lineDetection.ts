import {
  calculateMedian,
  getBottom,
  getCenterY,
  getRight,
  measureVerticalOverlap,
  mergeFrames,
} from '@/domain/order/geometry';
import type { TextFrame } from '@/domain/order/types';
import { findEdgeComponents, type EdgeComponent } from './edgeComponents';
import type { GrayImage } from './grayImage';

const MIN_GLYPH_HEIGHT = 6;
/** In median glyph heights. */
const MAX_GLYPH_HEIGHT = 4.2;
/** In line heights. A wider gap starts another line, which separates a name from its price as ML Kit does. */
const MAX_WORD_GAP = 0.85;

/** Indexes frames by the grid cells that they cover, so that a photo's many components take linear time. */
function createSpatialIndex<Frame extends TextFrame>(cellSize: number) {
  const cells = new Map<number, Set<Frame>>();
  const listKeys = (frame: TextFrame, marginX: number) => {
    const keys: number[] = [];
    for (let row = Math.floor(frame.top / cellSize); row * cellSize <= getBottom(frame); row++) {
      const firstColumn = Math.floor((frame.left - marginX) / cellSize);
      for (let column = firstColumn; column * cellSize <= getRight(frame) + marginX; column++) {
        keys.push(row * 4096 + column);
      }
    }
    return keys;
  };
  return {
    addFrame(frame: Frame, area: TextFrame = frame) {
      for (const key of listKeys(area, 0)) cells.set(key, (cells.get(key) ?? new Set<Frame>()).add(frame));
    },
    findNeighbors(frame: TextFrame, marginX: number): Frame[] {
      const neighbors = new Set<Frame>();
      for (const key of listKeys(frame, marginX)) cells.get(key)?.forEach((other) => neighbors.add(other));
      return Array.from(neighbors).filter((other) => other !== frame);
    },
  };
}

const isInside = (inner: TextFrame, outer: TextFrame) =>
  inner.left > outer.left &&
  inner.top > outer.top &&
  getRight(inner) < getRight(outer) &&
  getBottom(inner) < getBottom(outer);

const measureHorizontalGap = (first: TextFrame, second: TextFrame) =>
  Math.max(first.left, second.left) - Math.min(getRight(first), getRight(second));

/** Tells a button, stepper or quantity box from a large "O", which has another letter right beside it. */
function isOutline(component: EdgeComponent, neighbors: readonly EdgeComponent[]): boolean {
  if (component.width > 1.5 * component.height) return true;
  const hasAdjacentLetter = neighbors.some(
    (other) =>
      !isInside(other, component) &&
      !isInside(component, other) &&
      measureVerticalOverlap(other, component) > 0.6 * component.height &&
      measureHorizontalGap(other, component) < 0.25 * component.height,
  );
  return !hasAdjacentLetter && component.width > 0.8 * component.height;
}

function selectGlyphs(components: readonly EdgeComponent[], glyphHeight: number): EdgeComponent[] {
  const candidates = components.filter(({ width, height }) => {
    const isHorizontalRule = height < 0.5 * glyphHeight && width > 2.5 * glyphHeight;
    return height <= MAX_GLYPH_HEIGHT * glyphHeight && !isHorizontalRule;
  });
  const index = createSpatialIndex<EdgeComponent>(2 * glyphHeight);
  candidates.forEach((component) => index.addFrame(component));
  return candidates.filter(
    (component) =>
      !component.isHollow ||
      component.height < 1.3 * glyphHeight ||
      !isOutline(component, index.findNeighbors(component, glyphHeight)),
  );
}

/** Returns whether `next` continues `line` as a letter or a punctuation mark. */
function continuesLine(line: TextFrame, next: TextFrame): boolean {
  const minHeight = Math.min(line.height, next.height);
  const maxHeight = Math.max(line.height, next.height);
  if (measureVerticalOverlap(line, next) < (next.height < 0.5 * line.height ? 0.2 : 0.55) * minHeight)
    return false;
  return measureHorizontalGap(line, next) <= MAX_WORD_GAP * maxHeight;
}

/** Returns whether `outer` extends past both the top and the bottom of `text`, as a logo or thumbnail does. */
const isGraphicBeside = (outer: TextFrame, text: TextFrame, glyphHeight: number) =>
  text.height >= 0.8 * glyphHeight &&
  outer.height > 2.1 * text.height &&
  outer.width < 2 * outer.height &&
  measureHorizontalGap(outer, text) > 0.3 * text.height;

/** Locates the single-line runs of text in a screenshot, in any color on any flat background. */
export function detectLineFrames(image: GrayImage): TextFrame[] {
  const components = findEdgeComponents(image);
  const glyphHeight = estimateGlyphHeight(components);
  if (glyphHeight === 0) return [];
  const index = createSpatialIndex<TextFrame>(2 * glyphHeight);
  const lines = new Set<TextFrame>();
  for (const glyph of selectGlyphs(components, glyphHeight).sort((left, right) => left.left - right.left)) {
    const [line = { ...glyph }, ...otherLines] = index
      .findNeighbors(glyph, MAX_GLYPH_HEIGHT * glyphHeight)
      .filter((other) => lines.has(other) && continuesLine(other, glyph))
      .filter(
        (other) => !isGraphicBeside(other, glyph, glyphHeight) && !isGraphicBeside(glyph, other, glyphHeight),
      )
      .sort((left, right) => measureVerticalOverlap(right, glyph) - measureVerticalOverlap(left, glyph));
    // A dot or quotation mark that precedes its line's first tall letter has started a line of its own.
    const marks = otherLines.filter((other) => other.height < 0.5 * glyphHeight);
    marks.forEach((mark) => lines.delete(mark));
    lines.add(Object.assign(line, [glyph, ...marks].reduce(mergeFrames, line)));
    index.addFrame(line, glyph);
  }
  return Array.from(lines)
    .filter((line) => line.height >= Math.max(MIN_GLYPH_HEIGHT, 0.55 * glyphHeight))
    .sort((upper, lower) => getCenterY(upper) - getCenterY(lower));
}

/** Returns the median height of the components that share a baseline with a neighbor, which few in a photo do. */
function estimateGlyphHeight(components: readonly EdgeComponent[]): number {
  const sorted = components
    .filter((component) => component.height >= MIN_GLYPH_HEIGHT)
    .sort((first, second) => getBottom(first) - getBottom(second) || first.left - second.left);
  const aligned = sorted.filter((component, index) => {
    const next = sorted[index + 1];
    return (
      next && getBottom(next) === getBottom(component) && next.left - getRight(component) < 0.5 * next.height
    );
  });
  return calculateMedian(aligned.map((component) => component.height));
}
